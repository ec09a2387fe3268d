import fc from 'fast-check';
import { DateTime } from 'luxon';

import { addDays, nextDoses, todayOn } from './doses';
import { planNotifications, RENEWAL_REQUEST } from './plan-notifications';

const TIMES = ['00:00', '02:30', '03:00', '08:00', '12:15', '18:00', '22:00', '23:59'];

const clocks = fc.record({
  now: fc.oneof(
    fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }),
    fc.integer({ min: Date.UTC(2027, 2, 26), max: Date.UTC(2027, 2, 29) }),
  ),
  timeZone: fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Pacific/Auckland'),
});

const courses = fc.array(
  fc.record({
    times: fc.subarray(TIMES, { minLength: 1 }),
    startsIn: fc.integer({ min: -5, max: 5 }),
    lasts: fc.option(fc.integer({ min: 0, max: 20 })),
  }),
  { maxLength: 6 },
);

function remindersOf(drawn, clock) {
  return drawn.map(({ times, startsIn, lasts }, index) => {
    const startDate = addDays(todayOn(clock), startsIn);
    const endDate = lasts === null ? null : addDays(startDate, lasts);
    return { id: String(index), status: 'active', times, startDate, endDate };
  });
}

test('a plan fits the limit, and every dose is either scheduled or accounted for', () => {
  fc.assert(
    fc.property(courses, clocks, fc.integer({ min: 0, max: 64 }), (drawn, clock, limit) => {
      const reminders = remindersOf(drawn, clock);
      const plan = planNotifications(reminders, clock, limit).courses;
      const ids = plan.flatMap(({ notifications }) => notifications.map(({ id }) => id));
      expect(ids.length).toBeLessThanOrEqual(limit);
      expect(new Set(ids).size).toBe(ids.length);

      plan.forEach(({ notifications, unscheduledTimes, outlastsCourse }, index) => {
        const reminder = reminders[index];
        const count = notifications.length;
        const due = nextDoses(reminder, clock, Math.max(count + 1, reminder.times.length));
        const told = [...notifications.map(({ time }) => time), ...unscheduledTimes];
        expect(told).toEqual(expect.arrayContaining(due.map(({ time }) => time)));
        if (count === 0) return;

        if (notifications[0].at === undefined) {
          const unbounded = { ...reminder, startDate: '2000-01-01' };
          expect(nextDoses(unbounded, clock, 1)).toEqual(due.slice(0, 1));
          expect(outlastsCourse).toBe(reminder.endDate !== null);
        } else {
          expect(notifications.map(({ at }) => at)).toEqual(
            due.slice(0, count).map(({ at }) => at),
          );
          expect(notifications.at(-1).body.includes(RENEWAL_REQUEST)).toBe(due.length > count);
        }
      });
    }),
    { seed: 7, numRuns: 150 },
  );
});

test("a dose's instant reads as its date and time on the zone's wall clock", () => {
  fc.assert(
    fc.property(clocks, (clock) => {
      const reminder = { times: ['08:00', '23:59'], startDate: '2027-01-01', endDate: null };
      for (const { date, time, at } of nextDoses(reminder, clock, 8)) {
        const wall = DateTime.fromMillis(at, { zone: clock.timeZone }).toISO();
        expect(wall.slice(0, 16)).toBe(`${date}T${time}`);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
