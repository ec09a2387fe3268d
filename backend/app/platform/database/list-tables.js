import { sql } from 'kysely';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { IN_MEMORY } from './sqlite.js';

/** This version's tables as `{name, key, columns: [{name, type}]}`, in the order of their creation. */
export async function listTables() {
  const blank = openDatabase({ sqliteFile: IN_MEMORY });
  await migrate(blank);
  const { rows } = await sql`
    select tables.name,
      json_group_array(json_object('name', columns.name, 'type', lower(columns.type))) as columns,
      json_group_array(columns.name order by columns.pk) filter (where columns.pk > 0) as key
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table'
      and tables.name not like 'kysely%' and tables.name not like 'staged%'
    group by tables.rowid order by tables.rowid`.execute(blank.read);
  await blank.close();
  return rows.map(({ name, key, columns }) => ({
    name,
    key: JSON.parse(key),
    columns: JSON.parse(columns),
  }));
}
