import { screen } from '@testing-library/react-native';
import { club, openApp, tap } from '@testing/app';
import * as Linking from 'expo-linking';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

test('a partner is listed with its benefit, and opens to its instructions', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await club.admin.post('/admin/partners', {
    name: 'City Pool',
    category: 'Fitness',
    benefit: '20% off a monthly pass',
    instructions: 'Show your card at the desk. Book on 0117 496 0000.',
  });
  await openApp('/profile', { member });
  await tap('Partners');

  expect(await screen.findByText('20% off a monthly pass')).toBeOnTheScreen();
  expect(screen.getByText('Fitness')).toBeOnTheScreen();
  await tap(/City Pool/);
  expect(await screen.findByText(/^Show your card at the desk/)).toBeOnTheScreen();
  await tap(/0117 496 0000/, 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:01174960000');
});
