import { useQuery } from '@tanstack/react-query';
import { api, http } from '@shared/api/client';
import { loadList, saveCheckedAt, saveList } from './saved-list';

export const unitsKey = ['units'];
const NOT_MODIFIED = 304;

async function restoreFromDisk(client) {
  const saved = await loadList();
  if (saved) client.setQueryData(unitsKey, saved, { updatedAt: saved.checkedAt });
  return saved;
}

/** Shows the saved list at once, then asks the server only whether it has changed. */
async function fetchList({ client }) {
  const known = client.getQueryData(unitsKey) ?? (await restoreFromDisk(client));
  const { status, data, headers } = await http.get('/units', {
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  const checkedAt = Date.now();
  const unchanged = status === NOT_MODIFIED;
  const list = unchanged ? known : { units: data.items, etag: headers.etag, checkedAt };
  // A full disk costs the offline copy, not the list on the screen.
  (unchanged ? saveCheckedAt(checkedAt) : saveList(list)).catch(() => {});
  return list;
}

const unitsOf = (list) => list.units;

/** A query whose `data` is every active unit, in alphabetical order. It works offline. */
export const useUnits = () =>
  useQuery({
    queryKey: unitsKey,
    queryFn: fetchList,
    select: unitsOf,
    // The ETag already says whether anything changed; comparing thousands of units would only cost time.
    structuralSharing: false,
    gcTime: Infinity,
  });

/** The id of the unit where the member has bought most often, if any. */
export const useMostVisitedUnitId = () =>
  useQuery({
    queryKey: ['most-visited-unit'],
    queryFn: ({ signal }) => api.get('/me/most-visited-unit', { signal }),
  }).data?.unitId;
