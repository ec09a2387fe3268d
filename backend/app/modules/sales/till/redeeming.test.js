import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, prescribed, useShop } from '#testing/shop';

const fixed = (value, more) => ({ kind: 'fixed', value, ...more });

describeOnEachDatabase('vouchers at the till', (standIn) => {
  const shop = useShop(standIn);
  const check = ({ code }) => shop.till.post('/till/voucher-checks', { code });

  it('applies the points voucher first, whatever the order of scanning', async () => {
    const vouchers = [await shop.giftCashback('50.00'), await shop.giftDiscount()];
    const figures = { discount: '10.00', total: '40.00', pointsEarned: 40, cashbackEarned: '1.20' };
    expect(await shop.quote([item('100.00')], vouchers.toReversed())).toMatchObject(figures);
    const sale = await shop.sell([item('100.00')], vouchers, { member: undefined });
    expect(sale).toMatchObject({ ...figures, memberId: shop.member.id });
    expect((await shop.member.get('/me/vouchers')).items).toMatchObject(
      Array(2).fill({ status: 'used', purchaseId: sale.id, usedAtUnitName: 'Harbour' }),
    );
  });

  it('gives no discount on prescriptions, which cashback pays for and which earn', async () => {
    const items = [prescribed('80.00'), item('20.00')];
    expect(await shop.sell(items, [await shop.giftDiscount()])).toMatchObject({
      total: '98.00',
      pointsEarned: 98,
    });
    const paid = await shop.sell([prescribed('80.00')], [await shop.giftCashback('30.00')]);
    expect(paid.total).toBe('50.00');
  });

  it('counts only other goods towards the minimum, and says what is short', async () => {
    const voucher = await shop.giftDiscount({ minPurchase: '25.00' });
    const response = await shop.trySale([prescribed('80.00'), item('20.00')], [voucher]);
    expect(outcome(response)).toBe('409 voucher_below_minimum');
    expect(response.body.error.message).toContain('5.00 short');
    expect((await shop.sell([item('25.00')], [voucher])).discount).toBe('2.50');
  });

  it("loses a fixed voucher's excess, and says so", async () => {
    const voucher = await shop.giftDiscount(fixed('10.00'));
    expect(await shop.quote([item('7.50'), prescribed('4.00')], [voucher])).toMatchObject({
      discount: '7.50',
      discountLost: '2.50',
      total: '4.00',
    });
  });

  it('spends cashback by earliest expiry, and gives back what it does not need', async () => {
    const early = await shop.giftCashback('4.00');
    shop.travelTo('2027-01-11');
    const late = await shop.giftCashback('5.00');
    const sale = await shop.sell([item('7.00')], [late, early]);
    expect(sale).toMatchObject({ cashbackUsed: '7.00', total: '0.00' });
    expect(await shop.balances()).toEqual([0, '2.00', '0.00']);
    expect((await shop.entries())[0]).toMatchObject({
      kind: 'adjustment',
      amount: '2.00',
      voucherId: late.id,
    });
  });

  it('refuses the whole basket over one voucher, and keeps them all active', async () => {
    const buyer = shop.member;
    shop.member = await shop.addMember();
    const theirs = await shop.giftCashback('1.00');
    shop.member = buyer;
    const cashback = await shop.giftCashback('5.00');
    const [tenPercent, free] = [await shop.giftDiscount(), await shop.giftDiscount(fixed('50.00'))];
    const refusals = [
      ['409 voucher_other_member', [cashback, theirs]],
      ['409 voucher_repeated', [cashback, cashback]],
      ['409 too_many_points_vouchers', [tenPercent, free]],
      ['409 voucher_gives_nothing', [cashback, free]],
      ['409 voucher_gives_nothing', [tenPercent], [prescribed('20.00')]],
      ['409 voucher_gives_nothing', [tenPercent], [item('0.09')]],
      ['404 unknown_voucher', [cashback, { code: 'NOSUCHCODE' }]],
    ];
    for (const [expected, vouchers, items = [item('20.00')]] of refusals) {
      expect(outcome(await shop.trySale(items, vouchers))).toBe(expected);
    }
    expect((await shop.member.get('/me/wallet')).activeVouchers).toHaveLength(3);
    expect((await shop.member.get('/me/purchases')).items).toEqual([]);
  });

  it("says when and where a voucher was used, by the asking unit's clock", async () => {
    const voucher = await shop.giftCashback('5.00');
    await shop.sell([item('20.00')], [voucher]);
    shop.till = await standIn.addTill(await standIn.addUnit({ timeZone: 'America/Sao_Paulo' }));
    expect((await shop.trySale([item('20.00')], [voucher])).body.error).toEqual({
      code: 'voucher_used',
      message: `Voucher ${voucher.code} was used on 10 January 2027 at 09:00, at Harbour.`,
    });
  });

  it('refuses one that is cancelled, or for another unit', async () => {
    const cancelled = await shop.cancel(await shop.giftCashback('5.00'));
    expect(outcome(await shop.trySale([item('9.00')], [cancelled]))).toBe('409 voucher_cancelled');
    const elsewhere = await standIn.addUnit({ name: 'Hilltop' });
    const tied = await shop.giftDiscount({ unitId: elsewhere.id });
    expect((await shop.trySale([item('9.00')], [tied])).body.error).toEqual({
      code: 'voucher_wrong_unit',
      message: `Voucher ${tied.code} can only be used at Hilltop.`,
    });
  });

  it("judges expiry at the server's time, whatever date the sale bears", async () => {
    const voucher = await shop.giftCashback('5.00');
    shop.travelTo(voucher.expiresAt);
    const response = await shop.trySale([item('9.00')], [voucher], {
      date: '2027-02-01T00:00:00Z',
    });
    expect(outcome(response)).toBe('409 voucher_expired');
    expect((await check(voucher)).status).toBe('expired');
  });

  it('checks a code however it is typed, and changes nothing', async () => {
    const { code, expiresAt, id } = await shop.giftDiscount({ minPurchase: '5.00' });
    const typed = `${code.slice(0, 3)} ${code.slice(3, 6)}-${code.slice(6)}.`.toLowerCase();
    expect(await check({ code: typed })).toEqual({
      status: 'active',
      kind: 'percent',
      value: '10.00',
      minPurchase: '5.00',
      unitId: null,
      expiresAt,
      problem: null,
    });
    expect(await shop.statusOf({ id })).toBe('active');
  });
});

describeOnEachDatabase(
  'guessing codes',
  (standIn) => {
    const shop = useShop(standIn);
    const check = (code, till = shop.till) => till.call('POST', '/till/voucher-checks', { code });

    it("stops one till's look-ups for a minute, and no sale, retry or other till", async () => {
      const [spent, kept] = [await shop.giftCashback('1.00'), await shop.giftCashback('1.00')];
      const basket = shop.basket([item('9.00')], [spent]);
      const sale = await shop.till.post('/till/purchases', basket);
      for (let n = 0; n < 40; n += 1) expect((await check(kept.code)).status).toBe(200);
      for (let n = 0; n < 30; n += 1) expect((await check(`GUESS${n}`)).status).toBe(404);

      expect((await check(kept.code)).status).toBe(429);
      expect((await shop.trySale([item('9.00')], [kept])).status).toBe(429);
      expect((await shop.trySale([item('9.00')])).status).toBe(201);
      expect(await shop.till.post('/till/purchases', basket)).toEqual(sale);
      expect((await check(kept.code, await standIn.addTill(shop.unit))).status).toBe(200);
      shop.travelTo('2027-01-10T12:01:00Z');
      expect((await check(kept.code)).status).toBe(200);
    });
  },
  { env: { RATE_LIMITS: 'on' } },
);
