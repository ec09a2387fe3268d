import { jwtDecode } from 'jwt-decode';
import { afterEach, expect, test } from 'vitest';
import { issueResetCode } from '#backend/modules/members/reset-password';
import { isMemberNumber } from '#modules/members';
import { describeOnEachDatabase } from '#testing/each-database';

const DAY = 86_400_000;

describeOnEachDatabase('accounts', (t) => {
  afterEach(() => t.clock.reset());

  const signIn = (email, password) => t.anyone.call('POST', '/auth/sign-in', { email, password });
  const register = (fields) =>
    t.anyone.call('POST', '/auth/register', {
      name: 'Test Member',
      email: `${crypto.randomUUID()}@example.com`,
      password: 'correct horse',
      birthDate: '1950-03-10',
      taxId: crypto.randomUUID(),
      acceptTerms: true,
      ...fields,
    });

  test('a new member has nothing, a member number, and their consent on record', async () => {
    const { status, body } = await register({ name: '  Zoë  ' });
    expect(status).toBe(201);
    expect(body.member).toMatchObject({
      name: 'Zoë',
      birthDate: '1950-03-10',
      homeUnit: null,
      pointsBalance: 0,
      cashbackBalance: '0.00',
      cashbackEarnedTotal: '0.00',
      campaignPushOptIn: false,
    });
    expect(isMemberNumber(body.member.memberNumber)).toBe(true);
    const stored = await t.club.db.read
      .selectFrom('members')
      .selectAll()
      .where('id', '=', body.member.id)
      .executeTakeFirst();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect(stored).toMatchObject({ termsVersion: 1, termsAcceptedAt: stored.createdAt });
  });

  test.each([
    ['name', '   '],
    ['name', 'x'.repeat(201)],
    ['name', 'a\0b'],
    ['email', 'nobody'],
    ['password', 'short'],
    ['password', 'x'.repeat(129)],
    ['birthDate', '2999-01-01'],
    ['birthDate', '1950-02-30'],
    ['taxId', '.-'],
    ['acceptTerms', false],
  ])('a wrong %s is refused by name (%#)', async (field, value) => {
    const { status, body } = await register({ [field]: value });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('e-mail in any case and tax ID in any punctuation are taken once', async () => {
    await t.addMember({ email: 'Taken@Example.com', taxId: '123.456.789-0x' });
    const sameEmail = await register({ email: 'TAKEN@example.COM' });
    const sameTaxId = await register({ taxId: '123 456 7890X' });
    expect([sameEmail.status, sameEmail.body.error.code]).toEqual([409, 'email_taken']);
    expect([sameTaxId.status, sameTaxId.body.error.code]).toEqual([409, 'tax_id_taken']);
  });

  test('of eight who register one address at once, one succeeds', async () => {
    const tries = Array.from({ length: 8 }, () => register({ email: 'race@example.com' }));
    const statuses = (await Promise.all(tries)).map(({ status }) => status).sort();
    expect(statuses).toEqual([201, ...Array(7).fill(409)]);
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const member = await t.addMember();
    const wrong = await signIn(member.email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn('unknown@example.com', 'not the password')).body).toEqual(wrong.body);
    expect((await signIn(member.email.toUpperCase(), member.password)).status).toBe(200);
  });

  test('a token lasts 90 days', async () => {
    const member = await t.addMember();
    const { iat, exp } = jwtDecode(member.token);
    expect((exp - iat) * 1000).toBe(90 * DAY);
    t.clock.advance(89 * DAY);
    expect((await member.call('GET', '/me')).status).toBe(200);
    t.clock.advance(DAY);
    expect((await member.call('GET', '/me')).status).toBe(401);
  });

  test('changing the e-mail or tax ID needs the password, and the rest does not', async () => {
    const member = await t.addMember();
    const edited = await member.patch('/me', { name: 'New', email: member.email });
    expect(edited).toMatchObject({ name: 'New', revision: member.revision + 1 });
    const email = 'moved@example.com';
    expect((await member.call('PATCH', '/me', { email })).status).toBe(400);
    expect((await member.call('PATCH', '/me', { taxId: 'Z9', password: 'wrong' })).status).toBe(
      403,
    );
    expect(await member.patch('/me', { email, password: member.password })).toMatchObject({
      email,
    });
  });

  test('a member cannot set their own balance', async () => {
    const member = await t.addMember();
    const response = await member.patch('/me', { pointsBalance: 9, cashbackBalance: '9.00' });
    expect(response).toMatchObject({ pointsBalance: 0, cashbackBalance: '0.00' });
  });

  test('a new password signs out every other device', async () => {
    const member = await t.addMember();
    const change = { currentPassword: member.password, password: 'another password' };
    const { token } = await member.put('/me/password', change);
    expect((await member.call('GET', '/me')).status).toBe(401);
    expect((await t.as(token).call('GET', '/me')).status).toBe(200);
    expect((await signIn(member.email, member.password)).status).toBe(401);
  });

  test('a reset code works once, for its own member, for 30 minutes', async () => {
    const [member, other] = [await t.addMember(), await t.addMember()];
    const reset = ({ email }, { code }) =>
      t.anyone.call('POST', '/auth/password-resets', { email, code, password: 'a new password' });

    const lapsed = await issueResetCode(t.club, member.id);
    t.clock.advance(30 * 60_000);
    expect((await reset(member, lapsed)).status).toBe(400);

    const fresh = await issueResetCode(t.club, member.id);
    expect((await reset(other, fresh)).status).toBe(400);
    expect((await reset(member, fresh)).status).toBe(200);
    expect((await reset(member, fresh)).status).toBe(400);
    expect((await member.call('GET', '/me')).status).toBe(401);
    expect((await signIn(member.email, 'a new password')).status).toBe(200);
  });

  test('after deleting, the same person can join again and inherits nothing', async () => {
    const member = await t.addMember();
    expect((await member.call('DELETE', '/me', { password: 'wrong' })).status).toBe(403);
    expect((await member.call('DELETE', '/me', { password: member.password })).status).toBe(204);
    expect((await member.call('GET', '/me')).status).toBe(401);
    const again = await t.addMember({ email: member.email, taxId: member.taxId });
    expect(again.id).not.toBe(member.id);
    expect(again.memberNumber).not.toBe(member.memberNumber);
  });

  test('consent names the terms that the operator last published', async () => {
    await t.admin.put('/admin/terms', { text: 'New terms.' });
    expect(await t.anyone.get('/club/terms')).toEqual({ version: 2, text: 'New terms.' });
  });
});
