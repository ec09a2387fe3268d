import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { readRevision } from '#platform/database/revisions';
import { perClub } from '#platform/per-club';
import { STOCK_IMPORTS_REVISION } from './batch-repository.js';
import { listRowsSince, listShelves } from './repository.js';
import { loadShelf, Shelf } from './shelf.js';

const MAX_BYTES = 200 * 2 ** 20;
const EMPTY = new Shelf();

/**
 * Units' stock in memory. Every use names the revision that the database has just given, so that no
 * response is older than an update that any server has acknowledged.
 */
function createShelfCache({ db }) {
  const cache = new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ shelf }) => shelf.bytes + 1,
  });
  const loading = new Map();
  let warmedAt = -1;

  async function catchUp({ number, revision, importedRevision }) {
    const held = cache.get(number);
    let shelf;
    if (held?.revision >= importedRevision) {
      const rows = await listRowsSince(db.read, number, held.revision);
      shelf = held.shelf.with(rows.sort((a, b) => a.product - b.product));
    } else {
      shelf = await loadShelf(db.read, number);
    }
    cache.set(number, { revision, shelf });
    return { revision, shelf };
  }

  /** `stored` is what `findShelf` gave, or undefined for no unit. */
  async function asOf(stored) {
    if (!stored?.number) return EMPTY;
    const { number, revision } = stored;
    let held = cache.get(number);
    // A load that was already under way may have started before this revision.
    while (!(held?.revision >= revision)) {
      if (!loading.has(number)) {
        loading.set(
          number,
          catchUp(stored).finally(() => loading.delete(number)),
        );
      }
      held = await loading.get(number);
    }
    return held.shelf;
  }

  return {
    asOf,

    /** At the start and after each import, loads the shelves before a member has to wait for one. */
    async warm(isStopped) {
      const revision = await readRevision(db.read, STOCK_IMPORTS_REVISION);
      if (revision === warmedAt) return;
      let bytes = 0;
      for (const stored of await listShelves(db.read)) {
        if (isStopped() || bytes > MAX_BYTES / 2) break;
        bytes += (await asOf(stored)).bytes;
        await yieldToEventLoop();
      }
      warmedAt = revision;
    },
  };
}

export const shelfCacheOf = perClub(createShelfCache);
