import { createSigner } from 'fast-jwt';
import { jwtDecode } from 'jwt-decode';
import { expect, test } from 'vitest';
import { readValues } from '#platform/club-values-repository';
import { describeOnEachDatabase } from '#testing/each-database';
import { connectApp } from '#testing/live-app';

describeOnEachDatabase('ending sign-ins', (t) => {
  const signIn = async ({ email, password }) =>
    t.as((await t.anyone.post('/auth/sign-in', { email, password })).token);
  const statusesOf = (...devices) =>
    Promise.all(devices.map(async (device) => (await device.call('GET', '/me')).status));

  test('signing out ends that token, and no other', async () => {
    const member = await t.addMember();
    const [phone, tablet] = await Promise.all([signIn(member), signIn(member)]);
    expect((await phone.call('POST', '/auth/sign-out')).status).toBe(204);
    expect(await statusesOf(phone, tablet, member)).toEqual([401, 200, 200]);
    await tablet.post('/auth/sign-out');
    expect(await statusesOf(phone, tablet, member)).toEqual([401, 401, 200]);
  });

  test("signing out closes that token's live channel", async () => {
    const member = await t.addMember();
    const app = await connectApp(t.url, member.token);
    await app.next();
    await member.post('/auth/sign-out');
    expect(await app.closed).toBe(4401);
  });

  test('a token of version 1.0 works until it is signed out', async () => {
    const member = await t.addMember();
    const { secret } = await readValues(t.club.db.read);
    const old = t.as(createSigner({ key: secret })({ ...jwtDecode(member.token), jti: undefined }));
    expect(await statusesOf(old)).toEqual([200]);
    await old.post('/auth/sign-out');
    expect(await statusesOf(old, member)).toEqual([401, 200]);
  });

  test('a new e-mail address signs out the other devices, and this one keeps its token', async () => {
    const member = await t.addMember();
    const { password } = member;
    const tablet = await signIn(member);
    await member.patch('/me', { email: 'first@example.com', password });
    const laptop = await signIn({ email: 'first@example.com', password });
    expect(await statusesOf(member, tablet, laptop)).toEqual([200, 401, 200]);

    await member.patch('/me', { email: 'second@example.com', password });
    expect(await statusesOf(member, tablet, laptop)).toEqual([200, 401, 401]);
    await member.put('/me/password', { currentPassword: password, password: 'another one' });
    expect(await statusesOf(member)).toEqual([401]);
  });

  test('a token that outlived a change of e-mail can be signed out', async () => {
    const member = await t.addMember();
    await member.patch('/me', { email: 'third@example.com', password: member.password });
    await member.post('/auth/sign-out');
    expect(await statusesOf(member)).toEqual([401]);
  });
});
