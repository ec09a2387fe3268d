import { sql } from 'kysely';
import { Failure } from '#backend/cli/failure';
import { openDatabase } from '#backend/db/database';
import { migrate } from '#backend/db/migrate';
import { IN_MEMORY } from '#backend/db/sqlite';

const ROWS_AT_A_TIME = 500;
// What a database holds merely because a server once started on it.
const STARTUP_TABLES = ['clubValues', 'terms', 'revisions', 'attempts'];

/** This version's tables with their keys, each after those that it refers to. */
export async function listTables() {
  const blank = openDatabase({ sqliteFile: IN_MEMORY });
  await migrate(blank);
  const { rows } = await sql`
    select tables.name, json_group_array(columns.name order by columns.pk) as key
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and columns.pk > 0
      and tables.name not like 'kysely%' and tables.name not like 'staged%'
    group by tables.rowid order by tables.rowid`.execute(blank.read);
  await blank.close();
  return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) }));
}

async function* pagesOf(session, { name, key }) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = session.selectFrom(name).selectAll().orderBy(columns).limit(ROWS_AT_A_TIME);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await first.where(sql`(${columns}) > (${last})`).execute();
  }
}

async function clearUnusedClub(tx, tables) {
  for (const { name } of tables) {
    if (STARTUP_TABLES.includes(name)) await tx.deleteFrom(name).execute();
    else if (await tx.selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
      throw new Failure('That database already holds a club. Nothing was changed.');
    }
  }
}

/** PostgreSQL's counters do not follow ids that were written out. */
async function advanceCounters(tx) {
  const { rows } = await sql`
    select table_name as "table", column_name as "column" from information_schema.columns
    where is_identity = 'YES' and table_schema = current_schema()`.execute(tx);
  for (const { table, column } of rows) {
    await sql`select setval(pg_get_serial_sequence(${`"${table}"`}, ${column}), max(${sql.ref(column)}))
      from ${sql.table(table)}`.execute(tx);
  }
}

/** Copies a whole club, all or nothing, from a session on either engine into an unused database. */
export async function copyClub(source, location) {
  const tables = await listTables();
  const target = openDatabase(location);
  try {
    await migrate(target);
    await target.write(async (tx) => {
      await clearUnusedClub(tx, tables);
      for (const table of tables) {
        for await (const rows of pagesOf(source, table)) {
          await tx.insertInto(table.name).values(rows).execute();
        }
      }
      if (tx.engine === 'postgres') await advanceCounters(tx);
    });
    await sql`analyze`.execute(target.read);
  } finally {
    await target.close();
  }
}
