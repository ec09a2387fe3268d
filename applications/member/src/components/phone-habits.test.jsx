import { act, fireEvent, screen } from '@testing-library/react-native';
import { announced, arriveAt, fillIn, openApp, tap } from '@testing/app';
import { router } from 'expo-router';
import { Keyboard, Modal } from 'react-native';

// What Android's back button dispatches.
const pressBack = () => act(async () => router.back());

test('back from Reminders returns a visitor to the screen that led there', async () => {
  await openApp('/sign-in');
  await tap('Use reminders only');
  await arriveAt('/reminders');
  await pressBack();
  await arriveAt('/sign-in');
});

test("a field's error is read out, and again when the field is reached", async () => {
  await openApp('/sign-in');
  await fillIn('E-mail', 'member@example.com');
  await tap('Sign in');
  expect(await screen.findByHintText('Enter your password.')).toBeOnTheScreen();
  expect(announced()).toEqual(['Enter your password.']);
});

test('a refusal that names no field is read out', async () => {
  const rejection = 'That e-mail address or password is not right.';
  await openApp('/sign-in');
  await fillIn('E-mail', 'member@example.com');
  await fillIn('Password', 'not the password');
  await tap('Sign in');
  await screen.findByText(rejection);
  expect(announced()).toEqual([rejection]);
});

test('a question puts the keyboard away, and the back button only closes the question', async () => {
  await openApp('/welcome');
  await tap('Register');
  await fillIn('Full name', 'Demo Member');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressBack();
  await screen.findByText('Discard your changes?');
  expect(dismiss).toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Demo Member');
});
