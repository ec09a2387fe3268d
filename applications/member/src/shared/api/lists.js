import { api } from './client';

/** Options for `useInfiniteQuery` over one of the server's `{items, nextCursor}` lists. */
export const pagedQuery = (path, params) => ({
  queryFn: ({ pageParam, signal }) =>
    api.get(path, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** Every item of a list that is short enough to hold whole. */
export async function fetchAll(path, { params, signal } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { params: { ...params, limit: 100, cursor }, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
