import { LRUCache } from 'lru-cache';
import { readRevision } from './revisions.js';

const MOST_KEPT = 50_000;

/**
 * Keeps what `load(club, key)` finds, until any process raises the revision `name`. The revision is
 * still read for every request, but those that arrived in one turn of the event loop share the read.
 */
export function keptUntilRaised(name, load) {
  const memories = new WeakMap();

  function memoryOf({ db }) {
    if (!memories.has(db)) memories.set(db, { kept: new LRUCache({ max: MOST_KEPT }) });
    const memory = memories.get(db);
    if (!memory.revision) {
      memory.revision = readRevision(db.read, name);
      setImmediate(() => (memory.revision = null));
    }
    return memory;
  }

  return async (club, key) => {
    const memory = memoryOf(club);
    const revision = await memory.revision;
    const entry = memory.kept.get(key);
    if (entry?.revision === revision) return entry.value;
    const value = await load(club, key);
    if (value) memory.kept.set(key, { revision, value });
    return value;
  };
}
