import {
  dateOf,
  dayNumberOf,
  MINUTES_PER_DAY,
  minutesOf,
  MS_PER_MINUTE,
  weekdayOf,
} from '@pharmacy-club/shared/hours/calendar';
import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';

// A clock is `{ now, timeZone }`: milliseconds and the phone's IANA zone.
// A reminder's `days` are weekdays, with Sunday as 0, or null for every day.
// A dose is `{ date, time, at }`: a calendar date, a wall-clock time and their instant.

export const addDays = (date, days) => dateOf(dayNumberOf(date) + days);

export const todayOn = ({ now, timeZone }) => dateOf(zoneClock(timeZone, now).today);

export const hasEnded = ({ endDate }, clock) => endDate !== null && endDate < todayOn(clock);

export const weekdayOn = (date) => weekdayOf(dayNumberOf(date));

const isDoseDay = ({ days }, date) => !days || days.includes(weekdayOn(date));

/** How many of the days from `from` through `to` have doses. */
export function countDoseDays(reminder, from, to) {
  const span = Math.max(dayNumberOf(to) - dayNumberOf(from) + 1, 0);
  const oddDays = Array.from({ length: span % 7 }, (_, day) => addDays(from, day));
  const inWholeWeeks = Math.floor(span / 7) * (reminder.days?.length ?? 7);
  return inWholeWeeks + oddDays.filter((date) => isDoseDay(reminder, date)).length;
}

/** A time that the clocks skip comes as they jump; one that they repeat counts the first time. */
function instantOf(date, time, timeZone) {
  const wall = dayNumberOf(date) * MINUTES_PER_DAY + minutesOf(time);
  // Read as UTC, a wall time is always within a day of its real instant.
  const near = wall * MS_PER_MINUTE;
  return near + zoneClock(timeZone, near).minutesUntil(wall) * MS_PER_MINUTE;
}

function dosesOn(date, reminder, { now, timeZone }) {
  if (!isDoseDay(reminder, date)) return [];
  return reminder.times
    .map((time) => ({ date, time, at: instantOf(date, time, timeZone) }))
    .filter(({ at }) => at > now);
}

function firstDayLeft({ startDate }, clock) {
  const today = todayOn(clock);
  return startDate > today ? startDate : today;
}

/** The next doses of a course, in order: `count` of them, or fewer if it ends first. */
export function nextDoses(reminder, clock, count) {
  const { endDate } = reminder;
  const doses = [];
  let date = firstDayLeft(reminder, clock);
  while (doses.length < count && (endDate === null || date <= endDate)) {
    doses.push(...dosesOn(date, reminder, clock));
    date = addDays(date, 1);
  }
  return doses.slice(0, count);
}

export function countDosesLeft(reminder, clock) {
  const { times, endDate } = reminder;
  if (endDate === null) return Infinity;
  const firstDay = firstDayLeft(reminder, clock);
  if (endDate < firstDay) return 0;
  const laterDays = countDoseDays(reminder, addDays(firstDay, 1), endDate);
  return dosesOn(firstDay, reminder, clock).length + laterDays * times.length;
}

/** Whether repeating notifications set now would all first fire on or after the start date. */
export function isUnderWay(reminder, clock) {
  const [next] = nextDoses({ ...reminder, startDate: todayOn(clock), endDate: null }, clock, 1);
  return next.date >= reminder.startDate;
}

/** Each reminder with its `next` dose, soonest first. Those without one come last. */
export function byNextDose(reminders, clock) {
  const instant = ({ next }) => next?.at ?? Number.MAX_SAFE_INTEGER;
  return reminders
    .map((reminder) => ({
      reminder,
      next: reminder.status === 'active' ? nextDoses(reminder, clock, 1)[0] : undefined,
    }))
    .sort((a, b) => instant(a) - instant(b));
}

/** Those of `byNextDose` that share the very next instant. */
export const dosesDueNext = (reminders, clock) =>
  byNextDose(reminders, clock).filter(({ next }, _, [first]) => next && next.at === first.next.at);
