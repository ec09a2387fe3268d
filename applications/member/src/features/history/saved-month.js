import { itemsOf } from '@shared/api/lists';

const dateOf = (item) => item.date ?? item.createdAt;

/**
 * One month of a list, out of the saved pages of the `whole` list and an `older` copy of the month
 * itself, if there is one. `complete` is false when the month may have rows that were never saved.
 */
export function savedMonth({ whole, older }, month, monthOf) {
  const saved = itemsOf(whole);
  const items = saved.filter((item) => monthOf(dateOf(item)) === month);
  const hasMore = (data) => Boolean(data.pages.at(-1).nextCursor);
  if (!hasMore(whole) || monthOf(dateOf(saved.at(-1))) < month) return { items, complete: true };

  const rest = itemsOf(older).filter(
    (item) => dateOf(item) <= dateOf(saved.at(-1)) && !items.some(({ id }) => id === item.id),
  );
  return { items: [...items, ...rest], complete: false };
}
