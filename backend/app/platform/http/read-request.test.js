import { beforeAll, expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('requests as other programs write them', (standIn) => {
  let member;
  let till;

  beforeAll(async () => {
    await standIn.moveClock({ now: '2027-01-10T12:00:00Z' });
    const unit = await standIn.addUnit();
    member = await standIn.addMember({ unit });
    till = await standIn.addTill(unit);
    await till.sell(member, '500.00');
  });

  test.each([
    '/me/ledger',
    '/me/purchases',
    '/me/vouchers',
    '/me/favourites',
    '/products',
    '/voucher-types',
    '/campaigns',
    '/partners',
  ])('an empty query value counts as left out of %s', async (path) => {
    const blanks = 'limit=&cursor=&month=&status=&q=&unitId=&inStock=';
    expect(await member.get(`${path}?${blanks}`)).toEqual(await member.get(path));
  });

  test('a dry run that is asked for without a value is refused, never applied', async () => {
    const file = 'sku,name,price\nDRY,Soap,1.00\n';
    const csv = { 'content-type': 'text/csv' };
    const response = await standIn.admin.call('POST', '/admin/imports/products?dryRun', file, csv);
    expect(response.status).toBe(400);
  });

  test('null counts as left out when creating', async () => {
    const voucher = await member.post('/me/vouchers', { typeId: null, cashbackAmount: 2 });
    expect(voucher.value).toBe('2.00');
    expect(await standIn.addProduct({ imageUrls: null, active: null })).toMatchObject({
      imageUrls: [],
      active: true,
    });
    expect((await standIn.addVoucherType({ minPurchase: null })).minPurchase).toBe('0.00');
    await expect(standIn.addProduct({ price: null })).rejects.toThrow(/400.*price/);
  });

  test('null for a field that cannot be cleared is refused when changing', async () => {
    expect((await member.call('PATCH', '/me', { name: null })).status).toBe(400);
  });

  test('a call without a body may name any type, and a body must be JSON', async () => {
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    const { id } = await member.post('/me/vouchers', { cashbackAmount: '1.00' });
    expect((await member.post(`/me/vouchers/${id}/cancel`, '', form)).status).toBe('cancelled');

    const { status, body } = await member.call('POST', '/me/vouchers', 'cashbackAmount=1', form);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('as JSON')]);
  });

  test.each([
    '2027-01-09T13:00Z',
    '2027-01-09T10:00-03:00',
    '2027-01-09T10:00:00-0300',
    '2027-01-09T10:00:00.000000-03',
    '2027-01-09T18:30+0530',
  ])('the instant %s is read', async (date) => {
    expect((await till.sell(member, '1.00', { date })).date).toBe('2027-01-09T13:00:00.000Z');
  });

  test.each(['2027-01-09', '2027-01-09T10:00', '2027-01-09T10:00:00', '2027-01-09T10:00+9'])(
    '%s names no instant',
    async (date) => {
      await expect(till.sell(member, '1.00', { date })).rejects.toThrow(/400.*date and time/);
    },
  );
});
