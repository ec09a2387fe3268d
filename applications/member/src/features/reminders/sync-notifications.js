import { planNotifications } from './plan-notifications';
import * as system from './system-notifications';

function coverageOf({ notifications, unscheduledTimes, renewBy, outlastsCourse }, pending, now) {
  const rejected = notifications.filter(({ id, at }) => !pending.has(id) && !(at <= now));
  const times = new Set([...unscheduledTimes, ...rejected.map(({ time }) => time)]);
  return {
    notificationIds: notifications.map(({ id }) => id).filter((id) => pending.has(id)),
    unscheduledTimes: [...times].sort(),
    renewBy,
    outlastsCourse,
  };
}

/**
 * Makes the system's pending notifications match the reminders, then reads them back and
 * reports, by reminder id, what the system really holds.
 *
 * What is already listed is scheduled again: Android goes on listing alarms that a forced stop
 * removed, and only makes an alarm exact when it is set. Repeating ones in flight are left alone,
 * except on a cold start, which is the only sign of a forced stop.
 */
export async function syncNotifications(reminders, clock, { coldStart }) {
  const permission = await system.readPermission();
  const limit = permission === 'granted' ? system.pendingLimit() : 0;
  const { courses, inFlight } = planNotifications(reminders, clock, limit);
  const wanted = new Map(
    courses.flatMap(({ notifications }) => notifications.map((one) => [one.id, one])),
  );

  const listed = await system.listPending();
  const spared = new Set(coldStart ? [] : listed.filter((id) => inFlight.repeating.includes(id)));
  // Cancelling comes first, to free the places that the new ones need.
  const unwanted = listed.filter((id) => !wanted.has(id) && !inFlight.late.includes(id));
  await Promise.all(unwanted.map(system.cancel));
  await Promise.allSettled(
    [...wanted.values()].filter(({ id }) => !spared.has(id)).map(system.schedule),
  );

  const pending = new Set(await system.listPending());
  const coverage = courses.map((course) => [
    course.reminderId,
    coverageOf(course, pending, Date.now()),
  ]);
  return { permission, coverage: Object.fromEntries(coverage) };
}
