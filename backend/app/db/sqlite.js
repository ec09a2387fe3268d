import { setImmediate, setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Session } from './session.js';

export const IN_MEMORY = ':memory:';

const BUSY_TIMEOUT_MS = 5000;
const WRITE_LOCK_PATIENCE_MS = 30_000;
const FULL_GROUP = 64;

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
  // rare checkpoints (every 32 MB) halve what goes to disk.
  handle.exec(`
    pragma page_size = 2048;
    pragma journal_mode = wal;
    pragma wal_autocheckpoint = 16000;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = fast;
    pragma temp_store = memory;
    pragma cache_size = -65536;
    pragma journal_size_limit = 67108864;
  `);
  const prepared = new LRUCache({ max: 500, memoMethod: (sql) => prepare(handle, sql) });

  const query = (sql, parameters = []) => (prepared.get(sql) ?? prepared.memo(sql))(parameters);
  return { handle, query };
}

/** Waits for another process's write lock on timers, because SQLite's own wait stops Node whole. */
async function beginWriting({ handle }) {
  const giveUpAt = performance.now() + WRITE_LOCK_PATIENCE_MS;
  for (;;) {
    try {
      return handle.exec('pragma busy_timeout = 0; begin immediate');
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > giveUpAt) throw error;
    } finally {
      handle.exec(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
    await setTimeout(1);
  }
}

/**
 * Group commit: every write that arrived at about the same time runs in its own savepoint,
 * they share one sync to disk, and none is answered before it.
 */
function createWriter(connection) {
  const tx = new Session(engine, connection);
  const waiting = [];
  let draining = null;

  async function runJob(job) {
    connection.query('savepoint job');
    try {
      const result = await job.work(tx);
      const listeners = tx.takeCommitListeners();
      job.settle = () => job.resolve({ result, listeners });
    } catch (error) {
      tx.takeCommitListeners();
      // A full disk can roll back the whole group, and then everyone must hear of it.
      if (!connection.handle.inTransaction) throw error;
      connection.query('rollback to job');
      job.settle = () => job.reject(error);
    }
    connection.query('release job');
  }

  async function commitGroup() {
    let jobs;
    try {
      await beginWriting(connection);
      jobs = waiting.splice(0);
      for (const job of jobs) await runJob(job);
      connection.query('commit');
      for (const job of jobs) job.settle();
    } catch (error) {
      if (connection.handle.inTransaction) connection.query('rollback');
      for (const job of jobs ?? waiting.splice(0)) job.reject(error);
    }
  }

  /** Lets the group grow for as long as each turn of the event loop brings it more. */
  async function gather() {
    let size;
    await setImmediate();
    do {
      size = waiting.length;
      await setImmediate();
    } while (waiting.length > size && waiting.length < FULL_GROUP);
  }

  async function drain() {
    while (waiting.length > 0) {
      await gather();
      await commitGroup();
    }
    draining = null;
  }

  return {
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    idle: () => draining,
  };
}

export function openSqlite(file) {
  const connection = connect(file);
  const writer = createWriter(connection);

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
      connection.handle.close();
    },
  };
}
