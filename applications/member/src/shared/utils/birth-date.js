import { toAsciiDigits } from '@pharmacy-club/shared/text';

// A birth date is stored by the Gregorian calendar, whichever the phone prefers, and has no zone.
const formatIn = (locale, date, month) =>
  new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month,
    year: 'numeric',
    calendar: 'gregory',
    timeZone: 'UTC',
  }).format(new Date(`${date}T12:00:00Z`));

/** `day`, `month` and `year`, in the order in which the locale writes them. */
export function datePartOrder(locale) {
  const sample = { year: '2033', month: '11', day: '22' };
  const written = toAsciiDigits(formatIn(locale, joinDate(sample), 'numeric'));
  const place = (part) => written.indexOf(sample[part]);
  return Object.keys(sample).sort((a, b) => place(a) - place(b));
}

export const dateInWords = (date, locale) => formatIn(locale, date, 'long');

export function splitDate(date) {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}

/** Three empty parts give an empty date. */
export const joinDate = ({ year, month, day }) =>
  year || month || day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : '';
