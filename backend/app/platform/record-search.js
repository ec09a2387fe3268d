import { z } from 'zod';
import { optionalText } from '#shared/schemas/fields';
import { fold } from '#shared/text';

/** What the back-office's search box and status filter add to the query of a list. */
export const recordFilter = {
  q: optionalText(200).default(''),
  active: z.stringbool('Give true or false.').optional(),
};

/** Without case, accents, apostrophes or the dot of "St.", so that "st marys" finds St. Mary's. */
export const toSearchText = (...fields) => fold(fields.join(' ')).replace(/['’]|\.(?!\d)/g, '');

/** Returns a test of a record and its `toSearchText`: the text must hold every word of `q`. */
export function recordMatcher({ q = '', active }) {
  const words = toSearchText(q).split(/\s+/);
  return (record, text) =>
    (active === undefined || Boolean(record.active) === active) &&
    words.every((word) => text.includes(word));
}

/** Filters a short list by the text in one of its fields. */
export function searchRecords(records, field, query) {
  const matches = recordMatcher(query);
  return records.filter((record) => matches(record, toSearchText(record[field])));
}
