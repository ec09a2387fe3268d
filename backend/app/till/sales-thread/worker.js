import { parentPort, workerData } from 'node:worker_threads';
import { openClub } from '#backend/club/open-club';
import { Refusal } from '#backend/http/refusal';
import { WALLETS_CHANGED } from '#backend/ledger/wallets';
import { recordPurchase } from '../record-purchase.js';
import { createOutbox } from './outbox.js';

// The time comes with each sale, so that the server still has one clock.
let { now } = workerData;
const club = await openClub(workerData.settings, { clock: { now: () => now } });
const send = createOutbox(parentPort, process.nextTick);
club.events.on(WALLETS_CHANGED, (change) => send({ change }));

// An error loses its own fields on the way between threads.
const describe = (error) => ({
  ...error,
  message: error.message,
  stack: error.stack,
  isRefusal: error instanceof Refusal,
});

parentPort.on('message', (sales) => {
  if (!sales) return club.close().finally(() => parentPort.close());
  now = sales.at(-1).now;
  for (const { id, till, request } of sales) {
    recordPurchase(club, till, request).then(
      (sale) => send({ id, sale }),
      (error) => send({ id, error: describe(error) }),
    );
  }
});
parentPort.postMessage([]);
