import { Buffer } from 'node:buffer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { arriveAt, club, goOffline, openApp, tap } from '@testing/app';
import { addCampaign, daysFromNow } from './testing/campaigns';

let unit;
let member;

beforeEach(async () => {
  unit = await club.addUnit({ name: 'Harbour' });
  member = await club.addMember({ unit });
});

test('acceptance 12: a campaign that has ended is not on Home or Campaigns', async () => {
  await addCampaign({ title: 'Winter care' });
  await addCampaign({ title: 'Summer sale', startsAt: daysFromNow(-9), endsAt: daysFromNow(-1) });

  await openApp('/', { member });
  expect(await screen.findByText('Winter care')).toBeOnTheScreen();
  expect(screen.queryByText('Summer sale')).toBeNull();

  await tap('See all campaigns');
  await arriveAt('/campaigns');
  expect(await screen.findByText('Winter care')).toBeOnTheScreen();
  expect(screen.queryByText('Summer sale')).toBeNull();
});

test('a campaign that ends while offline leaves the cached list too', async () => {
  await club.moveClock({ now: daysFromNow(-2) });
  await addCampaign({ title: 'Winter care', startsAt: daysFromNow(-9) });
  const ended = await addCampaign({
    title: 'Summer sale',
    startsAt: daysFromNow(-9),
    endsAt: daysFromNow(-1),
  });
  expect((await member.get('/campaigns')).items).toHaveLength(2);
  await openApp('/campaigns', { member });
  await screen.findByText('Winter care');
  await goOffline();

  await openApp('/campaigns');
  expect(await screen.findByText('Winter care')).toBeOnTheScreen();
  expect(screen.queryByText('Summer sale')).toBeNull();
  await openApp(`/campaigns/${ended.id}`);
  expect(await screen.findByText('This campaign has ended')).toBeOnTheScreen();
});

test('Home shows three campaigns at most', async () => {
  for (const number of [1, 2, 3, 4]) await addCampaign({ title: `Offer ${number}` });
  await openApp('/', { member });
  expect(await screen.findAllByText(/^Offer \d/)).toHaveLength(3);
  await tap('See all campaigns');
  await waitFor(() => expect(screen.getAllByText(/^Offer \d/)).toHaveLength(4));
});

test('the detail shows early access, units and products, and the products open', async () => {
  const product = await club.addProduct({ name: 'Hand cream', price: '4.20' });
  await addCampaign({
    title: 'Winter care',
    earlyAccessUntil: daysFromNow(1),
    unitIds: [unit.id],
    productIds: [product.id],
  });
  await openApp('/campaigns', { member });
  await tap(/Winter care/);

  expect(await screen.findByText('$4.20')).toBeOnTheScreen();
  expect(screen.getByText('Members first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Harbour/ })).toHaveTextContent(/Yours/);
  fireEvent.press(screen.getByText('$4.20'));
  await arriveAt(`/product/${product.id}`);
});

test("an offer elsewhere shows no home unit's stock, and keeps its restriction offline", async () => {
  const product = await club.addProduct({ name: 'Hand cream' });
  await club.admin.post(
    '/admin/imports/stock',
    Buffer.from(`unit,sku,level\n${unit.code},${product.sku},out\n`),
  );
  const elsewhere = await club.addUnit({ name: 'Hillside' });
  const here = await addCampaign({ productIds: [product.id] });
  const there = await addCampaign({ unitIds: [elsewhere.id], productIds: [product.id] });

  await openApp(`/campaigns/${here.id}`, { member });
  await screen.findByText('Out of stock');
  expect(screen.getByText('Stock at Harbour')).toBeOnTheScreen();
  await openApp(`/campaigns/${there.id}`);
  await screen.findByText('Hand cream');
  expect(screen.queryByText('Out of stock')).toBeNull();

  await goOffline();
  await openApp(`/campaigns/${there.id}`);
  await screen.findByText('Only at 1 participating unit');
  expect(screen.getByText('Your home unit does not take part.')).toBeOnTheScreen();
});

test('a link to a campaign that is still to come does not say that it has ended', async () => {
  const { id } = await addCampaign({ startsAt: daysFromNow(1) });
  await openApp(`/campaigns/${id}`, { member });
  expect(await screen.findByText('This campaign has not started yet')).toBeOnTheScreen();
});
