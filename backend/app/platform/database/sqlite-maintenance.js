import { sql } from 'kysely';

export const vacuumInto = (connection, file) => sql`vacuum into ${file}`.execute(connection);

export async function isIntact(connection) {
  const { rows } = await sql`pragma integrity_check(1)`.execute(connection);
  return rows[0].integrity_check === 'ok';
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
