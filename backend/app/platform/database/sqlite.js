import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Connection } from './connection.js';
import { createLogSync } from './sqlite-log-sync.js';
import { createWriter } from './sqlite-writer.js';

export const IN_MEMORY = ':memory:';

const BUSY_TIMEOUT_MS = 5000;
const MAX_IDLE_READERS = 32;

const engine = {
  name: 'sqlite',
  dialect: {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  },
};

/** Rows are fetched as arrays and named here, which is quicker than the driver's own objects. */
function prepare(handle, sql) {
  const statement = handle.prepare(sql);
  if (!statement.reader) {
    return (parameters) => ({ rows: [], changes: statement.run(parameters).changes });
  }
  statement.raw();
  let names = [];
  let blank;
  function toRow(values) {
    // A migration can add to what `select *` gives.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return (parameters) => ({ rows: statement.all(parameters).map(toRow), changes: 0 });
}

function connect(file) {
  const handle = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  // A sale changes a few bytes on each of several pages, and each is logged whole: small pages and
  // rare checkpoints (every 32 MB) halve what goes to disk. `normal` leaves a commit's sync to
  // `createLogSync`, which the writer waits for before it resolves. The page cache is small because
  // a large one makes commits slower, and the system caches the file anyway.
  handle.exec(`
    pragma page_size = 2048;
    pragma journal_mode = wal;
    pragma wal_autocheckpoint = 16000;
    pragma synchronous = normal;
    pragma foreign_keys = on;
    pragma secure_delete = fast;
    pragma temp_store = memory;
    pragma cache_size = -4096;
    pragma journal_size_limit = 67108864;
  `);
  const prepared = new LRUCache({ max: 500, memoMethod: (sql) => prepare(handle, sql) });

  const query = (sql, parameters = []) => (prepared.get(sql) ?? prepared.memo(sql))(parameters);
  return { handle, query, busyTimeoutMs: BUSY_TIMEOUT_MS };
}

export function openSqlite(file) {
  const client = connect(file);
  const log = file === IN_MEMORY ? null : createLogSync(client.handle);
  const writer = createWriter(client, new Connection(engine, client), log);

  // Reads share the writer's client. That is safe while no transaction waits on anything but
  // its own queries, since a group then runs to its commit within one turn of the event loop.
  const read = new Connection(engine, {
    query(sql, parameters) {
      if (client.handle.inTransaction) {
        throw new Error(
          'A transaction used db.read, or waited on something other than its queries.',
        );
      }
      return client.query(sql, parameters);
    },
  });

  // A snapshot needs a client to itself. Idle ones are kept, with their prepared statements.
  const idleReaders = [];

  async function snapshot(work) {
    const reader = idleReaders.pop() ?? new Connection(engine, connect(file));
    reader.client.query('begin');
    try {
      return await work(reader);
    } finally {
      const { handle, query } = reader.client;
      if (handle.inTransaction) query('rollback');
      if (client.handle.open && idleReaders.length < MAX_IDLE_READERS) idleReaders.push(reader);
      else handle.close();
    }
  }

  return {
    read,
    snapshot,
    transact: writer.transact,
    async close() {
      await writer.idle();
      await log?.close();
      for (const reader of idleReaders.splice(0)) reader.client.handle.close();
      client.handle.close();
    },
  };
}
