const BRITISH = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;
// British and Canadian postcodes, and those made of digits, such as 91101 or 01310-100.
const AT_THE_END =
  /(?:^|[\s,]+)([a-z]{1,2}\d[a-z\d]? *\d[a-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|\d{5}(?:-\d{3,4})?)$/i;
const MIN_SHARED_DIGITS = 2;

/** Splits a postcode off the end of an address. It is '' when there is none. */
export function splitPostcode(text) {
  const found = AT_THE_END.exec(text);
  return found
    ? { rest: text.slice(0, found.index), postcode: found[1] }
    : { rest: text, postcode: '' };
}

const compact = (postcode) => postcode.toUpperCase().replace(/[^A-Z\d]/g, '');

/** The form in which postcodes are compared. A British one keeps its space: M1 1PL is not in M11. */
export const postcodeKey = (postcode) => compact(postcode).replace(BRITISH, '$1 $2');

const areaOf = (key) => /^[A-Z]*/.exec(key)[0];

function sharedLength(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/**
 * Finds the longest start of `typed` that any of `keys` shares, within the same lettered area.
 * Returns `{start, indexes, whole}`, or null.
 */
export function closestPostcodes(keys, typed) {
  const wanted = postcodeKey(typed);
  const area = areaOf(wanted);
  const spaced = wanted.includes(' ');
  let longest = area.length || MIN_SHARED_DIGITS;
  let indexes = [];
  keys.forEach((key, index) => {
    if (key[0] !== wanted[0] || areaOf(key) !== area) return;
    const length = sharedLength(wanted, spaced ? key : key.replace(' ', ''));
    if (length > longest) [longest, indexes] = [length, []];
    if (length === longest) indexes.push(index);
  });
  if (indexes.length === 0) return null;
  return { start: wanted.slice(0, longest).trim(), indexes, whole: longest === wanted.length };
}
