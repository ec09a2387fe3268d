import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Session } from './session.js';
import { createLogSync } from './sqlite-log-sync.js';
import { createWriter } from './sqlite-writer.js';

export const IN_MEMORY = ':memory:';

const BUSY_TIMEOUT_MS = 5000;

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
  // `createLogSync`, which the writer waits for before it answers. The page cache is small because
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
  const connection = connect(file);
  const log = file === IN_MEMORY ? null : createLogSync(connection.handle);
  const writer = createWriter(connection, new Session(engine, connection), log);

  // Reads share the writer's connection. That is safe while no transaction waits on anything but
  // its own queries, since a group then runs to its commit within one turn of the event loop.
  const read = new Session(engine, {
    query(sql, parameters) {
      if (connection.handle.inTransaction) {
        throw new Error(
          'A transaction used db.read, or waited on something other than its queries.',
        );
      }
      return connection.query(sql, parameters);
    },
  });

  async function snapshot(work) {
    if (file === IN_MEMORY) return work(read);
    const own = connect(file);
    try {
      own.query('begin');
      return await work(new Session(engine, own));
    } finally {
      own.handle.close();
    }
  }

  return {
    read,
    snapshot,
    transact: writer.transact,
    async close() {
      await writer.idle();
      await log?.close();
      connection.handle.close();
    },
  };
}
