import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, prescribed, useShop } from '#testing/shop';

describeOnEachDatabase('a return', (standIn) => {
  const shop = useShop(standIn);
  const post = (body, till = shop.till) => till.call('POST', '/till/returns', body);
  const spendPoints = async (pointsCost) =>
    shop.sell([item('0.50')], [await shop.usePoints({ kind: 'fixed', value: '1.00', pointsCost })]);
  const nextExpiry = async () => (await shop.member.get('/me/wallet')).nextExpiry;

  it('of one in 10 × 100.00 leaves 900 points and 27.00', async () => {
    expect(await shop.takeBack(await shop.sell([item('100.00', 10)]), 1)).toEqual({
      refund: '100.00',
      pointsReversed: 100,
      cashbackReversed: '3.00',
      cashbackRestored: '0.00',
      cashbackShortfall: '0.00',
      withheld: '0.00',
    });
    expect(await shop.balances()).toEqual([900, '27.00', '27.00']);
    expect((await shop.entries())[0]).toMatchObject({ kind: 'adjustment', reason: 'return' });
  });

  it('takes an SKU from its last line first, and never more than was bought', async () => {
    const sale = await shop.sell([item('10.00', 2), item('4.00')]);
    expect((await shop.takeBack(sale, 1)).refund).toBe('4.00');
    expect(outcome(await post(shop.returning(sale, 3)))).toBe('409 more_than_bought');
    expect(outcome(await post(shop.returning(sale, 1, 'OTHER')))).toBe('409 more_than_bought');
    expect((await shop.takeBack(sale)).refund).toBe('20.00');
    expect(outcome(await post(shop.returning(sale)))).toBe('409 already_returned');
  });

  it('happens once however often it is sent, and its id is its own for good', async () => {
    const sale = await shop.sell([item('10.00', 2)]);
    const request = shop.returning(sale, 2);
    expect((await post(request)).body).toEqual((await post(request)).body);
    expect(await shop.balances()).toEqual([0, '0.00', '0.00']);
    expect(outcome(await post({ ...request, receiptId: 'none' }))).toBe('409 return_id_reused');
  });

  it('is taken at another unit when it names the one that sold', async () => {
    const request = shop.returning(await shop.sell([item('10.00')]));
    const till = await standIn.addTill(await standIn.addUnit());
    expect(outcome(await post(request, till))).toBe('404 unknown_receipt');
    expect(outcome(await post({ ...request, unitCode: 'NONE' }, till))).toBe('404 unknown_receipt');
    expect((await post({ ...request, unitCode: shop.unit.code }, till)).body.refund).toBe('10.00');
  });

  it("gives back the lines' share of cashback, and the points voucher's cost at the end", async () => {
    const vouchers = [await shop.giftDiscount(), await shop.giftCashback('49.00')];
    shop.travelTo('2027-01-20T12:00:00Z');
    const sale = await shop.sell([prescribed('80.00'), item('10.00', 2)], vouchers);
    expect(await shop.takeBack(sale, 1)).toMatchObject({
      refund: '4.50',
      cashbackRestored: '4.50',
    });
    expect(await shop.balances()).toEqual([44, '5.83', '1.33']);
    expect(await shop.takeBack(sale)).toMatchObject({ refund: '44.50', cashbackRestored: '44.50' });
    expect(await shop.balances()).toEqual([300, '49.00', '0.00']);
    expect(await nextExpiry()).toEqual({ points: 300, expiresAt: '2028-01-10T12:00:00.000Z' });
    expect(await Promise.all(vouchers.map(shop.statusOf))).toEqual(['used', 'used']);
  });

  it("takes points from the sale's own lot, then from the oldest", async () => {
    await shop.sell([item('100.00')]);
    shop.travelTo('2027-03-01');
    const sale = await shop.sell([item('50.00')]);
    await shop.takeBack(sale);
    expect(await nextExpiry()).toEqual({ points: 100, expiresAt: '2028-01-10T12:00:00.000Z' });
  });

  it('counts points that expired from its lot as taken first, once', async () => {
    const sale = await shop.sell([item('100.00', 10)]);
    await spendPoints(800);
    shop.travelTo('2028-02-01');
    expect((await shop.takeBack(sale, 3)).pointsReversed).toBe(100);
    expect((await shop.takeBack(sale, 3)).pointsReversed).toBe(300);
    expect((await shop.balances())[0]).toBe(-400);
  });

  it("cancels that wallet's vouchers, newest first, only until it is covered", async () => {
    const sale = await shop.sell([item('100.00', 10)]);
    const vouchers = [];
    for (const amount of ['10.00', '10.00', '9.00']) vouchers.push(await shop.useCashback(amount));
    vouchers.push(await shop.usePoints());
    await shop.takeBack(sale, 4);
    expect(await Promise.all(vouchers.map(shop.statusOf))).toEqual([
      'active',
      'cancelled',
      'cancelled',
      'active',
    ]);
    expect(await shop.balances()).toEqual([300, '8.00', '18.00']);
  });

  it('goes below zero once all is spent, which stops vouchers until earnings repay it', async () => {
    const sale = await shop.sell([item('100.00')]);
    await spendPoints(100);
    await shop.sell([item('3.00')], [await shop.useCashback('3.00')]);
    await shop.takeBack(sale);
    expect(await shop.balances()).toEqual([-100, '-3.00', '0.00']);
    const refused = await shop.member.call('POST', '/me/vouchers', { cashbackAmount: '1.00' });
    expect(outcome(refused)).toBe('409 balance_below_zero');

    await shop.sell([item('130.00')]);
    expect(await shop.balances()).toEqual([30, '0.90', '3.90']);
    expect((await nextExpiry()).points).toBe(30);
  });

  it('lets a refund repay a debt before any of it enters a lot', async () => {
    const sale = await shop.sell([item('100.00', 3)]);
    const discounted = await spendPoints(300);
    await shop.takeBack(sale, 1);
    await shop.takeBack(discounted);
    expect([(await shop.balances())[0], (await nextExpiry()).points]).toEqual([200, 200]);
  });

  it('reports a debt lost to a deleted account, and what a later return cannot take', async () => {
    const sale = await shop.sell([item('100.00', 2)]);
    await spendPoints(200);
    await shop.takeBack(sale, 1);
    await shop.deleteAccount();
    expect(await shop.takeBack(sale, 1)).toEqual({
      refund: '100.00',
      pointsReversed: 0,
      cashbackReversed: '0.00',
      cashbackRestored: '0.00',
      cashbackShortfall: '3.00',
      withheld: '0.00',
    });
    expect((await standIn.admin.get('/admin/write-offs')).items).toMatchObject([
      { cause: 'return_after_deletion', points: 100, cashback: '3.00', receiptId: sale.receiptId },
      { cause: 'account_deleted', points: 100, cashback: '0.00' },
    ]);
    expect(await standIn.admin.get('/admin/liabilities')).toMatchObject({
      pointsWrittenOff: 200,
      cashbackWrittenOff: '3.00',
    });
  });

  const withholding = async (...what) =>
    (await post({ ...shop.returning(...what), withholdShortfall: true })).body;
  const spendCashback = async (amount) =>
    shop.sell([item(amount)], [await shop.useCashback(amount)]);

  it('of 200.00 whose 6.00 is spent refunds 194.00 when it withholds the shortfall', async () => {
    const sale = await shop.sell([item('200.00')]);
    await spendCashback('6.00');
    expect(await withholding(sale)).toMatchObject({
      refund: '194.00',
      cashbackReversed: '6.00',
      cashbackShortfall: '6.00',
      withheld: '6.00',
    });
    expect(await shop.balances()).toEqual([0, '0.00', '0.00']);
  });

  it('withholds only the shortfall that it causes, and only when asked', async () => {
    const sale = await shop.sell([item('100.00', 2)]);
    await spendCashback('5.00');
    expect(await shop.takeBack(sale, 1)).toMatchObject({
      refund: '100.00',
      cashbackShortfall: '2.00',
      withheld: '0.00',
    });
    expect(await withholding(sale)).toMatchObject({ refund: '97.00', withheld: '3.00' });
    expect(await shop.balances()).toEqual([0, '-2.00', '0.00']);
  });

  it("nets a deleted buyer's points voucher, and what is withheld, off the write-off", async () => {
    const sale = await shop.sell([item('1000.00')], [await shop.giftDiscount()]);
    await shop.deleteAccount();
    expect(await withholding(sale)).toMatchObject({ refund: '873.00', withheld: '27.00' });
    const { items } = await standIn.admin.get('/admin/write-offs');
    expect(items[0]).toMatchObject({ receiptId: sale.receiptId, points: 600, cashback: '0.00' });
  });
});
