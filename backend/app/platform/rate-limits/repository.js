import { statement } from '#platform/database/statement';

export const findAttempts = statement((db, { key, now }) =>
  db.selectFrom('attempts').selectAll().where('key', '=', key).where('resetsAt', '>', now),
);

export const addAttempt = statement((db, { key, now, resetsAt }) => {
  const unlessOver = (eb, fresh, running) =>
    eb.case().when('attempts.resetsAt', '<=', now).then(eb.ref(fresh)).else(running).end();
  return db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({
        count: unlessOver(eb, 'excluded.count', eb('attempts.count', '+', 1)),
        resetsAt: unlessOver(eb, 'excluded.resetsAt', eb.ref('attempts.resetsAt')),
      })),
    )
    .returningAll();
});

export const deleteOldAttempts = (tx, now) =>
  tx.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
