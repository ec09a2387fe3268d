import { beforeEach, describe, expect, it, test } from 'vitest';
import { ENGINES } from '#testing/databases';
import { describeOnEachDatabase } from '#testing/each-database';
import { sandboxForTest } from '#testing/scoped';
import { item, outcome, prescribed, useShop } from '#testing/shop';
import { startStandIn } from '#testing/stand-in';

const DEFAULTS = {
  pointsPerUnit: 1,
  cashbackPercent: 3,
  prescriptionsEarn: true,
  cashbackPaysPrescriptions: true,
  excludedCategories: [],
};

const earned = (pointsEarned, cashbackEarned) => ({ pointsEarned, cashbackEarned });

describeOnEachDatabase('the programme', (standIn) => {
  const shop = useShop(standIn);
  const change = (changes) => standIn.admin.patch('/admin/programme', changes);
  const lineOf = ({ sku }, price) => item(price, 1, { sku });
  const earningsOf = async ({ id }) =>
    (await shop.member.get(`/me/purchases/${id}`)).items.map(({ earning }) => earning);
  const addCampaign = (fields) =>
    standIn.admin.post('/admin/campaigns', {
      title: 'Vitamin week',
      body: 'More for your vitamins.',
      startsAt: '2027-01-10T00:00:00Z',
      endsAt: '2027-01-20T00:00:00Z',
      unitIds: [shop.unit.id],
      ...fields,
    });

  beforeEach(() => change(DEFAULTS));

  it('lets goods outside rewards earn nothing, and cashback pay for none of them', async () => {
    await change({ excludedCategories: ['BEBE'] });
    const formula = await standIn.addProduct({ category: 'Bébé' });
    const tobacco = await standIn.addProduct({ rewards: false });
    const giftCard = item('60.00', 1, { sku: 'GIFT', rewards: false });
    const claimed = { ...lineOf(tobacco, '60.00'), rewards: true };
    for (const outside of [lineOf(formula, '60.00'), claimed, giftCard]) {
      const sale = await shop.sell([item('40.00'), outside], [await shop.giftCashback('50.00')]);
      expect(sale).toMatchObject({ cashbackUsed: '40.00', total: '60.00', ...earned(0, '0.00') });
      expect(await earningsOf(sale)).toMatchObject([
        { noEarningReason: 'nothing_to_pay', cashbackPays: true },
        { noEarningReason: 'outside_rewards', cashbackPays: false },
      ]);
    }
    expect(await shop.balances()).toEqual([0, '30.00', '0.00']);
  });

  it('gives such goods no discount, and counts them towards no minimum', async () => {
    const giftCard = item('60.00', 1, { rewards: false });
    const voucher = await shop.giftDiscount({ minPurchase: '25.00' });
    const tooLittle = await shop.trySale([item('20.00'), giftCard], [voucher]);
    expect(outcome(tooLittle)).toBe('409 voucher_below_minimum');
    const idle = await shop.trySale([giftCard], [await shop.giftCashback('5.00')]);
    expect(outcome(idle)).toBe('409 voucher_gives_nothing');
    expect((await shop.sell([item('30.00'), giftCard], [voucher])).discount).toBe('3.00');
  });

  it('earns on 63.00 of 90.00 when prescriptions do not earn', async () => {
    await change({ prescriptionsEarn: false });
    const items = [prescribed('30.00'), item('70.00')];
    const sale = await shop.sell(items, [await shop.giftCashback('10.00')]);
    expect(sale).toMatchObject({ total: '90.00', ...earned(63, '1.89') });
    expect(await earningsOf(sale)).toMatchObject([
      { points: 0, cashback: '0.00', noEarningReason: 'prescription' },
      { points: 63, cashback: '1.89', cashbackPercent: 3, noEarningReason: null },
    ]);
    expect(await shop.takeBack(sale, 1, 'MEDICINE')).toMatchObject({
      refund: '27.00',
      cashbackRestored: '3.00',
      pointsReversed: 0,
    });
  });

  it('can keep cashback from paying for prescriptions, which still earn', async () => {
    await change({ cashbackPaysPrescriptions: false });
    const items = [prescribed('30.00'), item('4.00')];
    const sale = await shop.sell(items, [await shop.giftCashback('10.00')]);
    expect(sale).toMatchObject({ cashbackUsed: '4.00', ...earned(30, '0.90') });
    expect((await shop.takeBack(sale, 1, 'MEDICINE')).refund).toBe('30.00');
  });

  it('gives 81 points and 3.85 for vitamins at double points and 10%, with soap', async () => {
    const vitamins = await standIn.addProduct({ price: '35.50' });
    const boost = { productIds: [vitamins.id], pointsMultiplier: 2, cashbackPercent: '10' };
    const campaign = await addCampaign(boost);
    expect(campaign).toMatchObject({ pointsMultiplier: 2, cashbackPercent: 10 });
    const sale = await shop.sell([lineOf(vitamins, '35.50'), item('10.00')]);
    expect(sale).toMatchObject(earned(81, '3.85'));

    const boosted = { points: 71, cashback: '3.55', pointsPerUnit: 2, campaign: 'Vitamin week' };
    expect(await earningsOf(sale)).toMatchObject([boosted, { points: 10, campaign: null }]);
    const page = await shop.member.get(`/products/${vitamins.id}?unitId=${shop.unit.id}`);
    expect(page.earning).toMatchObject(boosted);

    await standIn.admin.patch(`/admin/campaigns/${campaign.id}`, { active: false });
    await change({ cashbackPercent: 1 });
    await shop.takeBack(sale, 1);
    expect(await shop.balances()).toEqual([71, '3.55', '3.55']);
  });

  it('takes the best of each boost, never on prescriptions, elsewhere or after its end', async () => {
    await addCampaign({ pointsMultiplier: 3, cashbackPercent: 2 });
    await addCampaign({ pointsMultiplier: 2, cashbackPercent: 5 });
    const goods = [item('10.00')];
    expect(await shop.quote(goods)).toMatchObject(earned(30, '0.50'));
    expect(await shop.quote([prescribed('10.00')])).toMatchObject(earned(10, '0.30'));
    const elsewhere = await standIn.addTill(await standIn.addUnit());
    expect(await elsewhere.sell(shop.member, '10.00')).toMatchObject(earned(10, '0.30'));
    await change({ cashbackPercent: 6 });
    shop.travelTo('2027-01-20T00:00:00.000Z');
    expect(await shop.quote(goods)).toMatchObject(earned(30, '0.60'));
    shop.travelTo('2027-01-20T00:00:00.001Z');
    expect(await shop.quote(goods)).toMatchObject(earned(10, '0.60'));
  });

  it('gives a late sale what it would have earned online', async () => {
    shop.travelTo('2027-01-11T12:00:00Z');
    const { id } = await addCampaign({ pointsMultiplier: 2 });
    shop.travelTo('2027-01-12T12:00:00Z');
    await change({ cashbackPercent: '5.00' });
    await standIn.admin.patch(`/admin/campaigns/${id}`, { pointsMultiplier: 4 });
    shop.travelTo('2027-01-13T12:00:00Z');
    await standIn.admin.patch(`/admin/campaigns/${id}`, { pointsMultiplier: null });

    for (const [date, figures] of Object.entries({
      '2027-01-11T11:59:59.999Z': earned(100, '3.00'),
      '2027-01-12T11:59:59.999Z': earned(200, '3.00'),
      '2027-01-12T12:00:00.000Z': earned(400, '5.00'),
      '2027-01-13T12:00:00.000Z': earned(100, '5.00'),
    })) {
      expect(await shop.sell([item('100.00')], [], { date }), date).toMatchObject(figures);
    }
    const [latest] = (await standIn.admin.get('/admin/programme/versions')).items;
    expect(latest).toMatchObject({ cashbackPercent: 5, startsAt: '2027-01-12T12:00:00.000Z' });
  });

  it('shows no goods outside rewards in a campaign', async () => {
    const products = [];
    for (const fields of [{}, { rewards: false }, { category: 'Baby' }]) {
      products.push(await standIn.addProduct(fields));
    }
    const { id } = await addCampaign({ productIds: products.map((product) => product.id) });
    await change({ excludedCategories: ['baby'] });
    expect((await shop.member.get(`/campaigns/${id}`)).productIds).toEqual([products[0].id]);
    const { earning } = await shop.member.get(`/products/${products[2].id}`);
    expect(earning).toMatchObject({ points: 0, noEarningReason: 'outside_rewards' });
  });

  it('refuses rates and boosts that are out of range', async () => {
    for (const body of [
      { pointsPerUnit: -1 },
      { cashbackPercent: 101 },
      { pointsPerUnit: 0.125 },
    ]) {
      expect((await standIn.admin.call('PATCH', '/admin/programme', body)).status).toBe(400);
    }
    for (const boost of [{ pointsMultiplier: 11 }, { pointsMultiplier: 1.5 }]) {
      await expect(addCampaign(boost)).rejects.toThrow('400');
    }
    expect(await standIn.anyone.get('/club')).toMatchObject(DEFAULTS);
  });
});

describe.each(ENGINES)('the rate settings (%s)', (engine) => {
  test('count as a change only when they differ from the last that were given', async () => {
    const sandbox = await sandboxForTest(engine);
    async function ratesAfterStart(env, change) {
      const club = await startStandIn({ env: { ...sandbox.env, ...env } });
      try {
        if (change) await club.admin.patch('/admin/programme', change);
        const { pointsPerUnit, cashbackPercent } = await club.anyone.get('/club');
        return [pointsPerUnit, cashbackPercent];
      } finally {
        await club.close();
      }
    }
    const five = { CASHBACK_PERCENT: '5' };
    expect(await ratesAfterStart(five, { pointsPerUnit: 2 })).toEqual([2, 5]);
    expect(await ratesAfterStart({}, { cashbackPercent: 4 })).toEqual([2, 4]);
    expect(await ratesAfterStart(five)).toEqual([2, 4]);
    expect(await ratesAfterStart({ CASHBACK_PERCENT: '6' })).toEqual([2, 6]);
  });
});
