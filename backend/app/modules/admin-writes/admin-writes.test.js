import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

// For each resource: a new record, and a text field of it.
const RECORDS = {
  units: [{ name: 'Quay', address: '1 Quay', city: 'Bath' }, 'name'],
  products: [{ sku: 'A1', name: 'Gauze', price: '1.50' }, 'name'],
  partners: [{ name: 'Gym', benefit: 'A towel' }, 'name'],
  campaigns: [
    { title: 'Sun', body: 'Care', startsAt: '2000-01-01T00:00Z', endsAt: '2999-01-01T00:00Z' },
    'title',
  ],
  'voucher-types': [
    { title: 'Two off', kind: 'fixed', value: '2.00', pointsCost: 100, validityDays: 30 },
    'title',
  ],
};

describeOnEachDatabase("administrators' saves", (t) => {
  test.each(Object.entries(RECORDS))(
    '%s are created once, and a stale save is refused',
    async (resource, [fields, name]) => {
      const list = `/admin/${resource}`;
      const create = (body) => t.admin.call('POST', list, body, { 'idempotency-key': resource });
      const tries = await Promise.all([create(fields), create(fields), create(fields)]);
      expect(tries.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
      const record = tries[0].body;
      for (const { body } of tries) expect(body).toEqual(record);
      expect((await create({ ...fields, [name]: 'Other' })).status).toBe(409);
      expect((await t.admin.get(list)).items).toHaveLength(1);

      const path = `${list}/${record.id}`;
      const save = (value) =>
        t.admin.call('PATCH', path, { [name]: value, expected: { [name]: record[name] } });
      const saves = await Promise.all([save('Mine'), save('Yours')]);
      const [won, lost] = saves.sort((a, b) => a.status - b.status);
      expect([won.status, lost.status, lost.body.error.code]).toEqual([200, 409, 'stale_record']);
      expect(await t.admin.get(path)).toEqual(won.body);
      // The winner's retry, and a save that changes nothing.
      expect((await save(won.body[name])).status).toBe(200);
      await t.admin.patch(path, { active: true });

      expect((await t.admin.get(`/admin/changes?resource=${resource}`)).items).toMatchObject([
        { details: { [name]: won.body[name] }, before: { [name]: record[name] } },
        { action: expect.stringMatching(/^Added/), recordId: record.id },
      ]);
    },
  );

  test('a refused creation does not use up its key', async () => {
    const create = (sku) =>
      t.admin.call(
        'POST',
        '/admin/products',
        { sku, name: 'Tape', price: 1 },
        { 'idempotency-key': 'k' },
      );
    const { sku } = await t.addProduct();
    expect([(await create(sku)).status, (await create('FREE')).status]).toEqual([409, 201]);
  });
});
