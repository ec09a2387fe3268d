import { listTables } from '#platform/database/list-tables';

let tables;

/** Every row of the club, by table and in key order. */
export async function dumpClub(db) {
  tables ??= await listTables();
  const dump = {};
  for (const { name, key } of tables) {
    const ordered = key.reduce((query, column) => query.orderBy(column), db.read.selectFrom(name));
    dump[name] = await ordered.selectAll().execute();
  }
  return dump;
}
