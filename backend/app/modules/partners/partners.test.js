import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('partners', (t) => {
  const add = (name) =>
    t.admin.post('/admin/partners', {
      name,
      category: 'Fitness',
      benefit: '10% off',
      instructions: 'Show your card.',
    });
  const names = ({ items }) => items.map(({ name }) => name);

  test('members page through the active ones by name, whatever its case or accents', async () => {
    const member = await t.addMember();
    const [, , , gone] = await Promise.all(['Zest', 'Éclair', 'acorn', 'Birch'].map(add));
    await t.admin.patch(`/admin/partners/${gone.id}`, { active: false });

    const first = await member.get('/partners?limit=2');
    const second = await member.get(`/partners?limit=2&cursor=${first.nextCursor}`);
    expect([names(first), names(second)]).toEqual([['acorn', 'Éclair'], ['Zest']]);
    expect((await member.call('GET', `/partners/${gone.id}`)).status).toBe(404);
    expect(names(await t.admin.get('/admin/partners?active=false'))).toEqual(['Birch']);
  });

  test('a change keeps the other fields, and a new name is found', async () => {
    const partner = await add('Zinc Gym');
    const path = `/admin/partners/${partner.id}`;
    expect(await t.admin.patch(path, {})).toEqual(partner);
    expect(await t.admin.patch(path, { name: 'Zoë Pool' })).toEqual({
      ...partner,
      name: 'Zoë Pool',
    });
    expect(names(await t.admin.get('/admin/partners?q=ZOE'))).toEqual(['Zoë Pool']);
    expect((await t.admin.call('PATCH', '/admin/partners/nobody', {})).status).toBe(404);
  });
});
