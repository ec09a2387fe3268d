import { formatCalendarDate, formatTimeOfDay } from '@shared/utils/format';

import { addDays, hasEnded, nextDoses, todayOn } from './doses';

const listTimes = (times) => times.map(formatTimeOfDay).join(', ');

function nameDay(date, clock) {
  const today = todayOn(clock);
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : formatCalendarDate(date);
}

export function describeNextDose(reminder, clock) {
  if (hasEnded(reminder, clock)) return `Paused: ended ${formatCalendarDate(reminder.endDate)}`;
  if (reminder.status === 'paused') return 'Paused';
  const [next] = nextDoses(reminder, clock, 1);
  if (!next) return 'No doses left';
  return `Next: ${nameDay(next.date, clock)}, ${formatTimeOfDay(next.time)}`;
}

export function describeCourse({ times, endDate }) {
  const until = endDate ? ` until ${formatCalendarDate(endDate)}` : '';
  return `Daily at ${listTimes(times)}${until}`;
}

/** What the phone will not do for an active reminder, as `{ title?, text? }`, or null. */
export function describeGap(reminder, coverage, permission) {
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
  if (renewBy) {
    const [from, to] = [reminder.startDate, renewBy].map(formatCalendarDate);
    const when = from === to ? `on ${to}` : `once between ${from} and ${to}`;
    return { text: `Open the app ${when} to keep this going.` };
  }
  if (outlastsCourse)
    return { text: 'Open the app near the last day, so that this stops on time.' };
  return null;
}
