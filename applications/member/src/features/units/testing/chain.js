import { club } from '@testing/app';
import { screen, waitFor, within } from '@testing-library/react-native';

/** From the fake position, in Bristol, Wharf is nearest and Abbey is next. */
export async function addChain() {
  return {
    abbey: await club.addUnit({ name: 'Abbey', city: 'Bath', lat: 51.38, lng: -2.36 }),
    barrow: await club.addUnit({ name: 'Barrow', city: 'Barrow', lat: null, lng: null }),
    wharf: await club.addUnit({
      name: 'Wharf',
      lat: 51.4485,
      lng: -2.5985,
      phone: '0117 496 0000',
    }),
  };
}

export const ALPHABETICAL = ['Abbey', 'Barrow', 'Wharf'];
export const NEAREST_FIRST = ['Wharf', 'Abbey', 'Barrow'];

export const listedNames = () =>
  screen
    .getAllByTestId('unit-card')
    .map((card) => ALPHABETICAL.find((name) => within(card).queryByText(name)));

export const expectListed = (names) => waitFor(() => expect(listedNames()).toEqual(names));
