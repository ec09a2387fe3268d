export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Indexed by a span's `day`. */
export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// A "day number" counts calendar days from 1970-01-01, a Thursday. It belongs to no time zone.
export const weekdayOf = (dayNumber) => (dayNumber + 4) % 7;
export const dayNumberOf = (date) => Date.parse(date) / MS_PER_DAY;
export const dateOf = (dayNumber) => new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);

/** `"2027-12-25"` gives `"25 Dec"`. */
export const shortDate = (date) =>
  `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;

/** `"08:30"` gives 510. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** 510 gives `"08:30"`. Whole days are dropped. */
export function timeOf(minutes) {
  const twoDigits = (number) => String(number).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}

/** How long a span lasts. One that closes at or before its opening runs into the next day. */
export function spanMinutes({ open, close }) {
  const minutes = minutesOf(close) - minutesOf(open);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}
