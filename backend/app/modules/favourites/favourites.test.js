import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('favourites', (club) => {
  const idsOf = ({ items }) => items.map(({ id }) => id);

  test('acceptance 9: a bookmarked product is listed until it is unbookmarked', async () => {
    const [unit, product] = [await club.addUnit(), await club.addProduct()];
    const [member, other] = [await club.addMember({ unit }), await club.addMember()];
    const items = [{ sku: product.sku, quantity: 2 }];
    await club.admin.put('/admin/stock', { unitId: unit.id, items });
    const path = `/me/favourites/${product.id}`;
    expect(await member.get('/me/favourites')).toEqual({ items: [], nextCursor: null });

    await Promise.all([member.put(path), member.put(path)]);
    await other.delete(path);
    expect(await member.get('/me/favourites')).toEqual(
      await member.get(`/products?q=${product.sku}`),
    );
    expect(idsOf(await other.get('/me/favourites'))).toEqual([]);

    await member.delete(path);
    expect(idsOf(await member.get('/me/favourites'))).toEqual([]);
  });

  test('they page newest first, with products that left the range only if asked', async () => {
    const member = await club.addMember();
    const ids = [];
    while (ids.length < 4) {
      ids.unshift((await club.addProduct()).id);
      await member.put(`/me/favourites/${ids[0]}`);
    }
    await club.admin.patch(`/admin/products/${ids[0]}`, { active: false });
    const first = await member.get('/me/favourites?limit=2');
    const second = await member.get(`/me/favourites?cursor=${first.nextCursor}`);
    expect([...idsOf(first), ...idsOf(second)]).toEqual(ids.slice(1));
    const { items } = await member.get('/me/favourites?includeInactive=true');
    expect(items.map(({ id, active }) => [id, active])).toEqual(
      ids.map((id, at) => [id, at === 0 ? false : undefined]),
    );
    for (const id of [ids[0], 'none']) {
      expect((await member.call('PUT', `/me/favourites/${id}`)).status).toBe(404);
    }
  });

  test('deleting the account erases them', async () => {
    const member = await club.addMember();
    await member.put(`/me/favourites/${(await club.addProduct()).id}`);
    await member.delete('/me', { password: member.password });
    const left = club.club.db.read.selectFrom('favourites').selectAll();
    expect(await left.where('memberId', '=', member.id).execute()).toEqual([]);
  });
});
