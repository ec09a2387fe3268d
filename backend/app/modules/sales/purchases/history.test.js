import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { item, prescribed, useShop } from '#testing/shop';

describeOnEachDatabase(
  'history',
  (standIn) => {
    const shop = useShop(standIn);

    async function readAll(path, cursor) {
      const page = await shop.member.get(`${path}${cursor ? `&cursor=${cursor}` : ''}`);
      return [...page.items, ...(page.nextCursor ? await readAll(path, page.nextCursor) : [])];
    }

    it("follows the club's months: 2027-02-01T02:30Z is January in São Paulo", async () => {
      shop.travelTo('2027-02-10');
      const january = await shop.sell([item('1.00')], [], { date: '2027-02-01T02:30:00Z' });
      const february = await shop.sell([item('2.00')], [], { date: '2027-02-01T03:00:00Z' });
      expect(await readAll('/me/purchases?month=2027-01')).toMatchObject([january]);
      expect(await readAll('/me/purchases?month=2027-02')).toMatchObject([february]);
      expect(await shop.entries('&month=2027-01&wallet=points')).toMatchObject([{ amount: '1' }]);
      expect((await shop.member.call('GET', '/me/ledger?month=2027-13')).status).toBe(400);
    });

    it('comes in pages, newest first, with nothing missed among records of one instant', async () => {
      const ids = [];
      for (let n = 0; n < 7; n += 1) ids.unshift((await shop.sell([item('5.00')])).id);
      ids.push((await shop.sell([item('5.00')], [], { date: '2027-01-01T12:00:00Z' })).id);
      expect((await readAll('/me/purchases?limit=3')).map(({ id }) => id)).toEqual(ids);
      const entries = await readAll('/me/ledger?limit=3');
      expect(entries.map(({ purchaseId }) => purchaseId)).toEqual(ids.flatMap((id) => [id, id]));
      expect(new Set(entries.map(({ id }) => id)).size).toBe(16);
    });

    it('shows a purchase with its unit, vouchers and returns, to its buyer alone', async () => {
      const vouchers = [await shop.giftDiscount(), await shop.giftCashback('2.00')];
      const sale = await shop.sell([item('10.00', 2, { name: 'Plasters' })], vouchers);
      await shop.takeBack(sale, 1);
      expect(await shop.member.get(`/me/purchases/${sale.id}`)).toMatchObject({
        ...sale,
        unitName: 'Harbour',
        returned: 'part',
        vouchers: [
          { title: '10% off', amountUsed: '2.00' },
          { source: 'cashback', amountUsed: '2.00' },
        ],
        returns: [{ refund: '8.00', items: [{ name: 'Plasters', qty: 1 }] }],
      });
      const other = await shop.addMember();
      expect((await other.call('GET', `/me/purchases/${sale.id}`)).status).toBe(404);
    });

    it('names no prescription of a sale that was matched by tax ID alone', async () => {
      const product = await standIn.addProduct({ name: 'Sertraline', requiresPrescription: true });
      const items = [prescribed('8.00', { sku: product.sku }), item('1.00', 1, { name: 'Soap' })];
      const byTaxId = { member: { taxId: shop.member.taxId } };
      const sale = await shop.sell(items, [], byTaxId);
      await shop.takeBack(sale, 1, product.sku);

      const detail = await shop.member.get(`/me/purchases/${sale.id}`);
      expect(detail.items.map(({ name }) => name)).toEqual(['Prescription item', 'Soap']);
      const seen = JSON.stringify([detail, await readAll('/me/purchases?'), await shop.entries()]);
      for (const secret of [product.name, product.sku, product.id]) {
        expect(seen).not.toContain(secret);
      }

      const proven = await shop.sell(items, [await shop.giftCashback('1.00')], byTaxId);
      expect((await shop.member.get(`/me/purchases/${proven.id}`)).items[0].name).toBe(
        'Sertraline',
      );
    });
  },
  { env: { CLUB_TIME_ZONE: 'America/Sao_Paulo' } },
);
