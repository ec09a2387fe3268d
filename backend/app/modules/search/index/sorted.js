/** The first index from `low` at which `isBefore` stops being true. */
export function lowerBound(items, isBefore, low = 0) {
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A new sorted list, at the cost of comparing only the few `additions`. */
export function mergeSorted(sorted, additions, compare) {
  const merged = new Int32Array(sorted.length + additions.length);
  let taken = 0;
  additions.sort(compare).forEach((addition, at) => {
    const end = lowerBound(sorted, (item) => compare(item, addition) < 0, taken);
    merged.set(sorted.subarray(taken, end), taken + at);
    merged[end + at] = addition;
    taken = end;
  });
  merged.set(sorted.subarray(taken), taken + additions.length);
  return merged;
}

export const compareText = (a, b) => (a === b ? 0 : a < b ? -1 : 1);
