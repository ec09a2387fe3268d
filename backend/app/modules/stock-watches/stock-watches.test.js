import { expect, test } from 'vitest';
import { DAY_MS } from '#platform/calendar';
import { describeOnEachDatabase } from '#testing/each-database';
import { deleteFinishedWatches, listWatchesOf, MAX_WATCHES } from './watches.js';

describeOnEachDatabase('stock watches', (club) => {
  async function waitingMember() {
    const [unit, product] = await Promise.all([club.addUnit(), club.addProduct()]);
    const [member, till] = await Promise.all([club.addMember({ unit }), club.addTill(unit)]);
    const report = (quantity) =>
      till.put('/till/stock', { items: [{ sku: product.sku, quantity }] });
    const path = `/me/stock-watches/${product.id}`;
    await report(0);
    await Promise.all([member.put(path), member.put(path)]);
    return {
      unit,
      product,
      member,
      path,
      report,
      watches: async () => (await member.get('/me/stock-watches')).items,
      inbox: async () => (await member.get('/me/messages?include=back_in_stock')).items,
      stored: () => listWatchesOf(club.club.db.read, member.id),
    };
  }

  const stockAt = (unit, { sku }) =>
    club.admin.put('/admin/stock', { unitId: unit.id, items: [{ sku, level: 'in_stock' }] });

  test.each([
    ['a till', ({ report }) => report(2)],
    ['the back-office', ({ unit, product }) => stockAt(unit, product)],
    [
      'an import',
      ({ unit, product }) =>
        club.admin.post(
          '/admin/imports/stock',
          Buffer.from(`unit,sku,quantity\n${unit.code},${product.sku},9`),
          { 'content-type': 'text/csv' },
        ),
    ],
  ])('stock from %s gives one message, to a member who takes no campaigns', async (_, restock) => {
    const shop = await waitingMember();
    const { unit, product, member, watches, inbox } = shop;
    await stockAt(await club.addUnit(), product);
    expect(await watches()).toMatchObject([{ product: { id: product.id }, back: false }]);
    expect(await inbox()).toEqual([]);

    await restock(shop);
    const messages = await inbox();
    expect(messages).toMatchObject([
      {
        kind: 'back_in_stock',
        productId: product.id,
        title: 'Back in stock at Harbour',
        body: product.name,
      },
    ]);
    await (await club.addMember()).delete(`/me/messages/${messages[0].id}`);
    expect(await inbox()).toEqual(messages);

    await member.delete(`/me/messages/${messages[0].id}`);
    expect(await inbox()).toEqual([]);
    expect(await watches()).toMatchObject([{ unit: { id: unit.id, name: 'Harbour' }, back: true }]);
  });

  test('an app that knows only campaigns is not given the message', async () => {
    const { member, report, inbox } = await waitingMember();
    await member.patch('/me', { campaignPushOptIn: true });
    await report(9);
    expect((await member.get('/me/messages')).items).toEqual([]);
    expect(await inbox()).toHaveLength(1);
  });

  test('what sold out again is not announced, and only a new watch gives a second message', async () => {
    const { member, path, report, watches, inbox } = await waitingMember();
    await report(1);
    await report(0);
    expect(await inbox()).toEqual([]);

    await report(1);
    const [first] = await inbox();
    await member.delete(`/me/messages/${first.id}`);
    await report(0);
    expect(await watches()).toEqual([]);
    await report(1);
    expect(await inbox()).toEqual([]);

    await report(0);
    await member.put(path);
    await member.delete(`/me/messages/${first.id}`);
    await report(1);
    expect(await inbox()).toMatchObject([{ id: expect.not.stringMatching(first.id) }]);
  });

  test('a watch stays with its unit when the home unit changes, until it is asked for again', async () => {
    const { unit, product, member, path, watches } = await waitingMember();
    const other = await club.addUnit();
    await stockAt(other, product);
    await member.put('/me/home-unit', { unitId: other.id });
    expect(await watches()).toMatchObject([{ unit: { id: unit.id }, back: false }]);
    await member.put(path);
    expect(await watches()).toMatchObject([{ unit: { id: other.id }, back: true }]);
  });

  test('nothing is announced of a withdrawn product or a closed unit', async () => {
    const { unit, product, member, path, report, inbox } = await waitingMember();
    const watchAt = async ({ id }) => (await member.call('PUT', `${path}?unitId=${id}`)).status;
    await report(9);
    await club.admin.patch(`/admin/products/${product.id}`, { active: false });
    expect([await inbox(), await watchAt(unit)]).toEqual([[], 404]);

    await club.admin.patch(`/admin/products/${product.id}`, { active: true });
    await club.admin.patch(`/admin/units/${unit.id}`, { active: false });
    expect([await inbox(), await watchAt(unit)]).toEqual([[], 409]);
    expect(await watchAt({ id: 'none' })).toBe(404);
    expect((await (await club.addMember()).call('PUT', path)).status).toBe(400);
  });

  test('a member waits for a limited number of products, and can cancel', async () => {
    const { member, path } = await waitingMember();
    const watchAnother = async () =>
      member.call('PUT', `/me/stock-watches/${(await club.addProduct()).id}`);
    const results = await Promise.all(Array.from({ length: MAX_WATCHES }, watchAnother));
    expect(results.filter(({ status }) => status !== 204)).toMatchObject([
      { status: 409, body: { error: { code: 'too_many_watches' } } },
    ]);
    await member.delete(path);
    expect((await watchAnother()).status).toBe(204);
  });

  test('a watch is erased a week after its message, or with the account', async () => {
    const [told, waiting] = [await waitingMember(), await waitingMember()];
    await told.report(9);
    await told.member.delete(`/me/messages/${(await told.inbox())[0].id}`);
    const tidyAfter = (days) =>
      club.club.db.write((tx) => deleteFinishedWatches(tx, club.clock.now() + days * DAY_MS));
    await tidyAfter(6);
    expect(await told.stored()).toHaveLength(1);
    await tidyAfter(8);
    expect(await told.stored()).toEqual([]);

    expect(await waiting.stored()).toMatchObject([{ sku: waiting.product.sku, notifiedAt: null }]);
    await waiting.member.delete('/me', { password: waiting.member.password });
    expect(await waiting.stored()).toEqual([]);
  });
});
