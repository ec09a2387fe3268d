import Fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openClub } from '#backend/entry/open-club';
import { guardRoutes } from '#backend/entry/server/authentication';
import { readSettings } from '#platform/settings';
import { describeOnEachDatabase } from '#testing/each-database';
import { sandboxForTest, serverForTest } from '#testing/scoped';
import { fillSmallClub } from '#testing/small-club';
import { startStandIn } from '#testing/stand-in';

const MINUTE = 60_000;

async function statusesOf(count, call) {
  const statuses = [];
  for (let n = 0; n < count; n += 1) statuses.push((await call(n)).status);
  return statuses;
}

describeOnEachDatabase(
  'rate limits',
  (t) => {
    const from = (address, path, body) =>
      t.anyone.call('POST', path, body, { 'x-forwarded-for': address });

    test('someone guessing a password is stopped, and its owner is not', async () => {
      const { email, password } = await t.addMember();
      const guess = () => from('192.0.2.1', '/auth/sign-in', { email, password: 'guess' });
      const atOnce = await Promise.all(Array.from({ length: 20 }, guess));
      expect(atOnce.filter(({ status }) => status === 401)).toHaveLength(10);
      const { status, headers, body } = await guess();
      expect([status, body.error.code]).toEqual([429, 'too_many_tries']);
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(300);

      expect((await from('192.0.2.2', '/auth/sign-in', { email, password })).status).toBe(200);
      t.clock.advance(5 * MINUTE);
      expect((await from('192.0.2.1', '/auth/sign-in', { email, password })).status).toBe(200);
    });

    test('guesses from many addresses are stopped too, for five minutes', async () => {
      const { email, password } = await t.addMember();
      const guess = (n) => from(`198.51.100.${n}`, '/auth/sign-in', { email, password: 'guess' });
      expect(await statusesOf(51, guess)).toEqual([...Array(50).fill(401), 429]);
      t.clock.advance(5 * MINUTE);
      expect((await from('192.0.2.3', '/auth/sign-in', { email, password })).status).toBe(200);
    });

    test('right passwords are never counted', async () => {
      const { email, password } = await t.addMember();
      const signIn = () => from('192.0.2.4', '/auth/sign-in', { email, password });
      expect(await statusesOf(12, signIn)).toEqual(Array(12).fill(200));
    });

    test('reset codes can be neither asked for nor guessed without end', async () => {
      const email = 'nobody@example.com';
      const ask = () => from('192.0.2.5', '/auth/password-reset-codes', { email });
      expect(await statusesOf(6, ask)).toEqual([...Array(5).fill(202), 429]);
      const guess = (n) =>
        from('192.0.2.5', '/auth/password-resets', { email, code: `${n}`, password: 'a new one' });
      expect(await statusesOf(11, guess)).toEqual([...Array(10).fill(400), 429]);
    });

    test('one address cannot register without end', async () => {
      const { email, taxId, name, birthDate, password } = await t.addMember();
      const taken = { email, taxId, name, birthDate, password, acceptTerms: true };
      const statuses = await statusesOf(101, () => from('192.0.2.6', '/auth/register', taken));
      expect(statuses).toEqual([...Array(100).fill(409), 429]);
    });
  },
  { env: { RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' } },
);

describe('serve', () => {
  test("starts empty, without the stand-in's switches or metrics", async () => {
    const server = await serverForTest(await sandboxForTest());
    expect((await server.admin.get('/admin/units')).items).toEqual([]);
    expect((await server.anyone.get('/club')).demo).toBe(false);
    expect((await server.setFaults({ status: 409 })).status).toBe(404);
    expect((await server.moveClock({ advanceMs: 1 })).status).toBe(404);
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('shows metrics only to the holder of METRICS_TOKEN', async () => {
    const METRICS_TOKEN = 'a-long-enough-token';
    const { url, anyone } = await serverForTest(await sandboxForTest(), { env: { METRICS_TOKEN } });
    await anyone.get('/club');
    const scrape = (token) =>
      fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
    expect((await scrape('wrong')).status).toBe(401);
    expect(await (await scrape(METRICS_TOKEN)).text()).toContain(
      'http_request_duration_seconds_count{method="GET",route="/api/v1/club",status="200"} 1',
    );
  });

  test('keeps its secret, time zone and currency from the first start', async () => {
    const { env } = await sandboxForTest();
    const first = await openClub(
      readSettings({ ...env, CLUB_TIME_ZONE: 'Pacific/Auckland', CURRENCY: 'nzd' }),
    );
    const token = first.tokens.issue('member', { id: 'someone', tokenVersion: 1 });
    await first.close();
    const second = await openClub(readSettings(env));
    onTestFinished(() => second.close());
    expect(second.settings).toMatchObject({ timeZone: 'Pacific/Auckland', currency: 'NZD' });
    expect(second.tokens.read('member', token).sub).toBe('someone');
  });
});

test('a route that names no audience stops the server from starting', () => {
  const api = Fastify();
  guardRoutes(api, {});
  expect(() => api.get('/forgotten', () => 'open')).toThrow(/does not say who may call it/);
});

test('answers carry security headers, and bad bodies get the one error shape', async () => {
  const t = await startStandIn();
  onTestFinished(() => t.close());
  const post = (body, type = 'application/json') =>
    fetch(`${t.url}/api/v1/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
  const responses = [
    [await post('{"email":'), 400],
    [await post('<a/>', 'text/xml'), 400],
    [await post('{"__proto__":{"admin":true}}'), 400],
    [await post(JSON.stringify({ email: 'x'.repeat(1_100_000) })), 413],
    [await fetch(`${t.url}/api/v1/nothing`), 404],
  ];
  for (const [response, status] of responses) {
    expect(response.status).toBe(status);
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect((await response.json()).error).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
});

test('the log holds no personal data, even of a request that fails', async () => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const t = await startStandIn({ env: { LOG_LEVEL: 'debug' }, logStream });
  onTestFinished(() => t.close());
  const { member, till, voucher } = await fillSmallClub(t);
  await member.get('/products?q=haemorrhoids');
  await till.post('/till/voucher-checks', { code: voucher.code });
  await t.club.db.write((tx) => tx.schema.alterTable('members').renameTo('broken').execute());
  expect((await member.call('GET', '/products?q=haemorrhoids')).status).toBe(500);
  await t.anyone.call('POST', '/auth/sign-in', { email: member.email, password: member.password });

  expect(log).toContain('A request failed');
  const { email, taxId, token, password, memberNumber } = member;
  for (const secret of [
    email,
    taxId,
    token,
    password,
    memberNumber,
    till.key,
    voucher.code,
    'haemo',
  ]) {
    expect(log).not.toContain(secret);
  }
});
