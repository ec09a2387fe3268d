/**
 * Runs `work(club, tx)` with a club whose reads and writes all join one transaction, so that a
 * check around a service commits or fails with it.
 */
export const inOneTransaction = (club, work) =>
  club.db.write((tx) => {
    const join = async (step) => step(tx);
    return work({ ...club, db: { ...club.db, read: tx, write: join, snapshot: join } }, tx);
  });
