import { LRUCache } from 'lru-cache';
import { DateTime, Info } from 'luxon';
import { readBy } from './cells.js';

/** Which of day and month comes first in a date such as 01/02/2027. */
export const DATE_ORDERS = ['dmy', 'mdy'];

const MONTHS = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());
const TIME = String.raw`(?:(?:T|,? )(?<time>.+))?$`;
const form = (date) => new RegExp(`^${date.source}${TIME}`, 'i');

const PLAIN_FORMS = [
  form(/(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/),
  form(/(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4})/),
  form(/(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>\d{4})/),
];
// Wherever dates are written with dots, the day comes first.
const DOTTED = form(/(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})/);
const FORMS_BY_ORDER = {
  dmy: [form(/(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})/)],
  mdy: [form(/(?<month>\d\d?)[-/.](?<day>\d\d?)[-/.](?<year>\d{4})/)],
};

const monthNumber = (month) =>
  Number(month) || MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
const twoDigits = (number) => String(number).padStart(2, '0');

function parse(cell, { timeZone, dateOrder }) {
  const forms = [...PLAIN_FORMS, ...(FORMS_BY_ORDER[dateOrder] ?? [DOTTED])];
  const parts = forms.map((each) => each.exec(cell)?.groups).find(Boolean);
  if (!parts) return null;
  const { year, month, day, time = '00:00' } = parts;
  const isoTime = time
    .replace(/^\d:/, '0$&')
    .replace(/ ?UTC$/, 'Z')
    .replace(' ', '');
  const iso = `${year}-${twoDigits(monthNumber(month))}-${twoDigits(day)}T${isoTime}`;
  const parsed = DateTime.fromISO(iso, { zone: timeZone, setZone: true });
  return parsed.isValid ? parsed : null;
}

function dateCell(options, toValue, example) {
  // Zone arithmetic is slow, and an export repeats the same dates over millions of rows.
  const known = new LRUCache({
    max: 100_000,
    memoMethod(cell) {
      const parsed = parse(cell, options);
      return parsed && toValue(parsed);
    },
  });
  return readBy(
    (cell) => known.memo(cell),
    `Write a date such as ${example}. For one such as 01/02/2027, set the import's date order.`,
  );
}

/** Returns milliseconds since 1970. A time without an offset is read in `timeZone`. */
export const instantCell = ({ timeZone, dateOrder }) =>
  dateCell({ timeZone, dateOrder }, (at) => at.toMillis(), '2027-01-31 09:30 or 31 Jan 2027');

/** Returns the day as it was written, as `2027-01-31`. */
export const dayCell = ({ dateOrder }) =>
  dateCell({ timeZone: 'UTC', dateOrder }, (at) => at.toISODate(), '2027-01-31 or 31 Jan 2027');
