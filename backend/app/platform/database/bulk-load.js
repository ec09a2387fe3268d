import { sql } from 'kysely';
import { statement } from './statement.js';

/** One prepared statement, a row at a time, is SQLite's quickest way in. */
function loadSqlite(tx, fill) {
  const inserts = {};
  return fill(async ({ name: table }, rows) => {
    inserts[table] ??= statement((db, values) =>
      db
        .insertInto(table)
        .values(Object.fromEntries(Object.keys(rows[0]).map((column) => [column, values[column]]))),
    );
    for (const row of rows) await inserts[table].run(tx, row);
  });
}

function toJson({ hasBytes }, rows) {
  const hex = ([column, value]) => [
    column,
    Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value,
  ];
  return JSON.stringify(
    hasBytes ? rows.map((row) => Object.fromEntries(Object.entries(row).map(hex))) : rows,
  );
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

/** References are checked once at the end, which is many times quicker than row by row. */
async function loadPostgres(tx, fill) {
  const { rows: references } = await sql`
    select conrelid::regclass::text as "table", conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    tx,
  );
  for (const { table, name } of references) {
    await sql`alter table ${sql.raw(table)} drop constraint ${sql.id(name)}`.execute(tx);
  }
  await fill((table, rows) =>
    sql`insert into ${sql.table(table.name)}
      select * from json_populate_recordset(null::${sql.table(table.name)}, ${toJson(table, rows)})`.execute(
      tx,
    ),
  );
  for (const { table, name, definition } of references) {
    await sql`alter table ${sql.raw(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      tx,
    );
  }
  await advanceCounters(tx);
  await sql`analyze`.execute(tx);
}

/** Calls `fill(insert)`, where `insert(table, rows)` adds rows as fast as the engine takes them. */
export const bulkLoad = (tx, fill) =>
  (tx.engine === 'postgres' ? loadPostgres : loadSqlite)(tx, fill);
