import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { CommandError } from '#platform/errors';
import { bulkLoad } from './bulk-load.js';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { IN_MEMORY } from './sqlite.js';

const ROWS_AT_A_TIME = 2000;
const PICTURES_AT_A_TIME = 20;
// What a database holds merely because a server once started on it.
const STARTUP_TABLES = ['clubValues', 'terms', 'revisions', 'attempts'];

/** This version's tables with their keys, each after those that it refers to. */
export async function listTables() {
  const blank = openDatabase({ sqliteFile: IN_MEMORY });
  await migrate(blank);
  const { rows } = await sql`
    select tables.name, max(columns.type = 'BLOB') as "hasBytes",
      json_group_array(columns.name order by columns.pk) filter (where columns.pk > 0) as key
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table'
      and tables.name not like 'kysely%' and tables.name not like 'staged%'
    group by tables.rowid order by tables.rowid`.execute(blank.read);
  await blank.close();
  return rows.map((table) => ({ ...table, key: JSON.parse(table.key) }));
}

async function copyTable(source, table, insert) {
  const columns = sql.join(table.key.map((column) => sql.ref(column)));
  const size = table.hasBytes ? PICTURES_AT_A_TIME : ROWS_AT_A_TIME;
  const page = source.selectFrom(table.name).selectAll().orderBy(columns).limit(size);
  const pageAfter = async (row) => {
    // Lets the page before get on its way, so that it is written while this one is read.
    await setImmediate();
    const last = sql.join(table.key.map((column) => row[column]));
    return page.where(sql`(${columns}) > (${last})`).execute();
  };
  let rows = await page.execute();
  while (rows.length > 0) [rows] = await Promise.all([pageAfter(rows.at(-1)), insert(table, rows)]);
}

async function clearUnusedClub(tx, tables) {
  for (const { name } of tables) {
    if (STARTUP_TABLES.includes(name)) await tx.deleteFrom(name).execute();
    else if (await tx.selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
      throw new CommandError('That database already holds a club. Nothing was changed.');
    }
  }
}

/** Copies a whole club, all or nothing, from a connection on either engine into an unused database. */
export async function copyClub(source, location) {
  const tables = await listTables();
  const target = openDatabase(location);
  try {
    await migrate(target);
    await target.write(async (tx) => {
      await clearUnusedClub(tx, tables);
      await bulkLoad(tx, async (insert) => {
        for (const table of tables) {
          await copyTable(source, table, insert);
        }
      });
    });
  } finally {
    await target.close();
  }
}
