import { itemsOf } from '@shared/api/lists';

const dateOf = (item) => item.date ?? item.createdAt;

const hasMore = ({ data }) => Boolean(data.pages.at(-1).nextCursor);

/**
 * One month of a list, out of the saved `whole` list and an `older` copy of the month itself. Both
 * are `{data, dataUpdatedAt}`. Returns null if the whole list does not reach back to that month.
 * `incomplete` says that the month may have rows which were never saved.
 */
export function savedMonth({ whole, older }, month, monthOf) {
  const saved = itemsOf(whole.data);
  const items = saved.filter((item) => monthOf(dateOf(item)) === month);
  const { dataUpdatedAt } = whole;
  if (!hasMore(whole) || monthOf(dateOf(saved.at(-1))) < month) {
    return { items, dataUpdatedAt, incomplete: false };
  }
  if (items.length === 0) return null;
  if (!older.data) return { items, dataUpdatedAt, incomplete: true };

  const beyond = itemsOf(older.data).filter(
    (item) => dateOf(item) <= dateOf(saved.at(-1)) && !items.some(({ id }) => id === item.id),
  );
  return {
    items: [...items, ...beyond],
    dataUpdatedAt: older.dataUpdatedAt,
    incomplete: hasMore(older),
  };
}
