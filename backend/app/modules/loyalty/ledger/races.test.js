import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, useShop } from '#testing/shop';

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

function tally(responses) {
  const counts = {};
  for (const each of responses.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

describeOnEachDatabase('races', (standIn) => {
  const shop = useShop(standIn);
  const create = (body, headers) => shop.member.call('POST', '/me/vouchers', body, headers);

  it('lets one of 20 tills use a code', async () => {
    const voucher = await shop.giftCashback('5.00');
    const tills = await times(20, async () => standIn.addTill(await standIn.addUnit()));
    const basket = shop.basket([item('15.00')], [voucher], { member: undefined });
    const responses = await times(20, (n) => tills[n].call('POST', '/till/purchases', basket));
    expect(tally(responses)).toEqual({ 201: 1, '409 voucher_used': 19 });
    expect(await shop.balances()).toEqual([10, '0.30', '0.30']);
  });

  it('lets a voucher be cancelled or used, never both', async () => {
    let refunds = 0;
    for (let round = 0; round < 20; round += 1) {
      const voucher = await shop.giftCashback('1.00');
      const calls = [
        () => shop.member.call('POST', `/me/vouchers/${voucher.id}/cancel`),
        () => shop.trySale([item('1.00')], [voucher]),
      ];
      const responses = await times(2, (n) => calls[(n + round) % 2]());
      expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
      if ((await shop.statusOf(voucher)) === 'cancelled') refunds += 1;
    }
    expect(await shop.balances()).toEqual([0, `${refunds}.00`, '0.00']);
  });

  it('makes five of a dozen vouchers asked for at once', async () => {
    await shop.grant('cashback', '100.00');
    const responses = await times(12, () => create({ cashbackAmount: '1.00' }));
    expect(tally(responses)).toEqual({ 201: 5, '409 too_many_vouchers': 7 });
  });

  it('makes no more of a dozen vouchers than the points pay for', async () => {
    await shop.grant('points', 700);
    const type = await standIn.addVoucherType();
    const responses = await times(12, () => create({ typeId: type.id }));
    expect(tally(responses)).toEqual({ 201: 2, '409 insufficient_points': 10 });
  });

  it('acts once on copies of a request that overtake each other', async () => {
    const same = async (work) => {
      const responses = (await times(10, work)).map(({ status, body }) => ({ status, body }));
      expect(responses).toEqual(Array(10).fill({ status: 201, body: responses[0].body }));
      return responses[0].body;
    };
    await shop.grant('cashback', '5.00');
    const voucher = await same(() => create({ cashbackAmount: 5 }, { 'idempotency-key': 'one' }));
    const basket = shop.basket([item('52.50', 2)], [voucher]);
    const sale = await same(() => shop.till.call('POST', '/till/purchases', basket));
    const request = shop.returning(sale, 1);
    await same(() => shop.till.call('POST', '/till/returns', request));
    expect(await shop.balances()).toEqual([50, '4.00', '1.50']);
  });

  it('gives a receipt number to one of several members', async () => {
    const members = await times(6, () => shop.addMember());
    const responses = await times(6, (n) =>
      shop.trySale([item('5.00')], [], { receiptId: 'one', member: { taxId: members[n].taxId } }),
    );
    expect(tally(responses)).toEqual({ 201: 1, '409 receipt_id_reused': 5 });
  });

  it('loses none of many sales to one member, and returns no unit twice', async () => {
    const [sale] = await times(60, () => shop.sell([item('10.00', 3)]));
    const responses = await times(8, () =>
      shop.till.call('POST', '/till/returns', shop.returning(sale, 1)),
    );
    expect(tally(responses)).toEqual({ 201: 3, '409 more_than_bought': 5 });
    expect(await shop.balances()).toEqual([1770, '53.10', '53.10']);
  });

  it('leaves no voucher active at a unit that closed while it was being made', async () => {
    await shop.grant('points', 1200);
    for (let round = 0; round < 10; round += 1) {
      const unit = await standIn.addUnit();
      const type = await standIn.addVoucherType({ unitId: unit.id });
      await Promise.all([
        standIn.admin.patch(`/admin/units/${unit.id}`, { active: false }),
        times(4, () => create({ typeId: type.id })),
      ]);
      expect((await shop.balances())[0]).toBe(1200);
    }
  });
});
