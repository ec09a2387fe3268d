import { ABANDONED_AFTER_MS, writeAndPause } from '#platform/imports/short-writes';
import {
  abandonBatches,
  deleteBatches,
  deleteRowsOfBatches,
  openBatch,
  publishBatch,
} from './batch-repository.js';
import { deleteSuperseded, listShelves, startShelfChange, writeRows } from './repository.js';

const ROWS_PER_WRITE = 10_000;

/** Writes an import's rows out of sight in many short transactions, and shows them all in one. */
export async function openBatchWriter({ db, clock }) {
  const startedAt = clock.now();
  const batch = await db.write((tx) => openBatch(tx, startedAt));
  const shelves = [];
  const rangesToTidy = [];

  return {
    /** `records` are sorted by product. */
    async write(unitId, records, { replacesRows }) {
      const { number: shelf } = await db.write((tx) => startShelfChange(tx, unitId));
      shelves.push(shelf);
      for (let start = 0; start < records.length; start += ROWS_PER_WRITE) {
        const some = records.slice(start, start + ROWS_PER_WRITE);
        await writeAndPause(db, (tx) => writeRows(tx, { shelf, batch }, some));
        if (replacesRows) {
          rangesToTidy.push({ shelf, first: some[0].product, last: some.at(-1).product });
        }
      }
    },

    async publish() {
      await db.write((tx) => publishBatch(tx, batch, shelves));
      for (const range of rangesToTidy)
        await writeAndPause(db, (tx) => deleteSuperseded(tx, range));
    },

    /** Clears away this batch if it was not published, and any that a crash left behind. */
    async close() {
      const staleBefore = startedAt - ABANDONED_AFTER_MS;
      const abandoned = await db.write((tx) => abandonBatches(tx, batch, staleBefore));
      if (abandoned.length === 0) return;
      for (const { number } of await listShelves(db.read)) {
        await writeAndPause(db, (tx) => deleteRowsOfBatches(tx, number, abandoned));
      }
      await db.write((tx) => deleteBatches(tx, abandoned));
    },
  };
}
