import { screen } from '@testing-library/react-native';
import { arriveAt, club, currentPath, fillIn, openApp, tap } from '@testing/app';

async function fillInRegistration({ email = 'new@example.com' } = {}) {
  await fillIn('Full name', 'New Member');
  await fillIn('E-mail', email);
  await fillIn('Password', 'correct horse');
  await fillIn('Day of birth', '1');
  await fillIn('Month of birth', '3');
  await fillIn('Year of birth', '1948');
  await fillIn('Tax ID', '123.456.789-00');
  await tap("I accept the club's terms", 'checkbox');
}

test('acceptance 1: a new member registers, picks a unit and sees 0 points and 0.00', async () => {
  await club.addUnit({ name: 'Harbour' });
  await openApp();
  await tap('Register');
  await fillInRegistration();
  await tap('Join the club');

  await arriveAt('/choose-unit');
  await tap(/^Harbour/);
  await arriveAt('/');
  expect(await screen.findByTestId('cashback-balance')).toHaveTextContent('$0.00');
  expect(screen.getByTestId('points-balance')).toHaveTextContent('0');

  const credentials = { email: 'new@example.com', password: 'correct horse' };
  const { member } = await club.anyone.post('/auth/sign-in', credentials);
  expect(member).toMatchObject({ birthDate: '1948-03-01', homeUnit: { name: 'Harbour' } });
});

test('an empty registration names each missing field', async () => {
  await openApp('/register');
  await tap('Join the club');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  for (const message of [
    'Enter your e-mail address.',
    'Use at least 8 characters.',
    'Enter a real date.',
    'Enter your tax ID.',
    'Accept the terms to join.',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('a taken e-mail is shown by its field, and what was typed stays', async () => {
  const { email } = await club.addMember();
  await openApp('/register');
  await fillInRegistration({ email });
  await tap('Join the club');

  expect(await screen.findByText('That e-mail address already has an account.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('New Member');
});

test('reading the terms keeps the form, and leaving it asks first', async () => {
  await openApp();
  await tap('Register');
  await fillIn('Full name', 'New Member');
  await tap('Read the terms');
  expect(await screen.findByText(/Joining is free/)).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('New Member');

  await tap('Back');
  await tap('Keep editing');
  expect(currentPath()).toBe('/register');
  await tap('Back');
  await tap('Discard');
  await arriveAt('/welcome');
});

test('a wrong password is refused in words, and the right one leads to Home', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await openApp();
  await tap('Sign in');
  await fillIn('E-mail', ` ${member.email.toUpperCase()} `);
  await fillIn('Password', 'wrong horse');
  await tap('Sign in');
  expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
  expect(screen.queryByText('Please sign in again')).toBeNull();

  await fillIn('Password', member.password);
  await tap('Sign in');
  await arriveAt('/');
});

test('without mail, a code from the pharmacy resets a forgotten password', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await openApp('/sign-in');
  await fillIn('E-mail', member.email);
  await tap('Forgot your password?');
  await tap('Continue');
  expect(await screen.findByText('Ask at any unit for a code')).toBeOnTheScreen();

  await fillIn('Code', '00000000');
  await fillIn('New password', 'a new password');
  await tap('Save and sign in');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();

  const { code } = await club.admin.post(`/admin/members/${member.id}/reset-codes`);
  await fillIn('Code', code);
  await tap('Save and sign in');
  await arriveAt('/');
  expect((await member.call('GET', '/me')).status).toBe(401);
});
