import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, outcome, prescribed, useShop } from '#testing/shop';

describeOnEachDatabase('a sale', (standIn) => {
  const shop = useShop(standIn);
  const post = (body, till = shop.till) => till.call('POST', '/till/purchases', body);

  it('acceptance 2: 120.00 earns 120 points and 3.60, and is in the history', async () => {
    const sale = await shop.sell([item('120.00')]);
    expect(sale).toMatchObject({ total: '120.00', pointsEarned: 120, cashbackEarned: '3.60' });
    expect(await shop.balances()).toEqual([120, '3.60', '3.60']);
    expect((await shop.member.get('/me/purchases')).items).toMatchObject([sale]);
    expect(await shop.entries()).toMatchObject([
      { kind: 'cashback_earn', wallet: 'cashback', amount: '3.60', purchaseId: sale.id },
      { kind: 'points_earn', wallet: 'points', amount: '120', description: 'Earned at Harbour' },
    ]);
  });

  it('of 11.00 earns 0.33, and takes a JSON number', async () => {
    expect(await shop.sell([item(1.1, 10)])).toMatchObject({ cashbackEarned: '0.33' });
  });

  it('finds the member by tax ID, whatever its case and punctuation', async () => {
    const member = await shop.addMember({ taxId: 'ab-123.456/7' });
    const sale = await shop.sell([item('5.00')], [], { member: { taxId: 'AB 1234567' } });
    expect(sale.memberId).toBe(member.id);
  });

  it('tells the till a first name in a quote, which changes nothing, and no name after', async () => {
    shop.member = await shop.addMember({ name: 'Test Surname' });
    expect(await shop.quote([item('50.00')])).toEqual({
      subtotal: '50.00',
      discount: '0.00',
      discountLost: '0.00',
      cashbackUsed: '0.00',
      total: '50.00',
      pointsEarned: 50,
      cashbackEarned: '1.50',
      firstName: 'Test',
    });
    expect(await shop.balances()).toEqual([0, '0.00', '0.00']);
    expect(JSON.stringify(await shop.sell([item('50.00')]))).not.toMatch(/Test|Surname/);
  });

  it('lets the catalogue decide on prescription, and the till on price', async () => {
    const medicine = await standIn.addProduct({ name: 'Amoxicillin', requiresPrescription: true });
    const plaster = await standIn.addProduct();
    const { items } = await shop.sell([
      item('9.99', 1, { sku: medicine.sku, requiresPrescription: false }),
      prescribed('1.00', { sku: plaster.sku }),
      prescribed('2.00', { sku: 'NOT-LISTED' }),
    ]);
    expect(items).toMatchObject([
      {
        productId: medicine.id,
        name: 'Amoxicillin',
        unitPrice: '9.99',
        requiresPrescription: true,
      },
      { productId: plaster.id, requiresPrescription: false },
      { productId: null, name: 'NOT-LISTED', requiresPrescription: true },
    ]);
  });

  it('gives a retry the first answer, before any other check and for good', async () => {
    const voucher = await shop.giftCashback('5.00');
    const basket = shop.basket([item('20.00')], [voucher], { date: '2027-01-10T11:59:00Z' });
    const first = await post(basket);
    await shop.takeBack(first.body);
    shop.travelTo('2030-01-01');
    expect((await post({ ...basket, items: [item(20)] })).body).toEqual(first.body);
    expect(await shop.balances()).toEqual([0, '5.00', '0.00']);
    await shop.deleteAccount();
    expect((await post(basket)).body).toEqual(first.body);
  });

  it('refuses another body under the same receipt, but not at another unit', async () => {
    const basket = shop.basket([item('20.00')]);
    await post(basket);
    const changes = [
      { items: [item('20.01')] },
      { member: { taxId: 'NOBODY' } },
      { date: '2020-01-01T00:00:00Z' },
      { voucherCodes: ['NOSUCHCODE'] },
    ];
    for (const change of changes) {
      expect(outcome(await post({ ...basket, ...change }))).toBe('409 receipt_id_reused');
    }
    await post(basket, await standIn.addTill(shop.unit));
    await post(basket, await standIn.addTill(await standIn.addUnit()));
    expect(await shop.balances()).toEqual([40, '1.20', '1.20']);
  });

  it.each([
    ['2026-12-11T12:00:00.000Z', 201],
    ['2026-12-11T11:59:59.999Z', 400],
    ['2027-01-10T12:05:00.000Z', 201],
    ['2027-01-10T12:05:00.001Z', 400],
  ])('dated %s is answered %i', async (date, status) => {
    expect((await shop.trySale([item('1.00')], [], { date })).status).toBe(status);
  });

  it('is refused above the limit, however the amount came about', async () => {
    for (const items of [
      [item('50000.01')],
      [item('0.01', 5012345678900)],
      [item(5012345678900)],
    ]) {
      expect((await shop.trySale(items)).status).toBe(400);
    }
    expect(await shop.sell([item('50000.00')])).toMatchObject({ cashbackEarned: '1500.00' });
  });

  it('names the field that is malformed', async () => {
    const wrong = {
      'items.0.qty': { items: [item('1.00', 1.5)] },
      'items.1.qty': { items: [item('1.00'), item('1.00', 0)] },
      'items.0.unitPrice': { items: [item('3.605')] },
      'items.1.unitPrice': { items: [item('1.00'), item('-1.00')] },
      items: { items: [] },
      member: { member: undefined },
      receiptId: { receiptId: ' ' },
    };
    for (const [field, change] of Object.entries(wrong)) {
      const { status, body } = await shop.trySale([item('1.00')], [], change);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    }
  });

  it('is 404 for an unknown member, and says when the number was mistyped', async () => {
    const { memberNumber } = shop.member;
    const mistyped = memberNumber.slice(0, -1) + ((Number(memberNumber.at(-1)) + 1) % 10);
    const response = await shop.trySale([item('1.00')], [], { member: { memberNumber: mistyped } });
    expect(outcome(response)).toBe('404 unknown_member');
    expect(response.body.error.message).toMatch(/mistyped/);
  });

  it('needs a key that has not been revoked', async () => {
    const basket = shop.basket([item('1.00')]);
    const [key] = (await standIn.admin.get(`/admin/till-keys?unitId=${shop.unit.id}`)).items;
    expect(key).toMatchObject({ hint: shop.till.key.slice(-4), revokedAt: null });
    const stored = await standIn.club.db.read.selectFrom('tillKeys').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(shop.till.key);

    expect((await post(basket, shop.member)).status).toBe(403);
    await standIn.admin.post(`/admin/till-keys/${key.id}/revoke`);
    expect((await post(basket)).status).toBe(401);
  });
});

describeOnEachDatabase(
  'other rates',
  (standIn) => {
    const shop = useShop(standIn);

    it('apply to a sale, and stay with it for its returns', async () => {
      const sale = await shop.sell([item('10.99', 2)]);
      expect(sale).toMatchObject({ pointsEarned: 42, cashbackEarned: '0.54' });
      await standIn.admin.patch('/admin/programme', { pointsPerUnit: 9, cashbackPercent: 9 });
      await shop.takeBack(sale, 1);
      expect(await shop.balances()).toEqual([20, '0.27', '0.27']);
    });
  },
  { env: { POINTS_PER_UNIT: '2', CASHBACK_PERCENT: '2.5' } },
);
