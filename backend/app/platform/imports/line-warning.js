const LINES_NAMED = 10;

/** One warning for any number of rows. It names the first lines, and counts the rest. */
export function createLineWarning(what) {
  const named = [];
  let count = 0;
  return {
    add(line) {
      if ((count += 1) <= LINES_NAMED) named.push(line);
    },
    /** The warning in a list, which is empty if no row was added. */
    toList() {
      if (count === 0) return [];
      const more =
        count > LINES_NAMED ? ` and ${(count - LINES_NAMED).toLocaleString('en')} more` : '';
      return [`${count === 1 ? 'Line' : 'Lines'} ${named.join(', ')}${more}: ${what}`];
    },
  };
}
