import { expect, it } from 'vitest';
import { sum } from '#platform/arithmetic';
import { toCents } from '#shared/money';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, useShop } from '#testing/shop';

describeOnEachDatabase('what the member is told', (standIn) => {
  const shop = useShop(standIn);
  const wallet = () => shop.member.get('/me/wallet');
  const voidSale = ({ receiptId }) => shop.till.post('/till/voids', { receiptId });

  /** Each movement as `[label, cashback, points]`. */
  const latestChange = async () =>
    (await wallet()).latestChange.movements.map(({ label, cashback, points }) => [
      label,
      cashback,
      points,
    ]);

  /** The lines that are not zero, once they are seen to add up to every other figure. */
  async function breakdown() {
    const summary = await shop.member.get('/me/cashback-summary');
    const { balance, ...cashback } = summary.breakdown.cashback;
    const { balance: pointsBalance, ...points } = summary.breakdown.points;
    const { purchases, missedReceipts, carriedOver, returns, voids } = cashback;
    const [earned, adjusted, spent, held] = ['earned', 'adjusted', 'spent', 'held'].map((name) =>
      toCents(summary[name]),
    );
    const { items } = await shop.member.get('/me/purchases');

    expect(await shop.balances()).toEqual([pointsBalance, balance, summary.earned]);
    expect(sum(Object.values(cashback), toCents)).toBe(toCents(balance));
    expect(sum(Object.values(points))).toBe(pointsBalance);
    expect(sum([purchases, missedReceipts, carriedOver, returns, voids], toCents)).toBe(earned);
    expect(sum([carriedOver, ...items.map((each) => each.cashbackKept)], toCents)).toBe(earned);
    expect(earned + adjusted - spent - held).toBe(toCents(balance));
    const moved = (lines) =>
      Object.fromEntries(Object.entries(lines).filter(([, amount]) => Number(amount) !== 0));
    return { cashback: moved(cashback), points: moved(points) };
  }

  it('a return is the latest change, at the unit that took it back, and has its own line', async () => {
    expect((await wallet()).latestChange).toBeNull();
    const sale = await shop.sell([item('60.00', 2)]);
    expect(await latestChange()).toEqual([['at Harbour', '3.60', 120]]);

    const hillside = await standIn.addTill(await standIn.addUnit({ name: 'Hillside' }));
    await hillside.post('/till/returns', { ...shop.returning(sale, 1), unitCode: shop.unit.code });

    expect(await latestChange()).toEqual([['return at Hillside', '-1.80', -60]]);
    expect(await breakdown()).toEqual({
      cashback: { purchases: '3.60', returns: '-1.80' },
      points: { purchases: 120, returns: -60 },
    });
    expect((await shop.member.get('/me/purchases')).items).toMatchObject([
      { cashbackEarned: '3.60', cashbackKept: '1.80', pointsKept: 60, refunded: '60.00' },
    ]);
  });

  it('a late sale is the latest change, under its own date', async () => {
    await shop.sell([item('10.00')]);
    const date = '2026-12-12T12:00:00.000Z';
    await shop.sell([item('100.00')], [], { date });
    expect((await wallet()).latestChange).toMatchObject({ date, movements: [{ points: 100 }] });
  });

  it('vouchers cancelled to cover a return are named, until they would have expired', async () => {
    const sale = await shop.sell([item('40.00', 10)]);
    await shop.cancel(await shop.useCashback('1.00'));
    const cashback = await shop.useCashback('12.00');
    shop.travelTo('2027-01-10T13:00:00Z');
    const points = await shop.usePoints();
    await shop.takeBack(sale, 3);

    expect(await latestChange()).toEqual([
      ['return at Harbour', '-3.60', -120],
      ['from vouchers cancelled to cover it', '12.00', 300],
    ]);
    expect((await wallet()).revokedVouchers).toMatchObject([
      { code: points.code, cancelReason: 'return', pointsRefund: { points: 300 } },
      { code: cashback.code, cancelReason: 'return' },
    ]);
    shop.travelTo('2027-02-10');
    expect((await wallet()).revokedVouchers).toEqual([]);
  });

  it('a voided sale has a line, and nothing leads to it any more', async () => {
    await shop.sell([item('300.00')]);
    const voucher = await shop.useCashback('8.00');
    const sale = await shop.sell([item('2.50')], [voucher]);
    expect(await latestChange()).toEqual([['change from your voucher', '5.50', 0]]);
    await shop.useCashback('6.50');
    await voidSale(sale);
    expect(await latestChange()).toEqual([['voucher refunded after a cancelled sale', '2.50', 0]]);
    expect(await shop.member.get(`/me/vouchers/${voucher.id}`)).toMatchObject({
      status: 'used',
      saleVoided: true,
      purchaseId: null,
    });
    expect(JSON.stringify(await shop.entries())).not.toContain(sale.id);

    await voidSale(await shop.sell([item('100.00')]));
    expect(await latestChange()).toEqual([['sale cancelled at Harbour', '-3.00', -100]]);
    expect((await breakdown()).cashback).toEqual({
      purchases: '12.00',
      voids: '-3.00',
      held: '-6.50',
    });
  });

  it('a withheld refund and expired points have their lines', async () => {
    const sale = await shop.sell([item('200.00')]);
    await shop.sell([item('16.00')], [await shop.useCashback('6.00')]);
    await shop.till.post('/till/returns', { ...shop.returning(sale), withholdShortfall: true });
    expect(await latestChange()).toEqual([
      ['return at Harbour', '-6.00', -200],
      ['repaid from your refund', '5.70', 0],
    ]);

    shop.travelTo('2028-02-01');
    expect(await latestChange()).toEqual([['expired', '0.00', -10]]);
    expect(await breakdown()).toEqual({
      cashback: { purchases: '6.30', returns: '-6.00', withheld: '5.70', spent: '-6.00' },
      points: { purchases: 210, returns: -200, expired: -10 },
    });
  });

  it('a purchase in the list is the same as on its own, with what became of its vouchers', async () => {
    const fixed = await shop.giftDiscount({ kind: 'fixed', value: '15.00' });
    const sale = await shop.sell([item('4.00')], [fixed]);
    await shop.takeBack(sale);
    await shop.sell([item('2.50')], [await shop.giftCashback('8.00')]);

    const { items } = await shop.member.get('/me/purchases');
    expect(items).toMatchObject([
      { vouchers: [{ amountUsed: '2.50', change: '5.50' }], returns: [] },
      { vouchers: [{ discountLost: '11.00', pointsRefund: { points: 300 } }], returns: [{}] },
    ]);
    for (const each of items)
      expect(await shop.member.get(`/me/purchases/${each.id}`)).toEqual(each);
  });
});
