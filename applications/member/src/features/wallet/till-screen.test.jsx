import { leaveApp, openApp, returnToApp, tap, announced } from '@testing/app';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aShopper } from './testing/shopper';

const USUAL = 0.3;
const mockDisplay = { system: USUAL, override: null, awakeFor: new Set(), fails: false };

// iOS has one brightness, the phone's. Android lets a window override it.
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.override ?? mockDisplay.system,
  async setBrightnessAsync(level) {
    if (mockDisplay.fails) throw new Error('No current activity');
    mockDisplay[process.env.EXPO_OS === 'ios' ? 'system' : 'override'] = level;
  },
  restoreSystemBrightnessAsync: async () => (mockDisplay.override = null),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockDisplay.awakeFor.add(tag),
  deactivateKeepAwake: async (tag) => mockDisplay.awakeFor.delete(tag),
}));

const BRIGHT = Platform.select({ ios: { system: 1 }, android: { system: USUAL, override: 1 } });

const expectReadyToScan = () =>
  waitFor(() => {
    expect(mockDisplay).toMatchObject(BRIGHT);
    expect(mockDisplay.awakeFor.size).toBe(1);
  });

const expectAsBefore = () =>
  waitFor(() =>
    expect(mockDisplay).toMatchObject({ system: USUAL, override: null, awakeFor: new Set() }),
  );

const spelled = (code) => [...code].join(' ');

beforeEach(() => (mockDisplay.fails = false));

test('the card is bright and awake only while it is in front', async () => {
  const { member } = await aShopper();
  await openApp('/', { member });

  await tap('My card');
  await screen.findByRole('img', { name: `Member number: ${spelled(member.memberNumber)}` });
  await expectReadyToScan();

  await leaveApp();
  await expectAsBefore();
  await returnToApp();
  await expectReadyToScan();
  await tap('Back');
  await expectAsBefore();
});

test('a voucher keeps the screen awake until the till takes it, which is announced', async () => {
  const { member, till } = await aShopper({ spent: '120.00' });
  const { id, code } = await member.post('/me/vouchers', { cashbackAmount: '3.60' });
  await openApp(`/voucher/${id}`, { member });
  await screen.findByRole('img', { name: `Voucher code: ${spelled(code)}` });
  await expectReadyToScan();

  await till.sell(member, '3.60', { voucherCodes: [code] });

  await screen.findByRole('heading', { name: 'Used' });
  await expectAsBefore();
  expect(announced()).toContain('Voucher used');
});

test('a phone that refuses to brighten still shows the card and stays awake', async () => {
  mockDisplay.fails = true;
  const { member } = await aShopper();

  await openApp('/card', { member });

  expect(await screen.findByRole('img', { name: /^Member number/ })).toBeOnTheScreen();
  await waitFor(() => expect(mockDisplay.awakeFor.size).toBe(1));
});
