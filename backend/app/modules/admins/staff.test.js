import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { guardRoutes } from '#backend/entry/server/authentication';
import { forAdmin } from '#platform/http/access';
import { describeOnEachDatabase } from '#testing/each-database';
import { addStaff } from '#testing/staff';

test.each([undefined, [], ['manager']])('a route with the roles %j cannot be added', (roles) => {
  const api = Fastify();
  guardRoutes(api, {});
  expect(() => api.get('/admin/x', forAdmin({ roles }), () => {})).toThrow('staff roles');
});

describeOnEachDatabase('staff', (t) => {
  const statusOf = async (caller) => (await caller.call('GET', '/admin/me')).status;

  test('a new role, a new password and removal each end the sign-in', async () => {
    for (const change of [
      ({ id }) => t.admin.patch(`/admin/staff/${id}`, { role: 'finance' }),
      ({ id }) => t.admin.post(`/admin/staff/${id}/passwords`),
      ({ id }) => t.admin.delete(`/admin/staff/${id}`),
    ]) {
      const person = await addStaff(t, 'helpdesk');
      await t.admin.patch(`/admin/staff/${person.id}`, { role: 'helpdesk' });
      expect(await statusOf(person)).toBe(200);
      await change(person);
      expect(await statusOf(person)).toBe(401);
    }
    const { items } = await t.admin.get('/admin/changes?resource=staff');
    expect(items.filter(({ action }) => action === 'Changed a role')).toMatchObject([
      { details: { role: 'finance' }, before: { role: 'helpdesk' } },
    ]);
    expect(JSON.stringify(items)).not.toMatch(/"password"/);
  });

  test('signing out ends that token and no other', async () => {
    const person = await addStaff(t, 'finance');
    const elsewhere = t.as((await t.anyone.post('/admin/sign-in', person)).token);
    await person.post('/admin/sign-out');
    expect([await statusOf(person), await statusOf(elsewhere)]).toEqual([401, 200]);
  });

  test("the helpdesk's adjustments add up to its limit, for each person and 24 hours", async () => {
    await t.admin.patch('/admin/settings', { helpdeskCashbackLimit: 10, helpdeskPointsLimit: 100 });
    const [first, second] = [await addStaff(t, 'helpdesk'), await addStaff(t, 'helpdesk')];
    const members = await Promise.all([1, 2, 3].map(() => t.addMember()));
    const adjust = async (
      caller,
      amount,
      { wallet = 'cashback', member = members[0], key } = {},
    ) => {
      const body = { wallet, amount, reason: 'Goodwill' };
      const headers = key && { 'idempotency-key': key };
      return (await caller.call('POST', `/admin/members/${member.id}/adjustments`, body, headers))
        .status;
    };

    const racing = await Promise.all(members.map((member) => adjust(first, '4.00', { member })));
    expect(racing.sort()).toEqual([201, 201, 403]);
    expect(await adjust(first, '2.00', { key: 'last' })).toBe(201);
    expect(await adjust(first, '2.00', { key: 'last' })).toBe(200);
    expect(await adjust(first, '-0.01')).toBe(403);
    expect(await adjust(first, '101', { wallet: 'points' })).toBe(403);
    expect(await adjust(first, '100', { wallet: 'points' })).toBe(201);
    expect([await adjust(second, '10.00'), await adjust(t.admin, '500.00')]).toEqual([201, 201]);

    t.clock.advance(24 * 3_600_000);
    const nextDay = t.as((await t.anyone.post('/admin/sign-in', first)).token);
    expect(await adjust(nextDay, '10.00')).toBe(201);
    t.clock.reset();
  });

  test('the club always keeps an owner', async () => {
    const me = await t.admin.get('/admin/me');
    const refused = await t.admin.call('DELETE', `/admin/staff/${me.id}`);
    expect([refused.status, refused.body.error.code]).toEqual([409, 'last_owner']);

    const other = await addStaff(t, 'owner');
    const responses = await Promise.all([
      t.admin.call('DELETE', `/admin/staff/${other.id}`),
      other.call('PATCH', `/admin/staff/${me.id}`, { role: 'finance' }),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
