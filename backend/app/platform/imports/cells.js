import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { toCents } from '#shared/money';
import { text } from '#shared/schemas/fields';

// Schemas that turn a cell's text, trimmed and not empty, into a value. Importers build columns from them.

/** A cell read by `parse`, which gives null for text that it cannot read. */
export const readBy = (parse, message) =>
  z.transform((cell, { issues }) => {
    const value = parse(cell);
    if (value === null) issues.push({ code: 'custom', message, input: cell });
    return value;
  });

const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** A code, SKU or barcode: text, so leading zeros stay. */
export const code = text(64).refine(
  (cell) => !SHORTENED_NUMBER.test(cell),
  'A spreadsheet has shortened this code to a number. Format the column as text and enter it again.',
);

const MAX_NUMBER_LENGTH = 64;
const UNGROUPED = /^([+-]?)(\d*)(?:[.,](\d+))?$/;
const GROUPED = /^([+-]?)(\d{1,3}([.,\s'’])\d{3}(?:\3\d{3})*)(?:(?!\3)[.,](\d+))?$/;

/** `1.234,50` gives `1234.50`. A lone point or comma is always the decimal mark. */
function numberParts(cell) {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const written = cell.replace('−', '-');
  const plain = UNGROUPED.exec(written);
  if (plain) {
    const [, sign, whole, fraction = ''] = plain;
    return whole || fraction ? { sign, whole: whole || '0', fraction } : null;
  }
  const [, sign, grouped, , fraction = ''] = GROUPED.exec(written) ?? [];
  return grouped ? { sign, whole: grouped.replace(/\D/g, ''), fraction } : null;
}

/** Decimals without their trailing zeros, except three digits, which may be thousands: `1.000`. */
const significant = (fraction) => (fraction.length === 3 ? fraction : fraction.replace(/0+$/, ''));

export const decimal = readBy((cell) => {
  // A longitude near Greenwich is often exported as -5E-05.
  const [, digits, exponent = ''] = /^(.*?)(e[+-]\d{1,2})?$/is.exec(cell);
  const parts = numberParts(digits);
  return parts && Number(`${parts.sign}${parts.whole}.${parts.fraction}${exponent}`);
}, 'Write a number such as 53.48 or 53,48.');

export const wholeNumber = readBy((cell) => {
  const parts = numberParts(cell);
  if (!parts || significant(parts.fraction) || parts.whole.length > 9) return null;
  return Number(parts.sign + parts.whole);
}, 'Write a whole number without separators, such as 1200.');

const CURRENCY = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})|(?:\p{Sc}|[A-Z]{3})$/u;

/** Returns cents. */
export const money = readBy((cell) => {
  const parts = numberParts(cell.replace(CURRENCY, '').trim());
  if (!parts || parts.sign === '-') return null;
  return toCents(`${parts.whole}.${significant(parts.fraction) || '0'}`);
}, 'Write an amount of 0 or more with at most two decimal places, such as 1234.50 or 1234,50.');

const YES_NO = new Map(
  Object.entries({
    yes: true,
    y: true,
    true: true,
    1: true,
    no: false,
    n: false,
    false: false,
    0: false,
  }),
);

export const yesNo = readBy((cell) => YES_NO.get(cell.toLowerCase()) ?? null, 'Write yes or no.');

/** One of `options`, whatever its case: `In stock` is `in_stock`. */
export const choice = (options) =>
  readBy(
    (cell) => {
      const option = cell.toLowerCase().replace(/[\s-]+/g, '_');
      return options.includes(option) ? option : null;
    },
    `Write one of: ${options.join(', ')}.`,
  );

/** Several values, such as web addresses, between bars or spaces. */
export const list = z.transform((cell) => cell.split(/[,;]?[|\s]+/).filter(Boolean));

const YEAR_FIRST = /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](.+))?$/;

/** Returns milliseconds since 1970. A time without an offset is read in `timeZone`. */
export function instant(timeZone) {
  const parse = (cell) => {
    const [, year, month, day, time = '00:00'] = YEAR_FIRST.exec(cell) ?? [];
    if (!year) return null;
    const iso = `${year}-${month}-${day}T${time
      .replace(/^\d:/, '0$&')
      .replace(/ ?UTC$/, 'Z')
      .replace(' ', '')}`;
    const parsed = DateTime.fromISO(iso, { zone: timeZone });
    return parsed.isValid ? parsed.toMillis() : null;
  };
  // Zone arithmetic is slow, and an export repeats the same few moments over millions of rows.
  const known = new LRUCache({ max: 100_000, memoMethod: parse });
  return readBy(
    (cell) => known.memo(cell),
    'Write the year first, as in 2027-01-31 09:30 or 2027-01-31T09:30:00Z.',
  );
}
