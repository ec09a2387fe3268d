import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { DateTime } from 'luxon';

import { addDays } from './doses';
import { RENEWAL_REQUEST } from './plan-notifications';
import { STORAGE_KEY } from './reminder-storage';
import { addReminder, editReminder, useReminders } from './reminder-store';
import { phone } from './testing/fake-phone';
import { firingsUntil, launchApp, reminderForm, setUpPhone } from './testing/phone-scenario';

const [MONDAY, THURSDAY] = [1, 4];
const TIMES = ['00:00', '02:30', '08:00', '10:00', '12:15', '18:00', '22:00', '23:30'];
const WATCHED_DAYS = 22;
const stored = () => useReminders.getState().reminders;

// 6 January 2027 is a Wednesday.
beforeEach(() => setUpPhone({ at: '2027-01-06 07:00', timeZone: 'Europe/Berlin' }));

test('a weekly medicine rings on its days alone, and its notification names them', async () => {
  await addReminder(reminderForm({ dose: '4 tablets', days: [THURSDAY, MONDAY] }));
  expect(phone.pending().map(({ trigger }) => trigger.type)).toEqual(['weekly', 'weekly']);
  expect(await phone.runUntil('2027-01-17 23:00')).toMatchObject([
    { when: '2027-01-07 08:00', body: '4 tablets\nOnly on Mondays and Thursdays.' },
    { when: '2027-01-11 08:00' },
    { when: '2027-01-14 08:00' },
  ]);
});

test('changing a daily reminder to one day silences the other six', async () => {
  await addReminder(reminderForm());
  await editReminder(stored()[0], reminderForm({ days: [MONDAY] }));
  expect(await firingsUntil('2027-01-17 23:00')).toEqual(['2027-01-11 08:00']);
});

test('a course that holds none of its chosen days is refused', async () => {
  const form = reminderForm({ days: [MONDAY], endDate: '2027-01-10' });
  await expect(addReminder(form)).rejects.toThrow('None of the chosen days');
});

test('a reminder stored before there were days is daily, and is stored in the new format', async () => {
  const old = { ...reminderForm(), id: 'a', status: 'active', notificationIds: [] };
  const reminders = [{ ...old, updatedAt: '2027-01-01T00:00:00.000Z' }];
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, reminders }));
  await launchApp();
  expect(await firingsUntil('2027-01-07 09:00')).toEqual(['2027-01-06 08:00', '2027-01-07 08:00']);
  // An older app must refuse this, or it would ring a weekly medicine daily.
  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)).version).toBe(2);
});

// Each begins some days before that zone's clocks go forward or back.
const seasons = fc.constantFrom(
  ['Europe/Berlin', '2027-03-20'],
  ['Europe/Berlin', '2027-10-23'],
  ['America/New_York', '2027-03-06'],
  ['America/Santiago', '2027-08-28'],
  ['Pacific/Auckland', '2027-03-27'],
);

const courses = fc.array(
  fc.record({
    times: fc.subarray(TIMES, { minLength: 1 }),
    days: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
    startsIn: fc.integer({ min: -9, max: 9 }),
    lasts: fc.option(fc.integer({ min: 6, max: 30 }), { freq: 2 }),
  }),
  { minLength: 1, maxLength: 10, size: 'max' },
);

/** The days of the doses that are due after 07:00 today, one entry for each, worked out apart. */
function dueDates({ times, days, startDate }, today) {
  return Array.from({ length: WATCHED_DAYS }, (_, day) => addDays(today, day))
    .filter(
      (date) => date >= startDate && (days?.includes(DateTime.fromISO(date).weekday % 7) ?? true),
    )
    .flatMap((date) => times.filter((time) => date > today || time > '07:00').map(() => date));
}

test('over a change of the clocks and at the limit, each dose rings once or the member is told', async () => {
  let mostPending = 0;
  const check = async ([timeZone, first], later, drawn) => {
    const today = addDays(first, later);
    await AsyncStorage.clear();
    setUpPhone({ at: `${today} 07:00`, timeZone });
    const reminders = drawn.map(({ times, days, startsIn, lasts }, index) => {
      const startDate = addDays(today, startsIn);
      const endDate = lasts && addDays(startDate, lasts);
      const form = reminderForm({ medicationName: `M${index}`, times, days, startDate, endDate });
      const updatedAt = '2027-01-01T00:00:00.000Z';
      return { ...form, id: `${index}`, status: 'active', notificationIds: [], updatedAt };
    });
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 2, reminders }));
    await launchApp();
    mostPending = Math.max(mostPending, phone.pending().length);
    const shown = await phone.runUntil(`${addDays(today, WATCHED_DAYS - 1)} 23:59`);

    for (const reminder of reminders) {
      const told = useReminders.getState().coverage[reminder.id];
      const own = shown.filter(({ title }) => title === reminder.medicationName);
      const rang = own.map(({ when }) => when.slice(0, 10));
      const lastDay = told?.outlastsCourse ? null : reminder.endDate;
      const due = dueDates(reminder, today).filter((date) => !lastDay || date <= lastDay);

      if (told?.renewBy) {
        expect(rang).toEqual(due.slice(0, rang.length));
        if (rang.length < due.length) expect(own.at(-1).body).toContain(RENEWAL_REQUEST);
      } else if (told?.unscheduledTimes.length > 0)
        expect(due).toEqual(expect.arrayContaining(rang));
      else expect(rang).toEqual(due);
    }
  };
  const property = fc.asyncProperty(seasons, fc.integer({ min: 0, max: 8 }), courses, check);
  await fc.assert(property, { seed: 18, numRuns: 40 });
  expect(mostPending).toBeGreaterThanOrEqual(64);
});
