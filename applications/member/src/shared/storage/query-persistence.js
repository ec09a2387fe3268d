import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseKeys, keysUnder, queryPrefix } from './keys';

/** Raise this when a saved response changes shape, and teach `parse` to upgrade the older one. */
const FORMAT = 1;
const MAX_QUERIES = 200;
const MAX_PAGES = 5;

function parse([storageKey, text]) {
  try {
    const saved = JSON.parse(text);
    return saved.format === FORMAT ? [{ ...saved, storageKey }] : [];
  } catch {
    return [];
  }
}

/** Fills a member's cache from disk. Whatever cannot be read is simply fetched again. */
export async function restoreQueries(queryClient, memberId) {
  const keys = await keysUnder(queryPrefix(memberId));
  const saved = (keys.length > 0 ? await AsyncStorage.multiGet(keys) : [])
    .flatMap(parse)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  for (const { queryKey, data, updatedAt } of saved.slice(0, MAX_QUERIES)) {
    const options = queryClient.defaultQueryOptions({
      queryKey,
      gcTime: Infinity,
      meta: { persist: true },
    });
    const query = queryClient.getQueryCache().build(queryClient, options);
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }
  await eraseKeys(saved.slice(MAX_QUERIES).map(({ storageKey }) => storageKey));
}

const firstPages = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;

/** Writes each query marked `meta: { persist: true }` under its own key. Returns a function that stops it. */
export function persistQueries(queryClient, memberId) {
  const cache = queryClient.getQueryCache();
  const savedCounts = new WeakMap(
    cache.getAll().map((query) => [query, query.state.dataUpdateCount]),
  );
  return cache.subscribe(({ query }) => {
    const { data, dataUpdatedAt: updatedAt, dataUpdateCount } = query.state;
    if (!query.meta?.persist || data === undefined) return;
    // The disk is read only at start, so what is saved must also stay in memory.
    if (query.gcTime !== Infinity) query.setOptions({ ...query.options, gcTime: Infinity });
    if (savedCounts.get(query) === dataUpdateCount) return;
    savedCounts.set(query, dataUpdateCount);
    const saved = { format: FORMAT, queryKey: query.queryKey, updatedAt, data: firstPages(data) };
    AsyncStorage.setItem(`${queryPrefix(memberId)}${query.queryHash}`, JSON.stringify(saved)).catch(
      // A full disk costs the offline copy, not the response on the screen.
      () => savedCounts.delete(query),
    );
  });
}
