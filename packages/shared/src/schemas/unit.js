import { z } from 'zod';
import { isTimeZone } from '../time-zone.js';
import { calendarDate, optionalText, text } from './fields.js';

export const MAX_SPANS_A_DAY = 6;
const MAX_SPECIAL_DATES = 100;

const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time such as 08:30.');
const span = z.object({ open: time, close: time });

// One order for equal hours, so that an import can tell "unchanged" from "changed".
const inOrder = (spans) =>
  [...spans].sort((a, b) => (a.day ?? 0) - (b.day ?? 0) || a.open.localeCompare(b.open));

export const daySpans = z
  .array(span)
  .max(MAX_SPANS_A_DAY, `A day can have at most ${MAX_SPANS_A_DAY} spans.`)
  .overwrite(inOrder);

const weekday = z.literal([0, 1, 2, 3, 4, 5, 6], 'A day is 0 (Sunday) to 6 (Saturday).');
const weekHours = z
  .array(z.object({ day: weekday, ...span.shape }))
  .max(7 * MAX_SPANS_A_DAY, `A week can have at most ${7 * MAX_SPANS_A_DAY} spans.`)
  .overwrite(inOrder);

const specialHours = z
  .array(z.object({ date: calendarDate, spans: daySpans, note: optionalText(60).default('') }))
  .max(MAX_SPECIAL_DATES, `Keep at most ${MAX_SPECIAL_DATES} special dates: remove past ones.`)
  .refine(
    (dates) => new Set(dates.map(({ date }) => date)).size === dates.length,
    'Give each date once.',
  )
  .overwrite((dates) => [...dates].sort((a, b) => a.date.localeCompare(b.date)));

const degrees = (name, limit) => {
  const message = `A ${name} is a number from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};

/** A unit's fields, for the API, the back-office form and files alike. */
export const unitFields = {
  code: text(64, 'Give the unit a code.'),
  name: text(200, 'Give the unit a name.'),
  address: text(300, 'Give the address.'),
  city: text(100, 'Give the city.'),
  lat: degrees('latitude', 90).nullable(),
  lng: degrees('longitude', 180).nullable(),
  phone: optionalText(40)
    .nullable()
    .overwrite((phone) => phone ?? ''),
  timeZone: text(64).refine(isTimeZone, 'Give a time zone such as Europe/London.').nullable(),
  hours: weekHours.nullable(),
  specialHours,
  active: z.boolean(),
};
