import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

export const locale = getLocales()[0].languageTag;

// Building a formatter is slow on a phone, and lists format hundreds of values.
const formatters = new Map();
function formatter(Kind, options) {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Kind(locale, options));
  return formatters.get(key);
}

export const formatDecimal = (number) => formatter(Intl.NumberFormat, {}).format(number);

/** "1 day", "1,200 points". */
export const pluralize = (count, noun) =>
  `${formatDecimal(count)} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;

export const formatPoints = (points) => pluralize(points, 'point');

/** Takes a decimal string from the server. It is only shown, never calculated with. */
export function formatMoney(amount, currency, { signed = false } = {}) {
  const shown = formatter(Intl.NumberFormat, {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(Number(amount));
  return signed && Number(amount) > 0 ? `+${shown}` : shown;
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' };

// Reading the calendar is slow, and the balance does not need it, so it waits for the first time shown.
let clockOptions;
function clock() {
  if (clockOptions) return clockOptions;
  const { uses24hourClock } = getCalendars()[0];
  clockOptions = {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock != null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  };
  return clockOptions;
}

const formatInstant = (instant, options) =>
  formatter(Intl.DateTimeFormat, options).format(new Date(instant));

/** `zone` is `{timeZone, timeZoneName?}`. Without it, the zone is the phone's. */
export const formatDay = (instant, zone) => formatInstant(instant, { ...DAY, ...zone });
const formatClockTime = (instant) => formatInstant(instant, clock());
export const formatTimestamp = (instant, zone) =>
  formatInstant(instant, { ...DAY, ...clock(), ...zone });

export const formatUpdatedAt = (instant) =>
  `Updated at ${dayjs().isSame(instant, 'day') ? formatClockTime(instant) : formatTimestamp(instant)}`;

// A calendar date or a time of day has no zone. Reading and showing it in UTC never shifts it.
const formatZoneless = (iso, options) => formatInstant(`${iso}Z`, { ...options, timeZone: 'UTC' });

export const formatCalendarDate = (date) => formatZoneless(`${date}T12:00:00`, DAY);
export const formatTimeOfDay = (time) => formatZoneless(`2000-01-01T${time}:00`, clock());
export const formatMonth = (month) =>
  formatZoneless(`${month}-15T12:00:00`, { month: 'long', year: 'numeric' });

export function formatAgo(instant, now) {
  for (const unit of ['day', 'hour', 'minute']) {
    const count = dayjs(now).diff(instant, unit);
    if (count >= 1) return `${pluralize(count, unit)} ago`;
  }
  return 'just now';
}
