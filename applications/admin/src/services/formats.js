import { DateTime } from 'luxon';

export const formatCount = (count) => Number(count).toLocaleString();

export const pluralize = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Takes the API's decimal string, which Intl formats without rounding it through a float. */
export const formatMoney = (amount, { currency }, options) =>
  new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    ...options,
  }).format(amount);

export const formatEarnings = ({ pointsEarned, cashbackEarned }, club) =>
  `${pluralize(pointsEarned, 'point')}, ${formatMoney(cashbackEarned, club)}`;

export const formatInstant = (instant, { timeZone }) =>
  DateTime.fromISO(instant, { zone: timeZone }).toLocaleString(DateTime.DATETIME_MED);

export const formatCalendarDate = (date) =>
  DateTime.fromISO(date).toLocaleString(DateTime.DATE_MED);

/** `2027-01` gives "January 2027", or "Jan" when `short`. */
export const formatMonth = (month, short) =>
  DateTime.fromISO(month).toLocaleString(
    short ? { month: 'short' } : { month: 'long', year: 'numeric' },
  );
