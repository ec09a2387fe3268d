import { http } from '@shared/api/client';
import { act, screen } from '@testing-library/react-native';
import { arriveAt, club, goOffline, leaveApp, openApp, returnToApp, tap } from '@testing/app';
import { router } from 'expo-router';

const requireVersion = (minAppVersion) => club.admin.patch('/admin/settings', { minAppVersion });

test('below the minimum version the card and reminders stay open, until it is lowered', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await requireVersion('1.0.10');
  await openApp('/history', { member });
  await screen.findByText('Please update');
  expect((await http.get('/club')).config.headers['X-App-Version']).toBe('1.0.0');
  await tap('My card');
  await screen.findByLabelText(/^Member number/);
  await tap('Back');
  await tap('Reminders');
  await screen.findByText('No reminders yet');
  await act(async () => router.navigate('/'));
  await arriveAt('/update');

  await requireVersion('1.0.0');
  await leaveApp();
  await returnToApp();
  await screen.findByTestId('cashback-balance');
});

test('a visitor is asked to update too, offline as well', async () => {
  await requireVersion('2.0.0');
  await openApp('/register');
  await screen.findByText('Please update');
  await goOffline();
  await openApp('/');
  await screen.findByText('Please update');
  expect(screen.queryByText('My card')).toBeNull();
});
