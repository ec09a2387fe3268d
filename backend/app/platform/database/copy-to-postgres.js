import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { CommandError } from '#platform/errors';
import { openDatabase } from './database.js';
import { listTables } from './list-tables.js';
import { migrate } from './migrate.js';
import { quoted } from './tables.js';

const CHUNK_LENGTH = 256 * 1024;
// Everything else in a club depends on one of these, or is there because a server once started.
const SIGNS_OF_USE = ['admins', 'members', 'products', 'units'];

// SQLite writes each CSV line itself, so that a row costs JavaScript one string. Null is no text.
const CSV_CELL = {
  integer: (column) => column,
  real: (column) => `nullif(quote(${column}), 'NULL')`,
  text: (column) => `'"' || replace(${column}, '"', '""') || '"'`,
  blob: (column) => `iif(${column} is null, null, '\\x' || hex(${column}))`,
};

function* readCsv(handle, { name, columns }) {
  const cells = columns.map((column) => CSV_CELL[column.type](quoted([column.name])));
  const line = `concat(${cells.join(", ',', ")}, char(10))`;
  let chunk = '';
  for (const text of handle.prepare(`select ${line} from "${name}"`).pluck().iterate()) {
    chunk += text;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

// In the order of dropping: references, then keys, then other indexes. Names come quoted.
const INDEXES_AND_REFERENCES = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add,
    contype <> 'f' as later
  from pg_constraint
  where contype in ('f', 'p', 'u') and conrelid = any($1::regclass[])
  union all
  select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid), true
  from pg_index
  where indrelid = any($1::regclass[])
    and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
  order by later`;

// PostgreSQL's counters do not follow ids that were written out.
const COUNTER_UPDATES = `
  select format('select setval(pg_get_serial_sequence(%L, %L), max(%I)) from %I',
    quote_ident(table_name), column_name, column_name, table_name) as update
  from information_schema.columns where is_identity = 'YES' and table_schema = current_schema()`;

/** Indexes are built and references checked once at the end, many times quicker than row by row. */
async function load({ query, handle }, source, tables) {
  const names = tables.map(({ name }) => quoted([name]));
  await query(`lock table ${names}`);
  for (const name of SIGNS_OF_USE) {
    if ((await query(`select from ${name} limit 1`)).rows.length === 0) continue;
    throw new CommandError('That database already holds a club. Nothing was changed.');
  }
  await query("set local maintenance_work_mem = '256MB'");
  await query("set local work_mem = '128MB'");
  const { rows: definitions } = await query(INDEXES_AND_REFERENCES, [names]);
  for (const { drop } of definitions) await query(drop);
  await query(`truncate ${names} cascade`);

  for (const table of tables) {
    const columns = quoted(table.columns.map(({ name }) => name));
    const copy = copyFrom(`copy "${table.name}" (${columns}) from stdin (format csv, freeze)`);
    await pipeline(readCsv(source.client.handle, table), handle.query(copy));
  }

  await query(`analyze ${names}`);
  for (const { add } of definitions.toReversed()) await query(add);
  for (const { update } of (await query(COUNTER_UPDATES)).rows) await query(update);
}

/** Copies a whole club, all or nothing, from a SQLite transaction into an unused database. */
export async function copyToPostgres(source, databaseUrl) {
  const tables = await listTables();
  const target = openDatabase({ databaseUrl, pipeline: false });
  try {
    await migrate(target);
    await target.write((tx) => load(tx.client, source, tables));
  } finally {
    await target.close();
  }
}
