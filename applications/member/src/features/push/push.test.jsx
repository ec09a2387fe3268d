import { addCampaign } from '@features/campaigns/testing/campaigns';
import { displayToast } from '@shared/utils/toast';
import { act, screen, waitFor } from '@testing-library/react-native';
import { arriveAt, club, leaveApp, openApp, returnToApp, tap } from '@testing/app';
import { inboxPush } from './inbox-push';

let member;

beforeEach(async () => {
  member = await club.addMember({ unit: await club.addUnit() });
});

const optIn = () => member.patch('/me', { campaignPushOptIn: true });
const inbox = async () => (await member.get('/me/messages')).items;

async function send(title) {
  const campaign = await addCampaign({ title });
  await club.admin.post(`/admin/campaigns/${campaign.id}/send`);
  return campaign;
}

test('messages are off until the member opts in, and the server records the choice', async () => {
  await openApp('/profile', { member });
  expect(await screen.findByRole('switch', { name: 'Campaign messages' })).not.toBeChecked();
  expect(await inboxPush.inject({ id: 'x', campaignId: 'x', title: 'Sale', body: '' })).toBe(false);

  await tap('Campaign messages', 'switch');
  await waitFor(async () => expect((await member.get('/me')).campaignPushOptIn).toBe(true));
});

test('a message sent while the app was away shows on return, and opens its campaign', async () => {
  await optIn();
  await openApp('/partners', { member });
  await screen.findByText('No partners yet');
  await leaveApp();
  const campaign = await send('Winter care');
  await returnToApp();

  await tap(/Winter care/);
  await arriveAt(`/campaigns/${campaign.id}`);
  await waitFor(async () => expect(await inbox()).toEqual([]));
});

test('messages show one after another, and once each, even if an acknowledgement is lost', async () => {
  await optIn();
  await send('First offer');
  await club.moveClock({ advanceMs: 1000 });
  await send('Second offer');
  await club.setFaults({ method: 'DELETE', status: 503 });
  await openApp('/partners', { member });
  await screen.findByText('First offer');
  expect(screen.queryByText('Second offer')).toBeNull();
  await tap('Dismiss');

  await openApp('/terms');
  await screen.findByText(/Joining is free/);
  await club.setFaults();
  await openApp('/partners');
  await screen.findByText('Second offer');
  expect(screen.queryByText('First offer')).toBeNull();
  await tap('Dismiss');
  await waitFor(async () => expect(await inbox()).toEqual([]));
});

test('an injected message is shown, and comes back after another toast', async () => {
  await optIn();
  await openApp('/partners', { member });
  await screen.findByText('No partners yet');
  await act(async () => {
    inboxPush.inject({ id: 'm1', campaignId: 'c1', title: 'Flu jabs', body: 'Book now.' });
  });
  expect(await screen.findByText('Flu jabs')).toBeOnTheScreen();

  await act(async () => displayToast('Saved.'));
  expect(screen.queryByText('Flu jabs')).toBeNull();
  expect(await screen.findByText('Flu jabs')).toBeOnTheScreen();
});
