import dayjs from 'dayjs';

import { countDosesLeft, isUnderWay, nextDoses, weekdayOn } from './doses';
import { describeDays } from './reminder-text';

// How many days with doses a dated run covers when the course goes on beyond it.
const MAX_RUN_DAYS = 30;
// Without the exact-alarm permission, Android may deliver an alarm this late.
const LATEST_DELIVERY_MS = 60 * 60_000;
const ABOUT_TO_FIRE_MS = 60_000;

export const RENEWAL_REQUEST = 'Open the app to keep this reminder going.';

/** An edit or another zone changes the id, so what was scheduled before it no longer matches. */
const notificationId = (reminder, timeZone, { date, weekday, time }) =>
  [reminder.id, reminder.updatedAt, timeZone, date ?? weekday ?? 'daily', time].join('|');

/** One for each time, or with chosen days, one for each time on each day. */
const repeatingSlots = ({ times, days }) =>
  (days ?? [undefined]).flatMap((weekday) => times.map((time) => ({ weekday, time })));

/** A week with days missing would look as if it worked, so what cannot repeat whole is dated. */
const canRepeat = ({ reminder, underWay, places, cycle }) =>
  underWay && (!reminder.days || places >= cycle);

/**
 * Shares the phone's places: a day of every course, then the rest of each week of chosen days,
 * then whole courses, then longer runs.
 */
function allocateSlots(courses, limit) {
  let free = limit;
  const give = (course, wanted) => {
    const places = Math.min(wanted, free);
    course.places += places;
    free -= places;
  };

  for (const course of [...courses].sort((a, b) => b.underWay - a.underWay)) {
    give(course, Math.min(course.reminder.times.length, course.dosesLeft));
  }

  const fillIfFits = (course, wanted) => {
    if (wanted - course.places <= free) give(course, wanted - course.places);
  };

  for (const course of courses.filter(({ underWay }) => underWay)) {
    fillIfFits(course, Math.min(course.cycle, course.dosesLeft));
  }

  const ending = courses.filter(({ dosesLeft }) => dosesLeft !== Infinity);
  for (const course of ending.sort((a, b) => a.dosesLeft - b.dosesLeft)) {
    fillIfFits(course, course.dosesLeft);
  }

  const runs = courses.filter((course) => !canRepeat(course) && course.places < course.dosesLeft);
  for (let day = 1; day < MAX_RUN_DAYS; day += 1) {
    for (const course of runs) {
      give(course, Math.min(course.reminder.times.length, course.dosesLeft - course.places));
    }
  }
}

function planCourse(course, clock) {
  const { reminder, dosesLeft, places, cycle } = course;
  const { medicationName, dose, notes, times, days, endDate } = reminder;
  const whole = places === dosesLeft;
  const repeats = canRepeat(course) && !whole && dosesLeft > cycle;
  const slots = repeats
    ? repeatingSlots(reminder).slice(0, places)
    : nextDoses(reminder, clock, places);
  const lastOfRun = repeats || whole ? undefined : slots.at(-1);
  const outlastsCourse = repeats && endDate !== null;

  const notifications = slots.map((slot) => ({
    id: notificationId(reminder, clock.timeZone, slot),
    time: slot.time,
    weekday: slot.weekday,
    at: slot.at,
    title: medicationName,
    body: [
      slot === lastOfRun && RENEWAL_REQUEST,
      dose || 'Time for your medication.',
      days && `Only on ${describeDays(days)}.`,
      outlastsCourse && `Last day: ${dayjs(endDate).format('D MMMM YYYY')}.`,
      notes,
    ]
      .filter(Boolean)
      .join('\n'),
  }));
  const timesDue = nextDoses(reminder, clock, times.length).map(({ time }) => time);

  return {
    reminderId: reminder.id,
    notifications,
    unscheduledTimes: times.filter(
      (time) => timesDue.includes(time) && !slots.some((slot) => slot.time === time),
    ),
    renewBy: lastOfRun?.date ?? null,
    outlastsCourse,
  };
}

/**
 * Ids that may be on their way to the member right now. Scheduling a repeating one again would
 * skip this dose, and cancelling a dated one that is late would lose it.
 */
function idsInFlight(reminders, { now, timeZone }) {
  const earlier = { now: now - LATEST_DELIVERY_MS, timeZone };
  const inFlight = { repeating: [], late: [] };
  for (const reminder of reminders) {
    for (const { date, time, at } of nextDoses(reminder, earlier, reminder.times.length)) {
      const weekday = reminder.days ? weekdayOn(date) : undefined;
      const idOf = (slot) => notificationId(reminder, timeZone, slot);
      if (at <= now + ABOUT_TO_FIRE_MS) inFlight.repeating.push(idOf({ weekday, time }));
      if (at <= now) inFlight.late.push(idOf({ date, time }));
    }
  }
  return inFlight;
}

/**
 * What should be pending for each active reminder, in at most `limit` notifications.
 * A notification with `at` fires once, at that instant; one without repeats at `time`, on its
 * `weekday` or else daily.
 */
export function planNotifications(reminders, clock, limit) {
  const active = reminders.filter(({ status }) => status === 'active');
  const courses = active.map((reminder) => ({
    reminder,
    underWay: isUnderWay(reminder, clock),
    dosesLeft: countDosesLeft(reminder, clock),
    cycle: repeatingSlots(reminder).length,
    places: 0,
  }));
  allocateSlots(courses, limit);

  return {
    courses: courses.map((course) => planCourse(course, clock)),
    inFlight: idsInFlight(active, clock),
  };
}
