import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '#platform/calendar';
import { toCents, toDecimal } from '#shared/money';
import { MemberModel } from '#testing/club-model';
import { describeOnEachDatabase } from '#testing/each-database';
import { useShop } from '#testing/shop';
import { expireAllDue } from './expiry.js';

// SIMULATION_RUNS=200 SIMULATION_SEED=7 makes a longer or another search.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 6);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS = 150;

const TYPES = [
  { cost: 60, percent: 15, minimum: 0, days: 400 },
  { cost: 150, value: 700, minimum: 2000, days: 45 },
  { cost: 400, value: 9000, minimum: 0, days: 90 },
];

// The catalogue's products. Any other SKU is unknown to it.
const PRODUCTS = { B: { category: 'Baby' }, C: { category: 'Vitamins' } };

const between = (min, max) => fc.integer({ min, max });
const sku = fc.constantFrom('A', 'B', 'C');
const rarely = fc.constantFrom(false, false, false, false, false, true);
const line = fc.record({
  sku,
  percentOff: fc.oneof(fc.constant(0), between(0, 100)),
  noRewards: rarely,
  qty: between(1, 4),
  price: fc.oneof(between(0, 9), between(10, 900), between(900, 9000)),
  prescription: fc.constantFrom(false, false, true),
});
const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), pick: fc.nat(999), ...fields }),
});
const anyBasket = {
  lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  scans: fc.array(fc.nat(99), { maxLength: 3 }),
  daysLate: fc.constantFrom(0, 0, 3, 30),
};
const anyReturn = {
  item: fc.option(
    fc.record({ sku, qty: between(1, 2), line: fc.constantFrom(undefined, undefined, 1, 2) }),
    { freq: 2 },
  ),
  withholdShortfall: fc.boolean(),
};
const anyStep = fc.oneof(
  step(7, 'sell', anyBasket),
  step(1, 'raceVoid', anyBasket),
  step(2, 'void'),
  step(1, 'changeProgramme', {
    programme: fc.record({
      pointsPerUnit: fc.constantFrom(1, 0.5, 2),
      cashbackPercent: fc.constantFrom(3, 2.25, 7),
      prescriptionsEarn: fc.boolean(),
      cashbackPaysPrescriptions: fc.boolean(),
      excludedCategories: fc.subarray(['Baby']),
    }),
  }),
  step(1, 'changeCampaign', {
    active: rarely.map((off) => !off),
    times: between(1, 3),
    percent: fc.constantFrom(0, 2.5, 10),
    skus: fc.subarray(Object.keys(PRODUCTS)),
    days: fc.constantFrom(1, 30, 300),
  }),
  step(3, 'usePoints'),
  step(1, 'spendAll'),
  step(2, 'useCashback', { value: between(100, 900) }),
  step(1, 'cancel'),
  step(5, 'takeBack', anyReturn),
  step(2, 'retry'),
  step(2, 'wait', { days: fc.constantFrom(1 / 32, 1, 9, 30, 45, 170, 340) }),
);
const anyStepAfterDeletion = fc.oneof(step(4, 'takeBack', anyReturn), step(1, 'void'));

/** Does each step to the model and to the server, and insists that they answer alike. */
function actionsOf({ shop, model, types, products, campaigns, standIn }) {
  const done = [];
  const one = (list, pick) => list[pick % list.length];
  const figuresOf = (object) => expect.objectContaining(object);

  /** `expected` is null where the model refused. */
  async function send(expected, caller, ...request) {
    const { status, body } = await caller.call('POST', ...request);
    expect(status < 300 ? body : status).toEqual(expected ?? 409);
    if (expected && request[1]) done.push({ caller, request, body });
    return body;
  }

  async function createVoucher(terms, body) {
    const voucher = model.createVoucher(terms);
    const expected = voucher && figuresOf({ expiresAt: new Date(voucher.until).toISOString() });
    const headers = { 'idempotency-key': crypto.randomUUID() };
    const { id, code } = await send(expected, shop.member, '/me/vouchers', body, headers);
    if (voucher) Object.assign(voucher, { id, code });
  }

  /** Returns the till's request, and a function that makes the same sale in the model. */
  function ringUp({ lines: picked, scans, daysLate }) {
    const scanned = scans.map((pick) => one(pick < 90 ? model.active : model.vouchers, pick));
    const vouchers = [...new Set(scanned.filter(Boolean))];
    const date = new Date(model.now - daysLate * DAY_MS);
    const lines = picked.map((each) => ({
      ...each,
      ...PRODUCTS[each.sku],
      prescription: each.prescription && !PRODUCTS[each.sku],
      off: Math.floor((each.qty * each.price * each.percentOff) / 100),
    }));
    const items = lines.map((each) => ({
      sku: each.sku,
      qty: each.qty,
      unitPrice: toDecimal(each.price),
      discount: toDecimal(each.off),
      requiresPrescription: each.prescription,
      rewards: !each.noRewards,
    }));
    const basket = shop.basket(items, vouchers, { date });
    function sellInModel() {
      const sale = model.sell(lines, vouchers, date.getTime());
      return sale && Object.assign(sale, { receiptId: basket.receiptId });
    }
    return { basket, sellInModel };
  }

  const codesOf = (vouchers) => vouchers && { activeCodes: vouchers.map(({ code }) => code) };

  const actions = {
    async sell(scan) {
      const { basket, sellInModel } = ringUp(scan);
      const sale = sellInModel();
      const expected = sale && {
        total: toDecimal(sale.paid),
        pointsEarned: sale.earned.points,
        cashbackEarned: toDecimal(sale.earned.cashback),
      };
      await send(expected && figuresOf(expected), shop.till, '/till/purchases', basket);
    },
    /** Either may come first, and the sale's response says which did. */
    async raceVoid(scan) {
      const { basket, sellInModel } = ringUp(scan);
      const [sold, voided] = await Promise.all([
        shop.till.call('POST', '/till/purchases', basket),
        setTimeout(scan.pick % 8).then(() => shop.till.post('/till/voids', basket)),
      ]);
      const sale = sold.body.error?.code === 'receipt_voided' ? null : sellInModel();
      expect(sold.status).toBe(sale ? 201 : 409);
      expect(voided).toEqual(codesOf(sale ? model.void(sale) : []));
    },
    async void({ pick }) {
      const sale = one(model.sales.slice(-2), pick);
      if (!sale) return;
      const { receiptId } = sale;
      await send(codesOf(model.void(sale)), shop.till, '/till/voids', { receiptId });
    },
    async changeProgramme({ programme }) {
      model.change('programme', programme);
      await standIn.admin.patch('/admin/programme', programme);
    },
    async changeCampaign({ pick, days, ...boost }) {
      const { id } = one(campaigns, pick);
      const ends = model.now + days * DAY_MS;
      model.change(id, { ...boost, ends });
      await standIn.admin.patch(`/admin/campaigns/${id}`, {
        active: boost.active,
        endsAt: new Date(ends),
        pointsMultiplier: boost.times,
        cashbackPercent: boost.percent,
        productIds: boost.skus.map((each) => products[each].id),
      });
    },
    usePoints: ({ pick }) => createVoucher(one(TYPES, pick), { typeId: one(types, pick).id }),
    useCashback: ({ value }) => createVoucher({ value }, { cashbackAmount: toDecimal(value) }),
    async spendAll() {
      const price = model.cashback;
      if (price < 100) return;
      await actions.useCashback({ value: price });
      const lines = [{ sku: 'A', qty: 1, price, percentOff: 0 }];
      await actions.sell({ lines, scans: [model.active.length - 1], daysLate: 0 });
    },
    async cancel({ pick }) {
      const voucher = one(model.vouchers.slice(-4), pick);
      if (!voucher) return;
      const expected = model.cancel(voucher) && figuresOf({ status: 'cancelled' });
      await send(expected, shop.member, `/me/vouchers/${voucher.id}/cancel`);
    },
    async takeBack({ pick, item, withholdShortfall }) {
      const sale = one(model.sales, pick);
      if (!sale) return;
      const undone = model.takeBack(sale, item, withholdShortfall);
      const expected = undone && {
        refund: toDecimal(undone.refund),
        pointsReversed: undone.pointsTaken,
        cashbackReversed: toDecimal(undone.cashbackTaken),
        cashbackRestored: toDecimal(undone.restored),
        cashbackShortfall: toDecimal(undone.shortfall),
        withheld: toDecimal(undone.withheld),
      };
      const request = { ...shop.returning(sale), items: item && [item], withholdShortfall };
      await send(expected, shop.till, '/till/returns', request);
    },
    async retry({ pick }) {
      const { body, caller, request } = one(done, pick) ?? {};
      if (!request) return;
      const sale = model.sales.find(({ receiptId }) => receiptId === request[1].receiptId);
      const isVoided = request[0] === '/till/purchases' && sale.activeAgain;
      await send(isVoided ? null : body, caller, ...request);
    },
    async wait({ days, pick }) {
      model.moveTo(shop.travelTo(model.now + days * DAY_MS));
      if (pick % 3 === 0) await expireAllDue(standIn.club);
    },
  };
  return actions;
}

async function expectAlike(shop, model) {
  const wallet = await shop.member.get('/me/wallet');
  expect(wallet).toMatchObject({
    pointsBalance: model.pointsBalance,
    cashbackBalance: toDecimal(model.cashback),
    cashbackEarnedTotal: toDecimal(model.earned),
    activeVouchers: model.active.toReversed().map(({ id }) => ({ id })),
  });
  const [oldest] = model.points;
  expect(wallet.nextExpiry?.expiresAt).toBe(oldest && new Date(oldest.until).toISOString());
}

describeOnEachDatabase('years of shopping', (standIn) => {
  const shop = useShop(standIn);

  it('end as an independent model says, step by step', { timeout: 0 }, async () => {
    const types = [];
    for (const { cost, percent, value, minimum, days } of TYPES) {
      const terms = percent ? { value: percent } : { kind: 'fixed', value: toDecimal(value) };
      const limits = { pointsCost: cost, minPurchase: toDecimal(minimum), validityDays: days };
      types.push(await standIn.addVoucherType({ ...terms, ...limits }));
    }

    const products = {};
    for (const [code, fields] of Object.entries(PRODUCTS)) {
      products[code] = await standIn.addProduct({ sku: code, ...fields });
    }
    const campaigns = [];
    for (const title of ['First', 'Second']) {
      const dates = { startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-01-02T00:00:00Z' };
      campaigns.push(
        await standIn.admin.post('/admin/campaigns', { title, body: title, ...dates }),
      );
    }
    const specified = await standIn.admin.get('/admin/programme');
    async function writtenOff() {
      const totals = await standIn.admin.get('/admin/liabilities');
      return [totals.pointsWrittenOff, toCents(totals.cashbackWrittenOff)];
    }

    const seen = new Set();
    const lives = fc.array(anyStep, { minLength: STEPS, maxLength: STEPS });
    const ends = fc.array(anyStepAfterDeletion, { minLength: 12, maxLength: 12 });
    const live = fc.asyncProperty(lives, ends, async (steps, lastSteps) => {
      const model = Object.assign(new MemberModel(), { seen });
      model.moveTo(shop.travelTo('2027-12-01T12:00:00Z'));
      shop.member = await shop.addMember();
      await standIn.admin.patch('/admin/programme', specified);
      for (const { id } of campaigns) {
        await standIn.admin.patch(`/admin/campaigns/${id}`, { active: false });
      }
      const actions = actionsOf({ shop, model, types, products, campaigns, standIn });
      for (const each of steps) {
        await actions[each.action](each);
        // A look applies expiry, so some steps must go without one.
        if (each.pick % 2 === 0) await expectAlike(shop, model);
      }
      await expectAlike(shop, model);

      const before = await writtenOff();
      model.deleteAccount();
      await shop.deleteAccount();
      for (const each of lastSteps) await actions[each.action](each);
      const { points, cashback } = model.writtenOff;
      expect(await writtenOff()).toEqual([before[0] + points, before[1] + cashback]);
    });
    await fc.assert(live, { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true });
    expect([...seen].sort()).toEqual([
      'boosted',
      'debt repaid',
      'earlier programme',
      'expired points counted',
      'outside rewards',
      'voucher active again',
      'voucher cancelled by a return',
      'withheld',
      'written off',
    ]);
  });
});
