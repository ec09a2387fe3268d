import { expect, it } from 'vitest';
import { findLoyaltyAccount } from '#modules/members';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, useShop } from '#testing/shop';
import { expireAllDue } from './expiry.js';

describeOnEachDatabase('expiry', (standIn) => {
  const shop = useShop(standIn);
  const points = async () => (await shop.balances())[0];

  it('takes 20 and leaves 50 of 100 earned in January, 80 spent and 50 earned in June', async () => {
    await shop.sell([item('100.00')]);
    await shop.usePoints({ pointsCost: 80 });
    shop.travelTo('2027-06-15');
    await shop.sell([item('50.00')]);
    shop.travelTo('2028-01-10T11:59:59.999Z');
    expect(await points()).toBe(70);
    shop.travelTo('2028-01-20');
    expect((await shop.entries())[0]).toMatchObject({
      kind: 'points_expire',
      amount: '-20',
      createdAt: '2028-01-10T12:00:00.000Z',
    });
    expect(await points()).toBe(50);
  });

  it('counts from the sale, not from when the till sent it; 29 February gives the 28th', async () => {
    shop.travelTo('2028-03-20');
    await shop.sell([item('7.00')]);
    await shop.sell([item('10.00')], [], { date: '2028-02-29T10:00:00Z' });
    shop.travelTo('2029-02-28T10:00:00Z');
    expect(await points()).toBe(7);
  });

  it('comes before a spend', async () => {
    await shop.sell([item('300.00')]);
    shop.travelTo('2028-01-10T12:00:00Z');
    await expect(shop.usePoints()).rejects.toThrow('insufficient_points');
  });

  it('is never put off by cancelling a voucher', async () => {
    await shop.sell([item('200.00')]);
    shop.travelTo('2027-12-30T12:00:00Z');
    await shop.sell([item('150.00')]);
    const voucher = await shop.usePoints();
    shop.travelTo('2028-01-15');
    await shop.cancel(voucher);
    expect(await shop.member.get('/me/wallet')).toMatchObject({
      pointsBalance: 150,
      nextExpiry: { points: 150, expiresAt: '2028-12-30T12:00:00.000Z' },
    });
  });

  it("gives back a cashback voucher's money once, and forfeits a points voucher", async () => {
    const vouchers = [await shop.giftCashback('5.00'), await shop.giftDiscount()];
    shop.travelTo('2027-02-09T12:00:00Z');
    const reads = await Promise.all([...Array(8)].map(shop.balances));
    expect(reads).toEqual(Array(8).fill([0, '5.00', '0.00']));
    expect(await Promise.all(vouchers.map(shop.statusOf))).toEqual(['expired', 'expired']);
  });

  it('is applied by the nightly job to members who do not look', async () => {
    await shop.sell([item('100.00')]);
    await shop.useCashback('3.00');
    shop.travelTo('2028-06-01');
    await Promise.all([expireAllDue(standIn.club), expireAllDue(standIn.club)]);
    expect(await findLoyaltyAccount(standIn.club.db.read, shop.member.id)).toMatchObject({
      pointsBalance: 0,
      cashbackBalance: 300,
      nextExpiryAt: null,
    });
  });
});
