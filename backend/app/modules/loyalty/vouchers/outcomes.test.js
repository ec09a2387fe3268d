import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, useShop } from '#testing/shop';

describeOnEachDatabase('what a voucher tells its member', (standIn) => {
  const shop = useShop(standIn);
  const read = ({ id }) => shop.member.get(`/me/vouchers/${id}`);

  it('gives the change of 8.00 on 2.50, and the excess lost of a fixed 15.00 on 4.00', async () => {
    const cashback = await shop.giftCashback('8.00');
    const fixed = await shop.giftDiscount({ kind: 'fixed', value: '15.00' });
    expect(cashback).toMatchObject({ amountUsed: null, change: null, pointsRefund: null });
    await shop.sell([item('2.50')], [cashback]);
    const sale = await shop.sell([item('4.00')], [fixed]);

    expect(await read(cashback)).toMatchObject({
      amountUsed: '2.50',
      change: '5.50',
      discountLost: '0.00',
    });
    expect(await read(fixed)).toMatchObject({
      amountUsed: '4.00',
      change: '0.00',
      discountLost: '11.00',
      pointsRefund: null,
    });
    await shop.takeBack(sale);
    expect((await read(fixed)).pointsRefund).toEqual({ points: 300, expired: 0 });
  });

  it('says before and after cancelling how many points have expired meanwhile', async () => {
    await shop.sell([item('100.00')]);
    shop.travelTo('2027-01-11T12:00:00Z');
    await shop.sell([item('120.00')]);
    shop.travelTo('2027-06-01');
    await shop.sell([item('380.00')]);
    shop.travelTo('2028-01-01');
    const [voucher, younger] = [await shop.usePoints(), await shop.usePoints()];
    expect(voucher.pointsRefund).toEqual({ points: 300, expired: 0 });

    shop.travelTo('2028-01-12');
    const pointsRefund = { points: 80, expired: 220 };
    expect(await read(voucher)).toMatchObject({ pointsRefund });
    expect(await shop.cancel(voucher)).toMatchObject({ pointsRefund });
    expect((await shop.balances())[0]).toBe(80);
    await shop.cancel(younger);

    shop.travelTo('2028-07-01');
    expect((await shop.member.get('/me/vouchers')).items).toMatchObject([
      { pointsRefund: { points: 300, expired: 0 } },
      { pointsRefund },
    ]);
  });

  it('refuses terms other than those confirmed, and shows the new ones', async () => {
    await shop.grant('points', 300);
    const shown = await standIn.addVoucherType();
    const { kind, value, validityDays, minPurchase, unitId } = shown;
    const terms = { kind, value, validityDays, minPurchase, unitId };
    const order = { typeId: shown.id, pointsCost: 300, terms };
    const edit = (fields) => standIn.admin.patch(`/admin/voucher-types/${shown.id}`, fields);

    for (const [change, words] of [
      [{ value: '7.50' }, '7.5% off'],
      [{ kind: 'fixed' }, '$10.00 off'],
      [{ validityDays: 1 }, 'valid for 1 day,'],
      [{ minPurchase: '50.00' }, 'on $50.00 or more'],
      [{ unitId: shop.unit.id }, 'only at Harbour'],
    ]) {
      await edit({ ...terms, ...change });
      const response = await shop.member.call('POST', '/me/vouchers', order);
      expect(outcome(response)).toBe('409 terms_changed');
      expect(response.body.error.message).toContain(words);
    }
    expect((await shop.balances())[0]).toBe(300);

    await edit(terms);
    const key = { 'idempotency-key': 'once' };
    const made = await shop.member.post('/me/vouchers', order, key);
    await shop.sell([item('4.00')], [made]);
    await edit({ value: '5.00' });
    expect(await shop.member.post('/me/vouchers', order, key)).toEqual(made);
  });
});
