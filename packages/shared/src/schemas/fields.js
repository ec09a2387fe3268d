import { z } from 'zod';
import { toCents } from '../money.js';

// PostgreSQL cannot store a NUL, and half a surrogate pair cannot be written as UTF-8.
const storable = (value) => !/[\0\p{Surrogate}]/u.test(value);

/** Trimmed text of at most `max` characters, which may be empty. */
export const optionalText = (max, missing = 'Enter some text.') =>
  z
    .string(missing)
    .trim()
    // No later check may see longer text: a pattern could take minutes over a megabyte of it.
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .refine(storable, 'Remove the unreadable characters.');

export const text = (max, missing = 'Fill this in.') => optionalText(max, missing).min(1, missing);

export const id = text(64, 'Give an id.');

const NOT_MONEY = 'Enter an amount with at most two decimal places, such as 3.60.';

/** Takes a decimal string or a JSON number, and gives whole cents. */
export const money = z
  .union([z.string(), z.number()], NOT_MONEY)
  .transform(toCents)
  .pipe(z.int(NOT_MONEY).min(0, 'The amount cannot be negative.'));

const NOT_AN_INSTANT = 'Give a date and time such as 2027-01-31T09:30:00Z.';

// ISO 8601 has shorter forms: Java leaves out zero seconds, and strftime writes an offset as -0300.
const spellOut = (written) =>
  written
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);

/** Takes ISO 8601 with a zone, and gives milliseconds since 1970. */
export const instant = z
  .string(NOT_AN_INSTANT)
  .overwrite(spellOut)
  .check(z.iso.datetime({ offset: true, error: NOT_AN_INSTANT }))
  .regex(/^(19[7-9]|2\d\d)\d-/, 'Give a year from 1970 to 2999.')
  .transform(Date.parse);

export const calendarDate = z.iso.date('Enter a real date.');

export const month = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Give a month such as 2027-01.');
