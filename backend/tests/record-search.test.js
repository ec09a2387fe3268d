import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

const NAMES = ['Vitamins, 10% off', '10% off soap', '100 vitamins'];
const DATES = { startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-02-01T00:00:00Z' };

describeOnEachDatabase("the back-office's searches", (club) => {
  test.each([
    ['units', (name) => club.addUnit({ name })],
    ['products', (name) => club.addProduct({ name })],
    ['voucher-types', (title) => club.addVoucherType({ title })],
    ['partners', (name) => club.admin.post('/admin/partners', { name, benefit: 'A gift' })],
    ['campaigns', (title) => club.admin.post('/admin/campaigns', { title, body: 'Hi', ...DATES })],
  ])('%s are found by every word, in any order', async (list, add) => {
    for (const name of NAMES) await add(name);
    const { items } = await club.admin.get(
      `/admin/${list}?q=${encodeURIComponent('10% vitamins')}`,
    );
    expect(items.map(({ name, title }) => name ?? title)).toEqual([NAMES[0]]);
  });
});
