import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, useShop } from '#testing/shop';

describeOnEachDatabase('vouchers', (standIn) => {
  const shop = useShop(standIn);
  const create = (body, key) =>
    shop.member.call('POST', '/me/vouchers', body, key && { 'idempotency-key': key });
  const offered = async () =>
    (await shop.member.get('/voucher-types?limit=100')).items.map(({ id }) => id);

  it('acceptance 3: one of 300 points leaves 200 of 500, a code and an entry', async () => {
    await shop.sell([item('500.00')]);
    const voucher = await shop.usePoints();
    expect(voucher).toMatchObject({
      status: 'active',
      code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{10}$/),
      expiresAt: '2027-02-09T12:00:00.000Z',
    });
    expect(await shop.balances()).toEqual([200, '15.00', '15.00']);
    expect((await shop.entries())[0]).toMatchObject({
      kind: 'points_spend',
      amount: '-300',
      voucherId: voucher.id,
    });
  });

  it('acceptance 4: 100 points do not buy one of 300', async () => {
    await shop.sell([item('100.00')]);
    const type = await standIn.addVoucherType();
    expect(outcome(await create({ typeId: type.id }))).toBe('409 insufficient_points');
  });

  it('acceptance 5: 3.60 of cashback makes a voucher of 3.60, and none of 5.00', async () => {
    await shop.sell([item('120.00')]);
    expect(outcome(await create({ cashbackAmount: '5.00' }))).toBe('409 insufficient_cashback');
    expect((await create({ cashbackAmount: 3.6 })).body).toMatchObject({ value: '3.60' });
    expect(await shop.balances()).toEqual([120, '0.00', '3.60']);
  });

  it('acceptance 6: cancelling restores the points, once', async () => {
    await shop.sell([item('500.00')]);
    const voucher = await shop.usePoints();
    expect(await shop.cancel(voucher)).toMatchObject({ status: 'cancelled' });
    const again = await shop.member.call('POST', `/me/vouchers/${voucher.id}/cancel`);
    expect(outcome(again)).toBe('409 voucher_cancelled');
    expect(await shop.balances()).toEqual([500, '15.00', '15.00']);
  });

  it('refuses an amount that is under 1.00 or not plain money', async () => {
    await shop.grant('cashback', '200.00');
    for (const cashbackAmount of ['0.99', '3.605', '1e2', '-2.00', null, undefined]) {
      expect((await create({ cashbackAmount })).status).toBe(400);
    }
  });

  it('allows five active at a time, and an expired one frees its place', async () => {
    await shop.grant('cashback', '10.00');
    for (let n = 0; n < 5; n += 1) await shop.useCashback('1.00');
    expect(outcome(await create({ cashbackAmount: '1.00' }))).toBe('409 too_many_vouchers');
    shop.travelTo('2027-02-09T12:00:00Z');
    expect((await create({ cashbackAmount: '10.00' })).status).toBe(201);
  });

  it('gives a retry the first answer, and refuses its key with another body', async () => {
    await shop.grant('cashback', '3.00');
    const first = await create({ cashbackAmount: '3.00' }, 'key');
    await shop.sell([item('3.00')], [first.body]);
    expect((await create({ cashbackAmount: '3.00' }, 'key')).body).toEqual(first.body);
    expect(outcome(await create({ cashbackAmount: 2 }, 'key'))).toBe('409 idempotency_key_reused');

    shop.member = await shop.addMember();
    expect(outcome(await create({ cashbackAmount: 3 }, 'key'))).toBe('409 insufficient_cashback');
  });

  it("hides one member's voucher from another", async () => {
    const { id } = await shop.giftCashback('1.00');
    const other = await shop.addMember();
    expect((await other.call('GET', `/me/vouchers/${id}`)).status).toBe(404);
    expect((await other.call('POST', `/me/vouchers/${id}/cancel`)).status).toBe(404);
  });

  it('keeps its own terms when its type is edited or withdrawn', async () => {
    const voucher = await shop.giftDiscount({ minPurchase: '5.00', unitId: shop.unit.id });
    expect(voucher).toMatchObject({ unitId: shop.unit.id, unitName: 'Harbour' });
    const { typeId } = voucher;
    const edit = (changes) => standIn.admin.patch(`/admin/voucher-types/${typeId}`, changes);
    await edit({ title: 'Other', value: '50', pointsCost: 9, minPurchase: 99, unitId: null });
    expect(await shop.member.get(`/me/vouchers/${voucher.id}`)).toEqual(voucher);
    await shop.cancel(voucher);
    expect((await shop.balances())[0]).toBe(300);

    expect(outcome(await create({ typeId, pointsCost: 300 }))).toBe('409 cost_changed');
    expect(await offered()).toContain(typeId);
    await edit({ active: false });
    expect(await offered()).not.toContain(typeId);
    expect(outcome(await create({ typeId }))).toBe('409 voucher_type_unavailable');
  });

  it('refuses a type that makes no sense', async () => {
    const { id } = await standIn.addVoucherType({ kind: 'fixed', value: '150.00' });
    for (const changes of [{ kind: 'percent' }, { value: 0 }, { pointsCost: 0 }, { unitId: 'x' }]) {
      const response = await standIn.admin.call('PATCH', `/admin/voucher-types/${id}`, changes);
      expect(response.status).toBe(400);
    }
    expect((await standIn.admin.get(`/admin/voucher-types/${id}`)).kind).toBe('fixed');
  });

  it('is cancelled and refunded when its unit closes', async () => {
    const tied = await shop.giftDiscount({ unitId: shop.unit.id });
    const free = await shop.giftDiscount();
    await standIn.admin.patch(`/admin/units/${shop.unit.id}`, { active: false });
    expect((await shop.member.get('/me/vouchers')).items).toMatchObject([
      { id: free.id, status: 'active' },
      { id: tied.id, status: 'cancelled', cancelReason: 'unit_closed' },
    ]);
    expect((await shop.balances())[0]).toBe(300);
    expect(outcome(await create({ typeId: tied.typeId }))).toBe('409 voucher_type_unavailable');
    expect((await standIn.admin.get(`/admin/voucher-types/${tied.typeId}`)).unitClosed).toBe(true);
  });

  it('lists by status, in pages', async () => {
    const made = [];
    for (let n = 0; n < 3; n += 1) made.push(await shop.cancel(await shop.giftCashback('1.00')));
    await shop.giftCashback('1.00');
    const path = '/me/vouchers?status=expired,cancelled&limit=2';
    const first = await shop.member.get(path);
    const second = await shop.member.get(`${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items, second.nextCursor]).toEqual([...made.reverse(), null]);
  });
});
