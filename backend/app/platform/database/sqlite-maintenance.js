import { sql } from 'kysely';

export const vacuumInto = (connection, file) => sql`vacuum into ${file}`.execute(connection);

/** From now on this connection zeroes what it deletes, whole free pages too. */
export const overwriteDeletedRows = (tx) => sql`pragma secure_delete = on`.execute(tx);

/** Checking the indexes takes most of the time, and is needless where they will be built afresh. */
export async function isIntact(connection, { indexesToo }) {
  // Every row is looked up in every index, which the usual small cache makes slow.
  await sql`pragma cache_size = -262144`.execute(connection);
  const check = indexesToo ? sql`pragma integrity_check(1)` : sql`pragma quick_check(1)`;
  const { rows } = await check.execute(connection);
  return Object.values(rows[0])[0] === 'ok';
}

/** Makes every later write to `tables` fail with `message`, in any process. */
export async function forbidWrites(tx, tables, message) {
  for (const { name } of tables) {
    for (const change of ['insert', 'update', 'delete']) {
      await sql`create trigger ${sql.id(`moved_${name}_${change}`)} before ${sql.raw(change)}
        on ${sql.table(name)} begin select raise(abort, ${sql.lit(message)}); end`.execute(tx);
    }
  }
}
