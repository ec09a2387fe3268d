import { addReminder } from '@features/reminders/reminder-store';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  arriveAt,
  club,
  currentPath,
  fillIn,
  goOffline,
  goOnline,
  notifications,
  openApp,
  tap,
} from '@testing/app';
import { router } from 'expo-router';
import { sharedFiles } from '@testing/fake-sharing';

let unit;
let member;

beforeEach(async () => {
  unit = await club.addUnit();
  member = await club.addMember({ unit });
});

async function openFromProfile(row) {
  await openApp('/profile', { member });
  await tap(row);
}

test('a new name is saved without the password, and shows in Profile', async () => {
  await openFromProfile('Personal details');
  await fillIn('Full name', 'Renamed Member');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await member.patch('/me', { birthDate: '1951-04-11' });
  await tap('Save');

  await arriveAt('/profile');
  expect(await screen.findByText('Renamed Member')).toBeOnTheScreen();
  expect(await member.get('/me')).toMatchObject({
    name: 'Renamed Member',
    birthDate: '1951-04-11',
  });
});

test('a new e-mail needs the right password', async () => {
  await openFromProfile('Personal details');
  await fillIn('E-mail', 'moved@example.com');
  await tap('Save');
  await screen.findByText('Enter your password to change your e-mail or tax ID.');
  await fillIn('Password', 'wrong horse');
  await tap('Save');
  await screen.findByText('That password is not right.');
  await fillIn('Password', member.password);
  await tap('Save');

  await arriveAt('/profile');
  expect((await member.get('/me')).email).toBe('moved@example.com');
  expect(await screen.findByText('moved@example.com')).toBeOnTheScreen();
});

test('offline, an edit is refused, kept on the screen and not queued', async () => {
  await openFromProfile('Personal details');
  await fillIn('Full name', 'Renamed Member');
  await goOffline();
  await tap('Save');
  expect(await screen.findByText(/You're offline\. Check/)).toBeOnTheScreen();

  await goOnline();
  await waitFor(() => expect(screen.queryByText("You're offline")).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Renamed Member');
  expect((await member.get('/me')).name).toBe(member.name);
});

test('changing the password keeps this phone signed in, and signs the others out', async () => {
  await openFromProfile('Change password');
  await fillIn('Current password', member.password);
  await fillIn('New password', 'a new password');
  // Calls with the old token are rejected while the new one is still on its way.
  await club.setFaults({ path: '/me/password', delayMs: 1000 });
  await tap('Save');
  await waitFor(async () => expect((await member.call('GET', '/me')).status).toBe(401));
  await goOffline();
  await goOnline();

  await screen.findByText('Your password is changed.');
  await openApp('/partners');
  await screen.findByText('No partners yet');
  expect(currentPath()).toBe('/partners');
});

test.each([
  ['keeps', false, 1],
  ['erases', true, 0],
])('signing out %s the reminders, as the member chooses', async (_, erase, pending) => {
  await openApp('/profile', { member });
  const reminder = { medicationName: 'Metformin', dose: '', times: ['08:00'], notes: '' };
  await act(() => addReminder({ ...reminder, startDate: '2020-01-01', endDate: null }));
  await tap('Sign out');
  if (erase) await tap('Also erase the 1 reminder on this phone', 'checkbox');
  await tap('Yes, sign out');

  await arriveAt('/welcome');
  await screen.findByRole('button', { name: erase ? 'Use reminders only' : 'My reminders' });
  expect(notifications.pending()).toHaveLength(pending);
  await waitFor(async () => expect((await member.call('GET', '/me')).status).toBe(401));
});

test('deleting the account first shows what is lost, and needs the password', async () => {
  await (await club.addTill(unit)).sell(member, '500.00');
  await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await openFromProfile('Delete account');

  for (const loss of ['$10.00', '500', '$5.00']) {
    expect(await screen.findByText(loss)).toBeOnTheScreen();
  }
  await fillIn('Password', 'wrong horse');
  await tap('Delete my account');
  await screen.findByText('That password is not right.');
  await fillIn('Password', member.password);
  await tap('Delete my account');

  await arriveAt('/welcome');
  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect((await member.call('GET', '/me')).status).toBe(401);
});

test('after Back during a slow save, a failure is shown and a success closes nothing', async () => {
  for (const [fault, outcome] of [
    [{ status: 500 }, 'That may not have been saved'],
    [{}, 'Your details are saved.'],
  ]) {
    await club.setFaults({ method: 'PATCH', delayMs: 1500, ...fault });
    await openFromProfile('Personal details');
    await fillIn('Full name', 'Renamed Member');
    await tap('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await act(async () => router.back());
    await tap('Terms');
    await screen.findByText(outcome);
    expect(currentPath()).toBe('/terms');
  }
});

describe('when the reply is lost', () => {
  async function changePassword() {
    await openFromProfile('Change password');
    await fillIn('Current password', member.password);
    await fillIn('New password', 'a new password');
    await tap('Save');
  }

  test('a new password is confirmed by signing in with it', async () => {
    await club.setFaults({ path: '/me/password', dropReply: true });
    await changePassword();
    await screen.findByText('Your password is changed.');
    await arriveAt('/profile');
  });

  test('and that fails too, Sign in says which password to use', async () => {
    await club.setFaults(
      { path: '/me/password', dropReply: true },
      { path: '/auth/sign-in', status: 500 },
    );
    await changePassword();
    await screen.findByText('Sign in with your new password');
  });

  test('a deletion is still reported as done', async () => {
    await club.setFaults({ method: 'DELETE', dropReply: true });
    await openFromProfile('Delete account');
    await fillIn('Password', member.password);
    await tap('Delete my account');
    await screen.findByText('Your account is deleted.');
    await arriveAt('/welcome');
  });
});

test('help and privacy: the notice, the contacts, and an export that signing out erases', async () => {
  await club.admin.patch('/admin/privacy', { text: 'We keep little.' });
  await club.admin.patch('/admin/settings', { contactEmail: 'help@example.com' });
  await openFromProfile('Privacy notice');
  await screen.findByText('We keep little.');
  await tap('Contact us');
  await screen.findByRole('link', { name: /help@example.com/ });

  await openFromProfile('Download my data');
  await waitFor(() => expect(sharedFiles.sent).toEqual([expect.stringContaining(member.email)]));
  await tap('Sign out');
  await tap('Yes, sign out');
  await waitFor(() => expect(sharedFiles.onDisk.size).toBe(0));
});
