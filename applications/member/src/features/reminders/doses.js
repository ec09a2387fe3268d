import { DateTime } from 'luxon';

// A clock is `{ now, timeZone }`: milliseconds and the phone's IANA zone.
// A dose is `{ date, time, at }`: a calendar date, a wall-clock time and their instant.

const calendarDay = (date) => DateTime.fromISO(date, { zone: 'utc' });

export const addDays = (date, days) => calendarDay(date).plus({ days }).toISODate();

export const todayOn = ({ now, timeZone }) =>
  DateTime.fromMillis(now, { zone: timeZone }).toISODate();

export const hasEnded = ({ endDate }, clock) => endDate !== null && endDate < todayOn(clock);

/** A time that the clocks skip moves forward with them; one that they repeat counts the first time. */
function instantOf(date, time, timeZone) {
  const readings = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}

function dosesOn(date, times, { now, timeZone }) {
  return times
    .map((time) => ({ date, time, at: instantOf(date, time, timeZone) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}

function firstDayLeft({ startDate }, clock) {
  const today = todayOn(clock);
  return startDate > today ? startDate : today;
}

/** The next doses of a course, in order: `count` of them, or fewer if it ends first. */
export function nextDoses(reminder, clock, count) {
  const { times, endDate } = reminder;
  const doses = [];
  let date = firstDayLeft(reminder, clock);
  while (doses.length < count && (endDate === null || date <= endDate)) {
    doses.push(...dosesOn(date, times, clock));
    date = addDays(date, 1);
  }
  return doses.slice(0, count);
}

export function countDosesLeft(reminder, clock) {
  const { times, endDate } = reminder;
  if (endDate === null) return Infinity;
  const firstDay = firstDayLeft(reminder, clock);
  const laterDays = calendarDay(endDate).diff(calendarDay(firstDay), 'days').days;
  return laterDays < 0 ? 0 : dosesOn(firstDay, times, clock).length + laterDays * times.length;
}

/** Whether daily notifications set now would all first fire on or after the start date. */
export function isUnderWay(reminder, clock) {
  const [next] = nextDoses({ ...reminder, startDate: todayOn(clock), endDate: null }, clock, 1);
  return next.date >= reminder.startDate;
}
