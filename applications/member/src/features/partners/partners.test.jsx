import { screen } from '@testing-library/react-native';
import { club, openApp, tap } from '@testing/app';

test('a partner is listed with its benefit, and opens to its instructions', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await club.admin.post('/admin/partners', {
    name: 'City Pool',
    category: 'Fitness',
    benefit: '20% off a monthly pass',
    instructions: 'Show your card at the desk.',
  });
  await openApp('/profile', { member });
  await tap('Partners');

  expect(await screen.findByText('20% off a monthly pass')).toBeOnTheScreen();
  expect(screen.getByText('Fitness')).toBeOnTheScreen();
  await tap(/City Pool/);
  expect(await screen.findByText('Show your card at the desk.')).toBeOnTheScreen();
});
