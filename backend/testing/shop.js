import { afterEach, beforeEach, expect } from 'vitest';
import { audit } from '#workflows/audit';

export const item = (unitPrice, qty = 1, more = {}) => ({ sku: 'GOODS', qty, unitPrice, ...more });

export const prescribed = (unitPrice, more) =>
  item(unitPrice, 1, { sku: 'MEDICINE', requiresPrescription: true, ...more });

/** `"409 voucher_used"` for an error, and the status alone otherwise. */
export const outcome = ({ status, body }) => [status, body.error?.code].filter(Boolean).join(' ');

/**
 * Returns each test of a suite a unit, a till and a member, and a clock that stands still at
 * 10 January 2027 until `travelTo` moves it. Whatever the test does, the audit must pass after it.
 */
export function useShop(standIn) {
  let now;
  const newId = () => crypto.randomUUID();

  const shop = {
    travelTo: (instant) => (now = new Date(instant).getTime()),

    /** A member who stays signed in however far the clock moves. */
    async addMember(fields) {
      const member = await standIn.addMember(fields);
      const token = () => standIn.club.tokens.issue('member', { id: member.id, tokenVersion: 1 });
      return { ...member, ...standIn.as(token) };
    },

    basket: (items, vouchers = [], more = {}) => ({
      receiptId: newId(),
      member: { memberNumber: shop.member.memberNumber },
      items,
      voucherCodes: vouchers.map(({ code }) => code),
      ...more,
    }),
    trySale: (...basket) => shop.till.call('POST', '/till/purchases', shop.basket(...basket)),
    sell: (...basket) => shop.till.post('/till/purchases', shop.basket(...basket)),
    quote: (...basket) => shop.till.post('/till/quotes', shop.basket(...basket)),

    returning: ({ receiptId }, qty, sku = 'GOODS') => ({
      returnId: newId(),
      receiptId,
      items: qty && [{ sku, qty }],
    }),
    takeBack: (...what) => shop.till.post('/till/returns', shop.returning(...what)),

    grant: (wallet, amount, member = shop.member) =>
      standIn.admin.post(`/admin/members/${member.id}/adjustments`, {
        wallet,
        amount,
        reason: 'Goodwill',
      }),
    useCashback: (cashbackAmount) => shop.member.post('/me/vouchers', { cashbackAmount }),
    async usePoints(typeFields) {
      const type = await standIn.addVoucherType(typeFields);
      return shop.member.post('/me/vouchers', { typeId: type.id });
    },
    /** A voucher that leaves the balances as they were. */
    async giftCashback(amount) {
      await shop.grant('cashback', amount);
      return shop.useCashback(amount);
    },
    async giftDiscount(typeFields) {
      await shop.grant('points', 300);
      return shop.usePoints(typeFields);
    },
    cancel: ({ id }) => shop.member.post(`/me/vouchers/${id}/cancel`),

    statusOf: async ({ id }) => (await shop.member.get(`/me/vouchers/${id}`)).status,
    entries: async (query = '') => (await shop.member.get(`/me/ledger?limit=100${query}`)).items,
    /** `[points, cashback, total earned]` */
    async balances() {
      const me = await shop.member.get('/me');
      return [me.pointsBalance, me.cashbackBalance, me.cashbackEarnedTotal];
    },
    deleteAccount: () => shop.member.delete('/me', { password: shop.member.password }),
  };

  beforeEach(async () => {
    standIn.clock.now = () => now;
    shop.travelTo('2027-01-10T12:00:00Z');
    shop.unit = await standIn.addUnit();
    shop.till = await standIn.addTill(shop.unit);
    shop.member = await shop.addMember();
  });
  afterEach(async () => expect((await audit(standIn.club)).differences).toEqual([]));
  return shop;
}
