import dayjs from 'dayjs';

import { countDosesLeft, isUnderWay, nextDoses } from './doses';

// How far a dated run reaches when the course goes on beyond it.
const MAX_RUN_DAYS = 30;
// Without the exact-alarm permission, Android may deliver an alarm this late.
const LATEST_DELIVERY_MS = 60 * 60_000;
const ABOUT_TO_FIRE_MS = 60_000;

export const RENEWAL_REQUEST = 'Open the app to keep this reminder going.';

/** An edit or another zone changes the id, so what was scheduled before it no longer matches. */
const notificationId = (reminder, timeZone, { date = 'daily', time }) =>
  [reminder.id, reminder.updatedAt, timeZone, date, time].join('|');

/** Shares the phone's places: a day of every course, then whole courses, then longer runs. */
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

  const ending = courses.filter(({ dosesLeft }) => dosesLeft !== Infinity);
  for (const course of ending.sort((a, b) => a.dosesLeft - b.dosesLeft)) {
    const missing = course.dosesLeft - course.places;
    if (missing <= free) give(course, missing);
  }

  const runs = courses.filter(({ underWay, places, dosesLeft }) => !underWay && places < dosesLeft);
  for (let day = 1; day < MAX_RUN_DAYS; day += 1) {
    for (const course of runs) {
      give(course, Math.min(course.reminder.times.length, course.dosesLeft - course.places));
    }
  }
}

function planCourse({ reminder, underWay, dosesLeft, places }, clock) {
  const { medicationName, dose, notes, times, endDate } = reminder;
  const whole = places === dosesLeft;
  const repeats = underWay && !whole && dosesLeft > times.length;
  const slots = repeats
    ? times.slice(0, places).map((time) => ({ time }))
    : nextDoses(reminder, clock, places);
  const lastOfRun = repeats || whole ? undefined : slots.at(-1);
  const outlastsCourse = repeats && endDate !== null;

  const notifications = slots.map((slot) => ({
    id: notificationId(reminder, clock.timeZone, slot),
    time: slot.time,
    at: slot.at,
    title: medicationName,
    body: [
      slot === lastOfRun && RENEWAL_REQUEST,
      dose || 'Time for your medication.',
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
 * Ids that may be on their way to the member right now. Scheduling a daily one again would move
 * it to tomorrow, and cancelling a dated one that is late would lose it.
 */
function idsInFlight(reminders, { now, timeZone }) {
  const earlier = { now: now - LATEST_DELIVERY_MS, timeZone };
  const inFlight = { daily: [], late: [] };
  for (const reminder of reminders) {
    for (const { date, time, at } of nextDoses(reminder, earlier, reminder.times.length)) {
      const idOf = (slot) => notificationId(reminder, timeZone, slot);
      if (at <= now + ABOUT_TO_FIRE_MS) inFlight.daily.push(idOf({ time }));
      if (at <= now) inFlight.late.push(idOf({ date, time }));
    }
  }
  return inFlight;
}

/**
 * What should be pending for each active reminder, in at most `limit` notifications.
 * A notification with `at` fires once, at that instant; one without repeats daily at `time`.
 */
export function planNotifications(reminders, clock, limit) {
  const active = reminders.filter(({ status }) => status === 'active');
  const courses = active.map((reminder) => ({
    reminder,
    underWay: isUnderWay(reminder, clock),
    dosesLeft: countDosesLeft(reminder, clock),
    places: 0,
  }));
  allocateSlots(courses, limit);

  return {
    courses: courses.map((course) => planCourse(course, clock)),
    inFlight: idsInFlight(active, clock),
  };
}
