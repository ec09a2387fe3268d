import { EventEmitter } from 'node:events';
import pg from 'pg';
import { newId } from './ids.js';
import { CONNECT_TIMEOUT_MS } from './postgres.js';

const CHANNEL = 'club_events';
const RECONNECT_MS = 1000;
const PING_MS = 3000;
const GATHER_MS = 5;
// PostgreSQL takes 8,000 bytes in a notification, and an event is an id or two.
const EVENTS_PER_NOTIFICATION = 40;

/** Emitted when events from other servers may have been missed. */
export const EVENTS_MISSED = 'events-missed';

/**
 * Carries events between the servers that share a PostgreSQL database. They are sent after the
 * commit, because a NOTIFY inside it would make all commits queue for one lock.
 */
function relayThroughPostgres({ db, databaseUrl, log }, emitter) {
  const origin = newId();
  const outbox = [];
  let sending = null;
  let client;
  let retry;
  let closed = false;

  async function flush() {
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    while (outbox.length > 0) {
      const message = JSON.stringify({ origin, events: outbox.splice(0, EVENTS_PER_NOTIFICATION) });
      await db.read.client
        .query('select pg_notify($1, $2)', [CHANNEL, message])
        .catch((err) => log.warn({ err }, 'Could not tell the other servers of a change'));
    }
    sending = null;
  }

  function receive({ payload }) {
    const message = JSON.parse(payload);
    if (message.origin === origin) return;
    for (const [topic, detail] of message.events) emitter.emit(topic, detail);
  }

  async function listen() {
    client = new pg.Client({
      connectionString: databaseUrl,
      fallback_application_name: 'pharmacy-club events',
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('notification', receive);
    client.on('error', () => {});
    const { stream } = client.connection;
    // A connection that has gone silent looks like one with no news, until it is asked something.
    const ping = setInterval(() => client.query('select 1').catch(() => stream.destroy()), PING_MS);
    client.once('end', () => {
      clearInterval(ping);
      if (!closed) retry = setTimeout(listen, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      emitter.emit(EVENTS_MISSED);
    } catch {
      stream.destroy();
    }
  }

  return {
    listen,
    send(topic, detail) {
      outbox.push([topic, detail]);
      sending ??= flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([sending, client?.end()]);
    },
  };
}

/** Events are hints to look again: the database holds the truth, and a hint can be lost. */
export function createEvents({ db, databaseUrl, log }) {
  const emitter = new EventEmitter();
  const relay = databaseUrl ? relayThroughPostgres({ db, databaseUrl, log }, emitter) : null;
  function announce(topic, detail) {
    emitter.emit(topic, detail);
    relay?.send(topic, detail);
  }
  return {
    on: (topic, listener) => emitter.on(topic, listener),
    publish: (tx, topic, detail) => tx.afterCommit(() => announce(topic, detail)),
    listen: async () => relay?.listen(),
    close: async () => relay?.close(),
  };
}
