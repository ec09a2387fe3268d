import DataLoader from 'dataloader';
import { perClub } from '#platform/per-club';

/**
 * Turns `load(connection, ids)`, which returns rows, into `find(db, id)`. The ids asked for in one
 * pass of the event loop are read together at its end, so no result is older than its request.
 */
export function batchedLookup(load) {
  const loaderOf = perClub(
    (db) =>
      new DataLoader(
        async (ids) => {
          const rows = await load(db.read, [...new Set(ids)]);
          const byId = new Map(rows.map((row) => [row.id, row]));
          return ids.map((id) => byId.get(id));
        },
        { cache: false, batchScheduleFn: setImmediate },
      ),
  );
  return (db, id) => loaderOf(db).load(id);
}
