import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '#platform/calendar';
import { toDecimal } from '#shared/money';
import { MemberModel } from '#testing/club-model';
import { describeOnEachDatabase } from '#testing/each-database';
import { useShop } from '#testing/shop';
import { expireAllDue } from './expiry.js';

// SIMULATION_RUNS=200 SIMULATION_SEED=7 makes a longer or another search.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 6);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS = 120;

const TYPES = [
  { cost: 60, percent: 15, minimum: 0, days: 400 },
  { cost: 150, value: 700, minimum: 2000, days: 45 },
  { cost: 400, value: 9000, minimum: 0, days: 90 },
];

const between = (min, max) => fc.integer({ min, max });
const sku = fc.constantFrom('A', 'B', 'C');
const line = fc.record({
  sku,
  qty: between(1, 4),
  price: fc.oneof(between(0, 9), between(10, 900), between(900, 9000)),
  prescription: fc.constantFrom(false, false, true),
});
const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), pick: fc.nat(999), ...fields }),
});
const anyStep = fc.oneof(
  step(6, 'sell', {
    lines: fc.array(line, { minLength: 1, maxLength: 4 }),
    scans: fc.array(fc.nat(99), { maxLength: 3 }),
    daysLate: fc.constantFrom(0, 0, 3, 30),
  }),
  step(3, 'usePoints'),
  step(2, 'useCashback', { value: between(100, 900) }),
  step(1, 'cancel'),
  step(5, 'takeBack', { item: fc.option(fc.record({ sku, qty: between(1, 3) }), { freq: 2 }) }),
  step(2, 'retry'),
  step(2, 'wait', { days: fc.constantFrom(1, 1, 9, 30, 45, 170) }),
);

/** Does each step to the model and to the server, and insists that they answer alike. */
function actionsOf({ shop, model, types, club }) {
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

  return {
    async sell({ lines, scans, daysLate }) {
      const scanned = scans.map((pick) => one(pick < 90 ? model.active : model.vouchers, pick));
      const vouchers = [...new Set(scanned.filter(Boolean))];
      const date = new Date(model.now - daysLate * DAY_MS);
      const sale = model.sell(lines, vouchers, date.getTime());
      const items = lines.map(({ price, prescription, ...item }) => ({
        ...item,
        unitPrice: toDecimal(price),
        requiresPrescription: prescription,
      }));
      const basket = shop.basket(items, vouchers, { date });
      const expected = sale && figuresOf({ total: toDecimal(sale.paid) });
      await send(expected, shop.till, '/till/purchases', basket);
      if (sale) sale.receiptId = basket.receiptId;
    },
    usePoints: ({ pick }) => createVoucher(one(TYPES, pick), { typeId: one(types, pick).id }),
    useCashback: ({ value }) => createVoucher({ value }, { cashbackAmount: toDecimal(value) }),
    async cancel({ pick }) {
      const voucher = one(model.vouchers.slice(-4), pick);
      if (!voucher) return;
      const expected = model.cancel(voucher) && figuresOf({ status: 'cancelled' });
      await send(expected, shop.member, `/me/vouchers/${voucher.id}/cancel`);
    },
    async takeBack({ pick, item }) {
      const sale = one(model.sales, pick);
      if (!sale) return;
      const undone = model.takeBack(sale, item);
      const expected =
        undone &&
        figuresOf({
          refund: toDecimal(undone.refund),
          pointsReversed: undone.pointsTaken,
          cashbackReversed: toDecimal(undone.cashbackOwed),
          cashbackRestored: toDecimal(undone.restored),
        });
      await send(expected, shop.till, '/till/returns', shop.returning(sale, item?.qty, item?.sku));
    },
    async retry({ pick }) {
      const earlier = one(done, pick);
      if (earlier) await send(earlier.body, earlier.caller, ...earlier.request);
    },
    async wait({ days, pick }) {
      model.moveTo(shop.travelTo(model.now + days * DAY_MS));
      if (pick % 3 === 0) await expireAllDue(club);
    },
  };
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

    const seen = new Set();
    const lives = fc.array(anyStep, { minLength: STEPS, maxLength: STEPS });
    const live = fc.asyncProperty(lives, async (steps) => {
      const model = Object.assign(new MemberModel(), { seen });
      model.moveTo(shop.travelTo('2027-12-01T12:00:00Z'));
      shop.member = await shop.addMember();
      const actions = actionsOf({ shop, model, types, club: standIn.club });
      for (const each of steps) {
        await actions[each.action](each);
        // A look applies expiry, so some steps must go without one.
        if (each.pick % 2 === 0) await expectAlike(shop, model);
      }
      await expectAlike(shop, model);
    });
    await fc.assert(live, { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true });
    expect([...seen].sort()).toEqual([
      'debt repaid',
      'expired points counted',
      'voucher cancelled by a return',
    ]);
  });
});
