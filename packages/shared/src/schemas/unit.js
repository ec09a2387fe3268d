import { z } from 'zod';
import { overlap } from '../hours/span-checks.js';
import { fold } from '../text.js';
import { isTimeZone } from '../time-zone.js';
import { calendarDate, optionalText, text } from './fields.js';

export const MAX_SPANS_A_DAY = 6;
const MAX_SPECIAL_DATES = 100;
const MAX_SERVICES = 30;

const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time such as 08:30.');
// Programs that know no 24:00 write midnight as 23:59.
const closing = time.overwrite((close) => (close === '23:59' ? '00:00' : close));
const span = z.object({ open: time, close: closing });

const apart = [(spans) => !overlap(spans), 'Two spans of one day overlap.'];

// One order for equal hours, so that an import can tell "unchanged" from "changed".
const inOrder = (spans) =>
  [...spans].sort((a, b) => (a.day ?? 0) - (b.day ?? 0) || a.open.localeCompare(b.open));

export const daySpans = z
  .array(span)
  .max(MAX_SPANS_A_DAY, `A day can have at most ${MAX_SPANS_A_DAY} spans.`)
  .overwrite(inOrder)
  .refine(...apart);

const weekday = z.literal([0, 1, 2, 3, 4, 5, 6], 'A day is 0 (Sunday) to 6 (Saturday).');
const weekHours = z
  .array(z.object({ day: weekday, ...span.shape }))
  .max(7 * MAX_SPANS_A_DAY, `A week can have at most ${7 * MAX_SPANS_A_DAY} spans.`)
  .overwrite(inOrder)
  .refine(...apart);

const specialHours = z
  .array(z.object({ date: calendarDate, spans: daySpans, note: optionalText(60).default('') }))
  .max(MAX_SPECIAL_DATES, `Keep at most ${MAX_SPECIAL_DATES} special dates: remove past ones.`)
  .refine(
    (dates) => new Set(dates.map(({ date }) => date)).size === dates.length,
    'Give each date once.',
  )
  .overwrite((dates) => [...dates].sort((a, b) => a.date.localeCompare(b.date)));

const service = text(40, 'Name the service.').regex(/^[^|,]*$/, 'A name holds no comma or bar.');
const services = z
  .array(service)
  .max(MAX_SERVICES, `A unit can have at most ${MAX_SERVICES} services.`)
  .overwrite((names) => [...new Map(names.map((name) => [fold(name), name])).values()]);

/** Reads names between bars or commas, or on lines of their own. */
export const splitServices = (typed) =>
  typed
    .split(/[|,\n]/)
    .map((name) => name.trim())
    .filter(Boolean);

const textOrEmpty = (max) =>
  optionalText(max)
    .nullable()
    .overwrite((value) => value ?? '');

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
  phone: textOrEmpty(40),
  postcode: textOrEmpty(20),
  services,
  timeZone: text(64).refine(isTimeZone, 'Give a time zone such as Europe/London.').nullable(),
  hours: weekHours.nullable(),
  specialHours,
  active: z.boolean(),
};
