import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { startStandIn } from '#testing/stand-in';

describeOnEachDatabase("the club's settings", (t) => {
  const register = (email, taxId) =>
    t.anyone.call('POST', '/auth/register', {
      name: 'Ana',
      email,
      password: 'correct horse',
      birthDate: '1950-03-10',
      taxId,
      acceptTerms: true,
    });

  test('a tax ID is needed to join until an owner says otherwise', async () => {
    expect(await t.anyone.get('/club')).toMatchObject({
      taxIdRequired: true,
      taxIdLabel: 'Tax ID',
    });
    await t.admin.patch('/admin/settings', { taxIdLabel: 'CPF' });
    expect((await register('a@example.com')).body.error.fields).toEqual({
      taxId: 'Enter your CPF.',
    });

    await t.admin.patch('/admin/settings', { taxIdRequired: false });
    for (const [index, none] of [undefined, null, ' '].entries()) {
      expect((await register(`n${index}@example.com`, none)).body.member.taxId).toBeNull();
    }
    expect((await register('b@example.com', '1-2')).status).toBe(201);
    expect((await register('c@example.com', '12')).status).toBe(409);
  });

  test("they reach every server, without the helpdesk's limits, and outlast a restart", async () => {
    async function clubOnServerNamed(name, work) {
      const server = await startStandIn({ env: { ...t.sandbox.env, CLUB_NAME: name } });
      await work?.();
      return server.anyone.get('/club').finally(server.close);
    }
    const changes = { name: 'Quay Club', contactPhone: '0117 000', minAppVersion: '1.2.0' };
    const seen = await clubOnServerNamed('First', () => t.admin.patch('/admin/settings', changes));
    expect(seen).toMatchObject(changes);
    expect(JSON.stringify(seen)).not.toContain('helpdesk');
    expect((await clubOnServerNamed('First')).name).toBe('Quay Club');
    expect((await clubOnServerNamed('Second')).name).toBe('Second');
  });
});
