import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { IN_MEMORY } from '#backend/db/sqlite';
import { Refusal } from '#backend/http/refusal';
import { WALLETS_CHANGED } from '#backend/ledger/wallets';
import { recordPurchase } from '../record-purchase.js';
import { createOutbox } from './outbox.js';

const revive = ({ isRefusal, ...fields }) =>
  Object.assign(isRefusal ? new Refusal() : new Error(), fields);

/** A worker's own failure is not caught: like any other, it ends the server, and tills retry. */
async function startThread(club) {
  const worker = new Worker(new URL('worker.js', import.meta.url), {
    workerData: { settings: club.settings, now: club.clock.now() },
  });
  const send = createOutbox(worker, setImmediate);
  const pending = new Map();
  let lastId = 0;
  await once(worker, 'message');

  worker.on('message', (messages) => {
    for (const { change, id, sale, error } of messages) {
      if (change) club.events.announce(WALLETS_CHANGED, change);
      else if (error) pending.get(id).reject(revive(error));
      else pending.get(id).resolve(sale);
      pending.delete(id);
    }
  });

  return {
    record: (till, request) =>
      new Promise((resolve, reject) => {
        pending.set((lastId += 1), { resolve, reject });
        send({ id: lastId, till, request, now: club.clock.now() });
      }),
    async close() {
      worker.postMessage(null);
      await once(worker, 'exit');
    },
  };
}

/**
 * Where sales are recorded. SQLite works on the thread that asks, so sales get a thread of their
 * own, as PostgreSQL's get a process: the next requests are read while these are written.
 */
export function openSales(club) {
  if (club.db.engine === 'sqlite' && club.settings.dataDir !== IN_MEMORY) return startThread(club);
  return { record: (till, request) => recordPurchase(club, till, request), async close() {} };
}
