import AsyncStorage from '@react-native-async-storage/async-storage';

import { RENEWAL_REQUEST } from './plan-notifications';
import { readReminders, STORAGE_KEY, writeReminders } from './reminder-storage';
import {
  addReminder,
  deleteReminder,
  editReminder,
  eraseReminders,
  refreshReminders,
  switchReminder,
  useReminders,
} from './reminder-store';
import { phone } from './testing/fake-phone';
import { firingsUntil, launchApp, reminderForm, setUpPhone } from './testing/phone-scenario';

const state = () => useReminders.getState();
const reminderWith = (id) => state().reminders.find((one) => one.id === id);
const coverage = (id) => state().coverage[id];

async function add(fields) {
  await addReminder(reminderForm(fields));
  return state().reminders.at(-1).id;
}

const start = (options) =>
  setUpPhone({ at: '2027-01-06 07:00', timeZone: 'Europe/Berlin', ...options });
beforeEach(() => start());

test('acceptance 7: a reminder two minutes ahead fires then, and again the next day', async () => {
  await add({ times: ['07:02'], notes: 'With food' });

  expect(await phone.runUntil('2027-01-07 23:59')).toMatchObject([
    { when: '2027-01-06 07:02', title: 'Amoxicillin', body: '1 capsule\nWith food' },
    { when: '2027-01-07 07:02' },
  ]);
  const [saved] = await readReminders();
  expect(phone.pending()).toMatchObject([
    { identifier: saved.notificationIds[0], trigger: { type: 'daily' } },
  ]);
});

test('acceptance 8: a paused reminder is silent, and resuming schedules it again', async () => {
  const id = await add();
  await switchReminder(id, false);
  expect(await firingsUntil('2027-01-07 07:00')).toEqual([]);

  await switchReminder(id, true);
  expect(await firingsUntil('2027-01-07 09:00')).toEqual(['2027-01-07 08:00']);
});

test('a later start is silent until its day, then fires without the app being opened', async () => {
  await add({ startDate: '2027-01-10' });
  expect(await firingsUntil('2027-01-11 09:00')).toEqual(['2027-01-10 08:00', '2027-01-11 08:00']);
});

test('the last of a dated run asks to open the app, and opening makes it daily', async () => {
  const id = await add({ startDate: '2027-01-10' });
  expect(coverage(id).renewBy).toBe('2027-02-08');

  const shown = await phone.runUntil('2027-02-08 09:00');
  const confirming = shown.filter(({ body }) => body.includes(RENEWAL_REQUEST));
  expect(confirming).toEqual([shown.at(-1)]);

  await launchApp();
  expect(coverage(id).renewBy).toBeNull();
  expect(await firingsUntil('2027-05-19 09:00')).toHaveLength(100);
});

test('a seven-day course is silent on day eight, and the next open pauses it', async () => {
  const id = await add({ times: ['08:00', '20:00'], endDate: '2027-01-12' });
  const firings = await firingsUntil('2027-01-13 23:00');
  expect(firings).toHaveLength(14);
  expect(firings.at(-1)).toBe('2027-01-12 20:00');

  await launchApp();
  expect(await readReminders()).toMatchObject([{ status: 'paused', notificationIds: [] }]);

  await editReminder(reminderWith(id), reminderForm({ endDate: '2027-01-14' }));
  expect(await firingsUntil('2027-01-20 00:00')).toEqual(['2027-01-14 08:00']);
});

test('a course too long to date repeats daily, and stops on time once its rest fits', async () => {
  const id = await add({ times: ['08:00', '20:00'], endDate: '2027-12-31' });
  expect(coverage(id).outlastsCourse).toBe(true);
  expect(phone.pending()[0].content.body).toContain('Last day: 31 December 2027.');

  await phone.runUntil('2027-12-20 12:00');
  await launchApp();
  expect(coverage(id).outlastsCourse).toBe(false);
  expect((await firingsUntil('2028-01-05 00:00')).at(-1)).toBe('2027-12-31 20:00');
});

test('three times, edited to two, then deleted, leave nothing; an orphan goes on open', async () => {
  const id = await add({ times: ['08:00', '14:00', '20:00'] });
  await editReminder(reminderWith(id), reminderForm({ times: ['21:00', '09:00'] }));
  expect(await firingsUntil('2027-01-06 23:00')).toEqual(['2027-01-06 09:00', '2027-01-06 21:00']);

  await deleteReminder(id);
  expect(phone.pending()).toEqual([]);

  phone.schedule({ identifier: 'orphan', trigger: { type: 'daily', hour: 9, minute: 0 } });
  await launchApp();
  expect(phone.pending()).toEqual([]);
});

describe.each([
  ['daily', null],
  ['dated', '2027-11-01'],
])('%s notifications in Berlin', (kind, autumnEnd) => {
  test('fire once each on 28 March 2027, and 08:00 stays 08:00', async () => {
    start({ at: '2027-03-27 12:00' });
    await add({ times: ['02:30', '08:00'], endDate: kind === 'dated' ? '2027-03-30' : null });
    expect(await firingsUntil('2027-03-28 23:59')).toEqual([
      expect.stringMatching(/^2027-03-28 03:[03]0$/),
      '2027-03-28 08:00',
    ]);
  });

  test('fire once in the hour that repeats, even if the app opens in between', async () => {
    start({ at: '2027-10-30 12:00' });
    await add({ times: ['02:30'], endDate: autumnEnd });
    expect(await firingsUntil('2027-10-31 01:59')).toEqual([]);
    await phone.runUntil(Date.parse('2027-10-31T01:10Z'));
    await launchApp();
    await phone.runUntil('2027-10-31 23:59');
    expect(phone.shown).toHaveLength(1);
  });

  test('follow the wall clock after a journey, from the next open', async () => {
    start({ at: '2027-10-20 12:00' });
    await add({ endDate: autumnEnd });
    phone.travelTo('America/Sao_Paulo');
    await refreshReminders();
    expect(await firingsUntil('2027-10-21 23:00')).toEqual([
      '2027-10-20 08:00',
      '2027-10-21 08:00',
    ]);
  });
});

test('the first reminder brings up the permission prompt', async () => {
  start({ permission: 'undetermined' });
  await add();
  expect(await firingsUntil('2027-01-06 09:00')).toEqual(['2027-01-06 08:00']);
});

test('without permission it is saved and marked, and scheduled once that is granted', async () => {
  start({ permission: 'undetermined', promptResult: 'denied' });
  const id = await add();
  expect(state().permission).toBe('denied');
  expect(coverage(id).unscheduledTimes).toEqual(['08:00']);

  phone.permission = 'granted';
  await refreshReminders();
  expect(coverage(id).unscheduledTimes).toEqual([]);
  expect(await firingsUntil('2027-01-06 09:00')).toEqual(['2027-01-06 08:00']);
});

test('a save that was stored but never scheduled is finished on the next open', async () => {
  await add();
  await writeReminders([{ ...state().reminders[0], times: ['10:00'] }]);
  await launchApp();
  expect(await firingsUntil('2027-01-06 23:00')).toEqual(['2027-01-06 10:00']);
});

test('a notification that the system refuses is marked', async () => {
  jest.spyOn(phone, 'schedule').mockImplementationOnce(() => {
    throw new Error('Failed to schedule notification');
  });
  const id = await add({ times: ['08:00', '20:00'] });
  expect(coverage(id).unscheduledTimes).toEqual(['08:00']);
});

test('saves and returns to the app at the same moment lose nothing', async () => {
  await Promise.all([add(), refreshReminders(), add({ times: ['09:00'] }), refreshReminders()]);
  expect(await readReminders()).toHaveLength(2);
  expect(phone.pending()).toHaveLength(2);
});

test.each([
  ['damaged', '{"version":1,"remind'],
  ['newer', '{"version":3,"reminders":[]}'],
])('%s data is never overwritten, and keeps firing until it is erased', async (_, stored) => {
  await add();
  await AsyncStorage.setItem(STORAGE_KEY, stored);
  await launchApp();

  expect(state().storage).toBe('unreadable');
  await expect(add()).rejects.toThrow();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(stored);
  expect(await firingsUntil('2027-01-06 09:00')).toHaveLength(1);

  await eraseReminders();
  expect(state()).toMatchObject({ storage: 'ready', reminders: [] });
  expect([...phone.pending(), ...phone.shown]).toEqual([]);
});

test('a form that was opened before another edit cannot bring the old dose back', async () => {
  const id = await add({ dose: '5 mg' });
  const opened = reminderWith(id);
  await editReminder(opened, reminderForm({ dose: '2.5 mg' }));
  await expect(editReminder(opened, reminderForm({ dose: '5 mg' }))).rejects.toThrow('was changed');
  expect(await phone.runUntil('2027-01-06 09:00')).toMatchObject([
    { body: '2.5 mg', interruptionLevel: 'timeSensitive' },
  ]);
});
