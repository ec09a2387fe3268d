import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { runCommand } from '#testing/processes';
import { item, outcome, useShop } from '#testing/shop';

describeOnEachDatabase('the ledger', (standIn) => {
  const shop = useShop(standIn);
  const adjust = (body, { id } = shop.member) =>
    standIn.admin.call('POST', `/admin/members/${id}/adjustments`, { reason: 'Mistake', ...body });

  it('tells the operator what is owed', async () => {
    await shop.sell([item('500.00')]);
    await shop.usePoints();
    await shop.useCashback('4.00');
    expect(await standIn.admin.get('/admin/liabilities')).toMatchObject({
      points: 200,
      pointsHeld: 300,
      cashback: '11.00',
      cashbackHeld: '4.00',
      cashbackDebt: '0.00',
    });
  });

  it('gives Home its figures, with a revision that grows', async () => {
    const empty = await shop.member.get('/me/wallet');
    expect(empty).toMatchObject({ latestEarning: null, nextExpiry: null, activeVouchers: [] });
    await shop.sell([item('30.00')], [], { date: '2027-01-10T08:00:00Z' });
    const sale = await shop.sell([item('120.00')]);
    shop.travelTo('2027-01-11T12:00:00Z');
    await shop.takeBack(await shop.sell([item('9.00')]));
    const voucher = await shop.useCashback('2.00');

    const wallet = await shop.member.get('/me/wallet');
    expect(wallet).toMatchObject({
      cashbackBalance: '2.50',
      cashbackEarnedTotal: '4.50',
      cashbackHeld: '2.00',
      latestEarning: { purchaseId: sale.id, unitName: 'Harbour', points: 120, cashback: '3.60' },
      nextExpiry: { points: 150, expiresAt: '2028-01-10T08:00:00.000Z' },
      activeVouchers: [voucher],
    });
    expect(wallet.revision).toBeGreaterThan(empty.revision);
  });

  it('explains the cashback balance with figures that add up', async () => {
    const sale = await shop.sell([item('100.00', 10)]);
    shop.travelTo('2027-03-05');
    await shop.takeBack(sale, 1);
    await shop.sell([item('104.00')], [await shop.useCashback('4.00')]);
    await shop.cancel(await shop.useCashback('7.00'));
    await shop.useCashback('2.00');
    await shop.grant('cashback', '-0.50');

    const { months, ...summary } = await shop.member.get('/me/cashback-summary');
    expect(summary).toMatchObject({
      earned: '30.00',
      adjusted: '-0.50',
      spent: '4.00',
      held: '2.00',
      balance: '23.50',
    });
    expect(months).toHaveLength(12);
    expect(months.slice(-3)).toEqual([
      { month: '2027-01', earned: '27.00' },
      { month: '2027-02', earned: '0.00' },
      { month: '2027-03', earned: '3.00' },
    ]);
  });

  it('takes an adjustment with a reason, which never makes a debt or counts as earned', async () => {
    await adjust({ wallet: 'points', amount: '50' });
    await adjust({ wallet: 'points', amount: -20 });
    await adjust({ wallet: 'cashback', amount: '3.60' });
    expect(outcome(await adjust({ wallet: 'points', amount: -31 }))).toBe(
      '409 insufficient_points',
    );
    for (const wrong of [{ amount: '1.5' }, { amount: 0 }, { amount: 1, reason: ' ' }]) {
      expect((await adjust({ wallet: 'points', ...wrong })).status).toBe(400);
    }
    expect((await adjust({ wallet: 'points', amount: 1 }, { id: 'nobody' })).status).toBe(404);
    expect(await shop.balances()).toEqual([30, '3.60', '0.00']);
    const path = `/admin/members/${shop.member.id}/ledger?wallet=points`;
    expect((await standIn.admin.get(path)).items).toMatchObject([
      { kind: 'adjustment', amount: '-20', description: 'Adjusted by the club: Mistake' },
      { amount: '50' },
    ]);
  });

  it('makes an adjustment once, however often its key is sent', async () => {
    const send = (amount) =>
      standIn.admin.call(
        'POST',
        `/admin/members/${shop.member.id}/adjustments`,
        { wallet: 'points', amount, reason: 'Goodwill' },
        { 'idempotency-key': 'one' },
      );
    expect((await Promise.all([send(50), send(50)])).map(outcome).sort()).toEqual(['200', '201']);
    expect(outcome(await send(60))).toBe('409 idempotency_key_reused');
    expect((await shop.balances())[0]).toBe(50);
    const { items } = await standIn.admin.get('/admin/changes');
    expect(items.filter(({ recordId }) => recordId === shop.member.id)).toHaveLength(1);
  });

  it('is brought to zero by deleting the account, and keeps nothing personal', async () => {
    await shop.sell([item('500.00')], [], { member: { taxId: shop.member.taxId } });
    await adjust({ wallet: 'points', amount: 5, reason: 'Test Member rang' });
    const { code } = await shop.useCashback('4.00');
    await shop.deleteAccount();

    const rowsOf = (table) =>
      standIn.club.db.read
        .selectFrom(table)
        .selectAll()
        .where(table === 'members' ? 'id' : 'memberId', '=', shop.member.id)
        .execute();
    expect(await rowsOf('members')).toMatchObject([{ pointsBalance: 0, cashbackBalance: 0 }]);
    expect(await rowsOf('purchases')).toMatchObject([{ total: 50_000, buyerDigest: null }]);
    expect(JSON.stringify(await rowsOf('ledgerEntries'))).not.toContain('Test Member');
    expect((await shop.till.post('/till/voucher-checks', { code })).status).toBe('cancelled');
  });

  it('has an audit that finds each kind of damage', async () => {
    await shop.sell([item('100.00')]);
    const voucher = await shop.useCashback('1.00');
    const { id } = shop.member;
    const shift = ([table, column, key, value], by) =>
      standIn.club.db.write((tx) =>
        tx
          .updateTable(table)
          .set((eb) => ({ [column]: eb(column, '+', by) }))
          .where(key, '=', value)
          .execute(),
      );
    const damage = [
      ['members', 'pointsBalance', 'id', id],
      ['members', 'cashbackBalance', 'id', id],
      ['members', 'cashbackEarnedTotal', 'id', id],
      ['pointLots', 'points', 'memberId', id],
      ['purchases', 'cashbackEarned', 'memberId', id],
      ['vouchers', 'value', 'id', voucher.id],
    ];
    for (const sandbox of damage) {
      await shift(sandbox, 1);
      const { code, stdout } = await runCommand(standIn.sandbox, ['audit']);
      expect([code, stdout]).toEqual([1, expect.stringContaining(sandbox[3])]);
      await shift(sandbox, -1);
    }
    expect((await runCommand(standIn.sandbox, ['audit'])).code).toBe(0);
  });
});
