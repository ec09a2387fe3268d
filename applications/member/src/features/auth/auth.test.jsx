import { Buffer } from 'node:buffer';
import { fireEvent, screen } from '@testing-library/react-native';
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

  await tap('Sign in instead');
  await arriveAt('/sign-in');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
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

test('a registration whose reply is lost still ends signed in, with the terms that were seen', async () => {
  await openApp('/register');
  await fillInRegistration();
  await tap('Read the terms');
  await screen.findByText('Version 1');
  await tap('Back');
  await club.admin.put('/admin/terms', { text: 'Newer terms' });
  await club.setFaults({ path: '/auth/register', dropReply: true });
  await tap('Join the club');

  await arriveAt('/choose-unit');
  const credentials = { email: 'new@example.com', password: 'correct horse' };
  const { token } = await club.anyone.post('/auth/sign-in', credentials);
  expect(JSON.stringify(await club.as(token).get('/me/export'))).toContain('"termsVersion":1');
});

test("the form follows the locale's date and the club's tax ID", async () => {
  await club.admin.patch('/admin/settings', { taxIdLabel: 'CPF', taxIdRequired: false });
  await openApp('/register');
  expect(await screen.findByLabelText('CPF')).toHaveProp(
    'accessibilityHint',
    expect.stringMatching(/^Optional/),
  );
  const [first, second, third] = screen.getAllByLabelText(/of birth$/);
  fireEvent.changeText(first, '٣');
  fireEvent.changeText(second, '4');
  fireEvent.changeText(third, '56');
  expect(screen.getByText(/all four digits/)).toBeOnTheScreen();
  fireEvent.changeText(third, '١٩٥٦');
  expect(screen.getByText('March 4, 1956')).toBeOnTheScreen();

  await fillIn('Full name', 'New Member');
  await fillIn('E-mail', 'info@bücher.example');
  await fillIn('Password', 'correct horse');
  await tap("I accept the club's terms", 'checkbox');
  await tap('Join the club');
  await arriveAt('/choose-unit');
  await tap('Profile');
  expect(await screen.findByText('info@bücher.example')).toBeOnTheScreen();
});

test('registering as an imported member leads to the claim, with a code already in hand', async () => {
  const file = 'memberNumber,name,email,cashback\nOLD1234,Old Member,old@example.com,7.50\n';
  await club.admin.post('/admin/imports/members', Buffer.from(file));
  const [{ id }] = (await club.admin.get('/admin/members?q=OLD1234')).items;
  const { code } = await club.admin.post(`/admin/members/${id}/reset-codes`);
  await club.setFaults({ path: '/auth/password-reset-codes', status: 429 });
  await openApp('/register');
  await fillInRegistration({ email: 'old@example.com' });
  await tap('Join the club');
  await tap('I already have a card');
  await tap('I have a code');

  await fillIn('Code', code);
  await fillIn('New password', 'a first password');
  await tap('Save and sign in');
  await screen.findByText('Accept the terms to use your card here.');
  await tap("I accept the club's terms", 'checkbox');
  await tap('Save and sign in');
  await arriveAt('/choose-unit');

  // The file gave no birth date or tax ID, and none is needed to edit the rest.
  await openApp('/profile/details');
  await fillIn('Full name', 'Older Member');
  await tap('Save');
  await screen.findByText('Your details are saved.');
});
