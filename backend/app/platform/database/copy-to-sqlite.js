import Database from 'better-sqlite3';
import { to as copyTo } from 'pg-copy-streams';
import { openDatabase } from './database.js';
import { listTables } from './list-tables.js';
import { migrate } from './migrate.js';
import { quoted } from './tables.js';

const ROWS_PER_INSERT = 50;

// PostgreSQL's text format for COPY: tabs between cells, and these after a backslash.
const NULL = '\\N';
const ESCAPES = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v', '\\': '\\' };

const FROM_CELL = {
  integer: Number,
  real: Number,
  text: (cell) =>
    cell.includes('\\') ? cell.replace(/\\(.)/g, (_, letter) => ESCAPES[letter]) : cell,
  blob: (cell) => Buffer.from(cell.slice('\\\\x'.length), 'hex'),
};

async function copyTable(source, target, { name, key, columns }) {
  const names = quoted(columns.map((column) => column.name));
  const converters = columns.map(({ type }) => FROM_CELL[type]);
  const row = `(${columns.map(() => '?')})`;
  const insertOf = (count) =>
    target.prepare(`insert into "${name}" (${names}) values ${Array(count).fill(row)}`);
  const insert = insertOf(ROWS_PER_INSERT);

  // In key order, every row goes to the end of its table.
  const copy = copyTo(`copy (select ${names} from "${name}" order by ${quoted(key)}) to stdout`);
  let values = [];
  let unfinished = '';
  for await (const chunk of source.client.handle.query(copy).setEncoding('utf8')) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop();
    for (const line of lines) {
      line
        .split('\t')
        .forEach((cell, at) => values.push(cell === NULL ? null : converters[at](cell)));
      if (values.length < ROWS_PER_INSERT * columns.length) continue;
      insert.run(values);
      values = [];
    }
  }
  if (values.length > 0) insertOf(values.length / columns.length).run(values);
}

/** Copies a whole club from a PostgreSQL snapshot into a scratch file, which the caller syncs. */
export async function copyToSqlite(source, sqliteFile) {
  const tables = await listTables();
  const blank = openDatabase({ sqliteFile });
  await migrate(blank).finally(blank.close);
  await source.client.query("set local work_mem = '256MB'");

  const target = new Database(sqliteFile);
  try {
    target.exec(`
      pragma journal_mode = memory;
      pragma synchronous = off;
      pragma foreign_keys = off;
      pragma cache_size = -262144;
      pragma threads = 2;
      begin`);
    // Built once at the end, which is many times quicker than row by row.
    const indexes = target
      .prepare("select name, sql from sqlite_schema where type = 'index' and sql is not null")
      .all();
    for (const { name } of indexes) target.exec(`drop index "${name}"`);
    for (const table of tables) {
      target.exec(`delete from "${table.name}"`);
      await copyTable(source, target, table);
    }
    for (const { sql } of indexes) target.exec(sql);
    target.exec('commit');
  } finally {
    target.close();
  }
}
