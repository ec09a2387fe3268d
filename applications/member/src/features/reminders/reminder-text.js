import { DAY_NAMES } from '@pharmacy-club/shared/hours/calendar';
import { formatCalendarDate, formatTimeOfDay } from '@shared/utils/format';

import { addDays, hasEnded, nextDoses, todayOn, weekdayOn } from './doses';

/** The weekdays as they are listed, from Monday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

const inWords = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

const listTimes = (times) => inWords(times.map(formatTimeOfDay));

/** "Mondays and Thursdays". */
export const describeDays = (days) =>
  inWords(WEEK.filter((day) => days.includes(day)).map((day) => `${DAY_NAMES[day]}s`));

const nameDate = (date) => `${DAY_NAMES[weekdayOn(date)]}, ${formatCalendarDate(date)}`;

function nameDay(date, clock) {
  const today = todayOn(clock);
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : nameDate(date);
}

export const describeMoment = ({ date, time }, clock) =>
  `${nameDay(date, clock)}, ${formatTimeOfDay(time)}`;

export function describeNextDose(reminder, clock) {
  if (hasEnded(reminder, clock)) return `Paused: ended ${formatCalendarDate(reminder.endDate)}`;
  if (reminder.status === 'paused') return 'Paused';
  const [next] = nextDoses(reminder, clock, 1);
  if (!next) return 'No doses left';
  return `Next: ${describeMoment(next, clock)}`;
}

function describeRhythm(days) {
  if (!days || days.length === WEEK.length) return 'Every day';
  return `${days.length === 1 ? 'Once a week,' : 'Only'} on ${describeDays(days)}`;
}

export function describeCourse({ times, days, endDate }) {
  const until = endDate ? ` until ${formatCalendarDate(endDate)}` : '';
  return `${describeRhythm(days)} at ${listTimes(times)}${until}`;
}

/** A form's values, finished or not, as a sentence. */
export function describeSchedule({ medicationName, dose, times, days, startDate, endDate }) {
  if (days?.length === 0) return 'Choose the days on which to take it.';
  if (!startDate || !times.every(Boolean)) return 'Choose the times and the start date.';
  const what = [medicationName.trim(), dose.trim()].filter(Boolean).join(', ');
  const course = describeCourse({ times: [...times].sort(), days });
  const until = endDate ? ` until ${formatCalendarDate(endDate)}` : ', with no end date';
  return `${what && `${what}. `}${course}, from ${formatCalendarDate(startDate)}${until}.`;
}

export const mayStaySilent = (coverage, { time }) =>
  coverage?.unscheduledTimes.includes(time) ?? true;

/** What the phone will not do for an active reminder, as `{ title?, text? }`, or null. */
export function describeGap(reminder, coverage, permission, clock) {
  const notScheduled = { title: 'Not scheduled' };
  if (!coverage) return notScheduled;

  const { unscheduledTimes, renewBy, outlastsCourse } = coverage;
  if (unscheduledTimes.length > 0) {
    if (permission !== 'granted') return notScheduled;
    const which =
      unscheduledTimes.length < reminder.times.length ? listTimes(unscheduledTimes) : 'this';
    return {
      ...notScheduled,
      text: `Your phone did not take ${which}. To make room, pause or delete another reminder.`,
    };
  }
  if (renewBy && reminder.startDate <= todayOn(clock)) {
    return { text: `Open the app on ${formatCalendarDate(renewBy)} to keep this going.` };
  }
  if (renewBy) {
    const [from, to] = [reminder.startDate, renewBy].map(formatCalendarDate);
    const when = from === to ? `on ${to}` : `once between ${from} and ${to}`;
    return { text: `Open the app ${when} to keep this going.` };
  }
  if (outlastsCourse)
    return { text: 'Open the app near the last day, so that this stops on time.' };
  return null;
}
