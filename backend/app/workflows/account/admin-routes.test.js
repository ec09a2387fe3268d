import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('members in the back-office', (t) => {
  /** Every page of a search, two at a time. */
  async function find(q, cursor) {
    const query = new URLSearchParams({ q, limit: 2, ...(cursor && { cursor }) });
    const { items, nextCursor } = await t.admin.get(`/admin/members?${query}`);
    return [...items.map(({ name }) => name), ...(nextCursor ? await find(q, nextCursor) : [])];
  }

  test('are found by the start of any words of the name, each member once', async () => {
    const names = ['Ana Andrade', 'André O’Neil-Díaz', 'Joana Anjos', 'Bo Andrade', '王 小明'];
    for (const name of names) await t.addMember({ name });

    expect(await find('an')).toEqual([
      'Ana Andrade',
      'Bo Andrade',
      'André O’Neil-Díaz',
      'Joana Anjos',
    ]);
    expect(await find('ANDRADE, bo')).toEqual(['Bo Andrade']);
    expect(await find("diaz o'neil")).toEqual(['André O’Neil-Díaz']);
    expect(await find('小')).toEqual(['王 小明']);
    expect(await find('%')).toEqual([]);
    expect(await find('')).toEqual(names.toReversed());
  });

  test('are found by e-mail, member number or tax ID, however they are typed', async () => {
    const name = 'Coded Member';
    const member = await t.addMember({ name, email: 'c.m@example.com', taxId: '123.456-7X' });
    const spaced = member.memberNumber.replace(/(\d{4})/g, '$1 ');
    for (const q of ['C.M@Example.com', 'c.m@ex', spaced, '1234567x']) {
      expect(await find(q)).toEqual([name]);
    }
  });

  test('are found under a new name only, and not at all once deleted', async () => {
    const member = await t.addMember({ name: 'Quentin Before' });
    await member.patch('/me', { name: 'Quentin After' });
    expect([await find('before'), await find('after')]).toEqual([[], ['Quentin After']]);
    const { members } = await t.admin.get('/admin/overview');

    await member.delete('/me', { password: member.password });
    const words = t.club.db.read.selectFrom('memberNameWords').selectAll();
    expect(await words.where('memberId', '=', member.id).execute()).toEqual([]);
    expect((await t.admin.get('/admin/overview')).members).toBe(members - 1);
    for (const [method, path] of [
      ['GET', ''],
      ['POST', '/reset-codes'],
      ['DELETE', '/tax-id'],
    ]) {
      expect((await t.admin.call(method, `/admin/members/${member.id}${path}`)).status).toBe(404);
    }
  });

  test('an issued code lets the member choose a new password', async () => {
    const { id, email } = await t.addMember();
    const { code } = await t.admin.post(`/admin/members/${id}/reset-codes`);
    await t.anyone.post('/auth/password-resets', { email, code, password: 'a new password' });
    const { member } = await t.anyone.post('/auth/sign-in', { email, password: 'a new password' });
    expect(member.id).toBe(id);
  });

  test('a released tax ID earns for its next owner, and its last one keeps their balance', async () => {
    const till = await t.addTill(await t.addUnit());
    const first = await t.addMember({ taxId: '555-1' });
    await till.sell(first, '10.00');
    const released = await t.admin.delete(`/admin/members/${first.id}/tax-id`);
    expect(released).toMatchObject({ taxId: null, pointsBalance: 10 });

    const owner = await t.addMember({ taxId: '5551' });
    await till.sell(owner, '25.00', { member: { taxId: '555-1' } });
    expect((await t.admin.get(`/admin/members/${owner.id}`)).pointsBalance).toBe(25);
    expect((await first.get('/me')).pointsBalance).toBe(10);
  });
});
