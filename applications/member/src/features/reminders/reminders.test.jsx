import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  arriveAt,
  club,
  currentPath,
  fillIn,
  goOffline,
  leaveApp,
  notifications,
  openApp,
  phone,
  returnToApp,
  tap,
} from '@testing/app';
import { api } from '@shared/api/client';
import { router } from 'expo-router';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import * as storage from './reminder-storage';
import { addReminder, useReminders } from './reminder-store';
import { firingsUntil, reminderForm, setUpPhone } from './testing/phone-scenario';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

beforeEach(() => setUpPhone({ at: '2027-01-06 07:00' }));

/** The system's picker returns an instant in the phone's zone. */
async function pick(label, localTime) {
  await tap(label);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(localTime));
    await tap('Done');
  } else {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => dialog.onValueChange({}, new Date(localTime)));
  }
}

async function addThroughForm() {
  await tap('Add reminder');
  await fillIn('Medication name', 'Metformin');
  await pick('Time 1', '2027-01-06T07:02');
  await tap('Save reminder');
  await arriveAt('/reminders');
}

test('acceptance 7: added offline and signed out, it shows at its time with the app open', async () => {
  Object.assign(notifications, { permission: 'undetermined', inForeground: true });
  await goOffline();
  await openApp('/reminders');
  await addThroughForm();

  await screen.findByText(/Next: today, 7:02\sAM/);
  expect(screen.queryByText('Not scheduled')).toBeNull();
  expect(await firingsUntil('2027-01-07 08:00')).toEqual(['2027-01-06 07:02', '2027-01-07 07:02']);
});

test('acceptance 8: the switch pauses and resumes', async () => {
  await addReminder(reminderForm());
  await openApp('/reminders');
  await tap('Remind me of Amoxicillin', 'switch');
  await screen.findByText('Paused');
  expect(await firingsUntil('2027-01-06 09:00')).toEqual([]);

  await tap('Remind me of Amoxicillin', 'switch');
  await screen.findByText(/Next: tomorrow/);
  expect(await firingsUntil('2027-01-07 09:00')).toEqual(['2027-01-07 08:00']);
});

test('refused permission leaves it saved and marked, until settings allow it', async () => {
  Object.assign(notifications, { permission: 'undetermined', promptResult: 'denied' });
  await openApp('/reminders');
  await addThroughForm();
  await screen.findByText('Not scheduled');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await leaveApp();
  notifications.permission = 'granted';
  await returnToApp();
  await waitFor(() => expect(screen.queryByText('Not scheduled')).not.toBeOnTheScreen());
  expect(await firingsUntil('2027-01-06 09:00')).toEqual(['2027-01-06 07:02']);
});

test('a picked day is stored and shown as that day, at either end of it', async () => {
  await openApp('/reminder/new');
  await fillIn('Medication name', 'Warfarin');
  await pick('Start date', '2027-03-10T00:00');
  await pick('End date', '2027-03-10T23:59');
  await tap('Save reminder');
  await screen.findByText(/Next: Wednesday, Mar 10, 2027/);
  expect(await storage.readReminders()).toMatchObject([
    { startDate: '2027-03-10', endDate: '2027-03-10' },
  ]);
});

test('tapping a notification opens Reminders, from a closed app and from a running one', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await addReminder(reminderForm());
  const [first] = await notifications.runUntil('2027-01-06 08:01');
  notifications.tap(first);
  await openApp('/', { member });
  await arriveAt('/reminders');

  await openApp('/favourites');
  await arriveAt('/favourites');
  const [second] = await notifications.runUntil('2027-01-07 08:01');
  await act(async () => notifications.tap(second));
  await arriveAt('/reminders');
});

test('signed out, a notification that launches the app opens Reminders', async () => {
  await addReminder(reminderForm());
  notifications.tap((await notifications.runUntil('2027-01-06 08:01'))[0]);
  await openApp('/');
  await screen.findByText('Amoxicillin');
  expect(currentPath()).toBe('/reminders');
});

test('a tap over an open form closes it, and leaves one set of tabs', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await addReminder(reminderForm());
  await openApp('/reminders', { member });
  await tap(/^Amoxicillin/);
  await screen.findByText('Edit reminder');
  const [shown] = await notifications.runUntil('2027-01-06 08:01');
  await act(async () => notifications.tap(shown));

  await arriveAt('/reminders');
  expect(router.canDismiss()).toBe(false);
  expect(screen.queryByText('Edit reminder', { includeHiddenElements: true })).toBeNull();
});

test('a weekly medicine is said back, listed by its next dose, and shown on Home', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await addReminder(reminderForm({ startDate: '2027-02-01' }));
  await openApp('/reminders', { member });
  await tap('Add reminder');
  await fillIn('Medication name', 'Methotrexate');
  await fillIn('Dose', '4 tablets');
  expect(screen.getByRole('tab', { name: 'Every day' })).toBeSelected();
  await tap('Chosen days', 'tab');
  await tap('Save reminder');
  await screen.findByText('Choose at least one day.');
  await tap('Monday', 'checkbox');
  expect(screen.getByTestId('schedule-summary')).toHaveTextContent(
    /^Methotrexate, 4 tablets. Once a week, on Mondays at 8:00\sAM, from Jan 6, 2027, with no end/,
  );
  await tap('Save reminder');

  await arriveAt('/reminders');
  const [first, second] = screen.getAllByTestId('reminder');
  expect(first).toHaveTextContent(/Methotrexate.*Next: Monday, Jan 11.*Once a week, on Mondays/);
  expect(second).toHaveTextContent(/Amoxicillin.*Every day at 8:00/);
  await act(async () => router.navigate('/'));
  expect(await screen.findByTestId('next-dose')).toHaveTextContent(
    /Next dose: Monday, Jan 11, 2027, 8:00\sAMMethotrexate, 4 tablets$/,
  );
});

test("correcting the start date clears the end date's error", async () => {
  const error = 'The end date cannot be before the start date.';
  await openApp('/reminder/new');
  await pick('Start date', '2027-03-10T12:00');
  await pick('End date', '2027-03-08T12:00');
  await tap('Save reminder');
  await screen.findByText(error);
  await pick('Start date', '2027-03-01T12:00');
  await waitFor(() => expect(screen.queryByText(error)).not.toBeOnTheScreen());
});

test('a 401 keeps a half-typed reminder on the screen', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await openApp('/reminders', { member });
  await tap('Add reminder');
  await fillIn('Medication name', 'Warfa');
  await club.setFaults({ path: '/me', status: 401 });
  await act(() => api.get('/me').catch(() => {}));

  await waitFor(() => expect(phone.secureStore.size).toBe(0));
  expect(await screen.findByLabelText('Medication name')).toHaveDisplayValue('Warfa');
  await tap('Save reminder');
  await arriveAt('/reminders');
  await screen.findByText('Warfa');
});

test('a 401 leaves reminders ringing and within reach', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await addReminder(reminderForm());
  await club.setFaults({ path: '/me', status: 401 });
  await openApp('/', { member });
  await arriveAt('/sign-in');

  await tap(/reminders/i);
  await screen.findByText('Amoxicillin');
  expect(await firingsUntil('2027-01-06 09:00')).toEqual(['2027-01-06 08:00']);
});

test('a save that the disk refuses is shown, and keeps what was typed', async () => {
  await openApp('/reminder/new');
  await fillIn('Medication name', 'Metformin');
  await waitFor(() => expect(useReminders.getState().storage).toBe('ready'));
  jest.spyOn(storage, 'writeReminders').mockRejectedValueOnce(new Error('Disk full'));
  await tap('Save reminder');
  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Medication name')).toHaveDisplayValue('Metformin');
  expect(notifications.pending()).toEqual([]);
});

test('an unreadable list is erased only after a confirmation', async () => {
  await AsyncStorage.setItem(storage.STORAGE_KEY, 'damaged');
  await openApp('/reminders');
  await tap('Erase and start again');
  expect(await AsyncStorage.getItem(storage.STORAGE_KEY)).toBe('damaged');
  await tap('Erase');
  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Android 14 is shown the way to both settings that can stop reminders', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await addReminder(reminderForm());
    await openApp('/reminders');
    await tap('Open app settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await tap('Allow alarms');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
}
