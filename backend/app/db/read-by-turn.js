import { setImmediate } from 'node:timers/promises';

/**
 * Turns `load(session, ids)`, which answers rows, into `find(db, id)`. The ids asked for in one turn
 * of the event loop are read together at its end, so no answer is older than its question.
 */
export function readByTurn(load) {
  const turns = new WeakMap();

  async function readAtEndOfTurn(db, ids) {
    await setImmediate();
    turns.delete(db);
    return new Map((await load(db.read, [...ids])).map((row) => [row.id, row]));
  }

  return async (db, id) => {
    if (!turns.has(db)) {
      const ids = new Set();
      turns.set(db, { ids, rows: readAtEndOfTurn(db, ids) });
    }
    const { ids, rows } = turns.get(db);
    ids.add(id);
    return (await rows).get(id);
  };
}
