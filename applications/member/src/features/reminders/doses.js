import {
  dateOf,
  dayNumberOf,
  MINUTES_PER_DAY,
  minutesOf,
  MS_PER_MINUTE,
} from '@pharmacy-club/shared/hours/calendar';
import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';

// A clock is `{ now, timeZone }`: milliseconds and the phone's IANA zone.
// A dose is `{ date, time, at }`: a calendar date, a wall-clock time and their instant.

export const addDays = (date, days) => dateOf(dayNumberOf(date) + days);

export const todayOn = ({ now, timeZone }) => dateOf(zoneClock(timeZone, now).today);

export const hasEnded = ({ endDate }, clock) => endDate !== null && endDate < todayOn(clock);

/** A time that the clocks skip comes as they jump; one that they repeat counts the first time. */
function instantOf(date, time, timeZone) {
  const wall = dayNumberOf(date) * MINUTES_PER_DAY + minutesOf(time);
  // Read as UTC, a wall time is always within a day of its real instant.
  const near = wall * MS_PER_MINUTE;
  return near + zoneClock(timeZone, near).minutesUntil(wall) * MS_PER_MINUTE;
}

function dosesOn(date, times, { now, timeZone }) {
  return times
    .map((time) => ({ date, time, at: instantOf(date, time, timeZone) }))
    .filter(({ at }) => at > now);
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
  const laterDays = dayNumberOf(endDate) - dayNumberOf(firstDay);
  return laterDays < 0 ? 0 : dosesOn(firstDay, times, clock).length + laterDays * times.length;
}

/** Whether daily notifications set now would all first fire on or after the start date. */
export function isUnderWay(reminder, clock) {
  const [next] = nextDoses({ ...reminder, startDate: todayOn(clock), endDate: null }, clock, 1);
  return next.date >= reminder.startDate;
}
