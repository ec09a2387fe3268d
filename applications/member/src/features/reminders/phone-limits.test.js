import { Platform } from 'react-native';

import { addReminder, deleteReminder, refreshReminders, useReminders } from './reminder-store';
import { phone } from './testing/fake-phone';
import { firingsUntil, launchApp, reminderForm, setUpPhone } from './testing/phone-scenario';

const EIGHT_TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00', '22:00'];

function unscheduledTimes() {
  const { reminders, coverage } = useReminders.getState();
  return reminders.map(({ id }) => coverage[id].unscheduledTimes);
}

beforeEach(() => setUpPhone({ at: '2027-01-06 07:00' }));

if (Platform.OS === 'ios') {
  test('nine medicines with eight times each: 64 are pending and the rest are marked', async () => {
    for (let n = 1; n <= 9; n += 1) {
      await addReminder(reminderForm({ medicationName: `Medicine ${n}`, times: EIGHT_TIMES }));
    }
    expect(phone.pending()).toHaveLength(64);
    expect(unscheduledTimes()).toEqual([...Array(8).fill([]), EIGHT_TIMES]);

    await deleteReminder(useReminders.getState().reminders[0].id);
    expect(unscheduledTimes()).toEqual(Array(8).fill([]));
    expect(await firingsUntil('2027-01-06 23:00')).toHaveLength(64);
  });
} else {
  test('in Expo Go, which rejects the channel, the prompt shows and the reminder rings', async () => {
    Object.assign(phone, { inExpoGo: true, permission: 'undetermined' });
    await addReminder(reminderForm());
    expect(await firingsUntil('2027-01-06 09:00')).toEqual(['2027-01-06 08:00']);
  });

  test('a channel that the member switched off counts as no permission', async () => {
    await addReminder(reminderForm());
    phone.muteChannels();
    await refreshReminders();
    expect(useReminders.getState().permission).toBe('denied');
    expect(unscheduledTimes()).toEqual([['08:00']]);
  });

  test('alarms removed by a forced stop are set again on the next open', async () => {
    await addReminder(reminderForm());
    await phone.runUntil('2027-01-06 08:10');
    phone.forceStop();
    await launchApp();
    expect(await firingsUntil('2027-01-07 09:00')).toEqual(['2027-01-07 08:00']);
  });

  test.each([
    ['daily', null],
    ['dated', '2027-01-08'],
  ])('returning to the app does not swallow a late %s alarm', async (_, endDate) => {
    phone.alarmDelayMs = 40 * 60_000;
    await addReminder(reminderForm({ endDate }));
    await phone.runUntil('2027-01-06 08:15');
    await refreshReminders();
    expect(await firingsUntil('2027-01-06 23:00')).toEqual(['2027-01-06 08:40']);
  });
}
