import { randomBytes } from 'node:crypto';
import pg from 'pg';

const CHECK_EVERY_MS = 1000;
const PROBE_TIMEOUT_MS = 2000;
// One sighting could be a reply that is on its way.
const SIGHTINGS_TO_DROP = 2;

const BUSY_NAMES = `select application_name as name from pg_stat_activity
  where application_name = any($1) and state = 'active' and wait_event is distinct from 'ClientWrite'`;

const TERMINATE =
  'select pg_terminate_backend(pid) from pg_stat_activity where application_name = any($1)';

/** Has a name of its own, by which it is found in `pg_stat_activity`, behind a pooler too. */
export class NamedClient extends pg.Client {
  constructor(config) {
    super(config);
    const prefix = (this.connectionParameters.application_name ?? 'pharmacy-club').slice(0, 40);
    this.name = `${prefix} ${randomBytes(6).toString('hex')}`;
    this.connectionParameters.application_name = this.name;
  }
}

async function withProbe(connectionString, work) {
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  probe.on('error', () => {});
  try {
    await probe.connect();
    return await work(probe);
  } finally {
    probe.end();
  }
}

/**
 * After a failover a connection can go silent without ever closing. A time limit on queries would
 * also stop reports and migrations, so when one is slow a fresh connection asks whether the server
 * is working on it. If not, it is dropped. Returns a function that stops watching.
 */
export function watchPool(pool, connectionString) {
  const watched = new Map();
  // A dropped connection's transaction may still hold a member's lock on the server.
  const orphans = new Set();
  let stopped = false;

  pool.on('connect', (client) => watched.set(client, { sightings: 0 }));
  pool.on('remove', (client) => watched.delete(client));

  const trafficOf = ({ connection: { stream } }) => stream.bytesRead + stream.bytesWritten;
  const isStalled = (client) =>
    !client.readyForQuery && watched.get(client)?.traffic === trafficOf(client);

  async function findBusyNames(names) {
    try {
      return await withProbe(connectionString, async (probe) => {
        if (orphans.size > 0) await probe.query(TERMINATE, [[...orphans]]);
        orphans.clear();
        return (await probe.query(BUSY_NAMES, [names])).rows.map(({ name }) => name);
      });
    } catch (error) {
      // A server that refuses one more connection is alive.
      return error instanceof pg.DatabaseError ? names : [];
    }
  }

  function drop(client) {
    watched.delete(client);
    orphans.add(client.name);
    client.connection.stream.destroy();
  }

  async function check() {
    const stalled = [...watched.keys()].filter(isStalled);
    for (const [client, state] of watched) {
      if (!stalled.includes(client))
        Object.assign(state, { traffic: trafficOf(client), sightings: 0 });
    }
    if (stalled.length + orphans.size === 0) return;

    const busy = await findBusyNames(stalled.map(({ name }) => name));
    const silent = stalled.filter(isStalled).filter((client) => {
      const state = watched.get(client);
      state.sightings = busy.includes(client.name) ? 0 : state.sightings + 1;
      return state.sightings >= SIGHTINGS_TO_DROP;
    });
    if (silent.length === 0) return;
    // The idle ones lead to the same server, and each would cost a caller the same wait.
    for (const client of watched.keys()) {
      if (silent.includes(client) || client.readyForQuery) drop(client);
    }
  }

  const timer = setTimeout(async () => {
    await check();
    if (!stopped) timer.refresh();
  }, CHECK_EVERY_MS).unref();

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
