import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sql } from 'kysely';
import { runNightlyJob } from '#backend/entry/jobs/nightly';
import { DAY_MS } from '#platform/calendar';
import { openDatabase } from '#platform/database/database';
import { ENGINES } from '#testing/databases';
import { connectApp } from '#testing/live-app';
import { runCommand } from '#testing/processes';
import { keepSelling, purchaseIdsOf, sandboxForTest, serverForTest } from '#testing/scoped';
import { startStandIn } from '#testing/stand-in';
import { startProxy } from '#testing/tcp-proxy';
import { startPostgres } from '../../scripts/postgres.js';

async function shop(sandbox, options) {
  const server = await serverForTest(sandbox, options);
  const unit = await server.addUnit();
  return { server, till: await server.addTill(unit), member: await server.addMember({ unit }) };
}

const saleOf = (member, receiptId) => ({
  receiptId,
  member: { memberNumber: member.memberNumber },
  items: [{ sku: 'GOODS', qty: 1, unitPrice: '10.00' }],
});

describe.each(ENGINES)('on %s', (engine) => {
  test('shutting down finishes the sale that is under way', async () => {
    const sandbox = await sandboxForTest(engine);
    const { server, till, member } = await shop(sandbox);
    const sale = request(`${server.url}/api/v1/till/purchases`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${till.key}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(sale, 'continue');
    const exited = server.stop();
    const isListening = () => fetch(`${server.url}/health`).then(Boolean, () => false);
    await expect.poll(isListening, { timeout: 20_000 }).toBe(false);

    const [response] = await once(sale.end(JSON.stringify(saleOf(member, 'LATE'))), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await exited).toBe(0);
    const again = await serverForTest(sandbox);
    expect((await again.as(member.token).get('/me')).pointsBalance).toBe(10);
  });

  test('a database from a newer version is refused', async () => {
    const sandbox = await sandboxForTest(engine);
    await runCommand(sandbox, ['admin', 'list']);
    const db = openDatabase({
      dataDir: sandbox.env.DATA_DIR,
      databaseUrl: sandbox.env.DATABASE_URL,
    });
    const later = { name: '999-from-the-future', timestamp: '2999-01-01T00:00:00.000Z' };
    await db.write((tx) => tx.insertInto('kysely_migration').values(later).execute());
    await db.close();
    const { code, stderr } = await runCommand(sandbox, ['serve']);
    expect([code, stderr]).toEqual([1, expect.stringMatching(/^This database .* newer version/)]);
  });
});

test('a connection that sends nothing does not keep the server from stopping', async () => {
  const server = await serverForTest(await sandboxForTest());
  const idle = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => idle.destroy());
  await once(idle, 'connect');
  await fetch(`${server.url}/health`);
  expect(await server.stop()).toBe(0);
});

test.runIf(process.platform === 'linux')(
  'on a full disk a member signs in and sees due expiry, and health tells',
  async () => {
    const sandbox = await sandboxForTest();
    const earlier = await startStandIn({ env: sandbox.env });
    await runNightlyJob(earlier.club);
    earlier.clock.advance(-400 * DAY_MS);
    const { email, password, ...buyer } = await earlier.addMember();
    await (await earlier.addTill(await earlier.addUnit())).sell(buyer, '120.00');
    await earlier.close();

    const server = await serverForTest(sandbox, { env: { RATE_LIMITS: 'on' } });
    server.setDiskFull(true);

    const signedIn = await server.anyone.post('/auth/sign-in', { email, password });
    const reader = server.as(signedIn.token);
    expect(signedIn.member.pointsBalance).toBe(0);
    expect(await reader.get('/me/wallet')).toMatchObject({
      pointsBalance: 0,
      cashbackBalance: '3.60',
      nextExpiry: null,
    });
    expect((await reader.get('/me/ledger')).items[0]).toMatchObject({
      kind: 'points_expire',
      amount: '-120',
    });

    const health = await fetch(`${server.url}/health`);
    expect([health.status, (await health.json()).error.code]).toEqual([503, 'storage_full']);
    server.setDiskFull(false);
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  },
);

test('a full disk refuses the sale, and keeps every earlier one', async () => {
  const sandbox = await sandboxForTest();
  // A limit on file size fails a write as a full disk does, and needs no rights to set.
  const command = ['bash', '-c', 'ulimit -f 2500 && exec "$@"', 'bash', process.execPath];
  const { server, till, member } = await shop(sandbox, { command });
  const selling = keepSelling(till, member);
  await expect.poll(() => server.log(), { timeout: 60_000 }).toMatch(/SQLITE_(FULL|IOERR)/);
  const acknowledged = await selling.stop();

  let refused;
  for (let n = 0; !refused; n += 1) {
    const response = await till.call('POST', '/till/purchases', saleOf(member, `FULL-${n}`));
    if (response.status === 201) acknowledged.push(response.body.id);
    else refused = response;
  }
  expect([refused.status, refused.body.error.code]).toEqual([503, 'storage_full']);
  expect((await member.get('/me')).pointsBalance).toBe(acknowledged.length * 10);
  await server.stop('SIGKILL');

  expect((await runCommand(sandbox, ['audit'])).code).toBe(0);
  const again = await serverForTest(sandbox);
  expect((await purchaseIdsOf(again.as(member.token))).sort()).toEqual(acknowledged.sort());
});

test('losing PostgreSQL gives 503, and the server recovers by itself', async ({ skip }) => {
  const postgres = await startPostgres();
  skip(!postgres, 'PostgreSQL is not installed');
  onTestFinished(() => postgres.remove());
  const sandbox = await sandboxForTest();
  sandbox.env.DATABASE_URL = postgres.url;
  const { server, till, member } = await shop(sandbox);
  const health = async () => (await fetch(`${server.url}/health`)).status;

  postgres.halt();
  expect(await health()).toBe(503);
  const refused = await till.call('POST', '/till/purchases', saleOf(member, 'OUTAGE'));
  expect([refused.status, refused.body.error.code]).toEqual([503, 'unavailable']);
  expect((await member.call('GET', '/me')).status).toBe(503);
  expect((await runCommand(sandbox, ['audit'])).stderr).toMatch(/^Cannot reach the database/);

  postgres.start();
  await expect.poll(health, { timeout: 20_000 }).toBe(200);
  await till.post('/till/purchases', saleOf(member, 'OUTAGE'));
  expect((await member.get('/me')).pointsBalance).toBe(10);
});

describe.runIf(ENGINES.includes('postgres'))("PostgreSQL's connections", () => {
  const soon = { timeout: 40_000 };

  test('that go silent give 503, and are replaced, the one for events too', async () => {
    const sandbox = await sandboxForTest('postgres');
    const url = new URL(sandbox.env.DATABASE_URL);
    const proxy = await startProxy(url.port);
    onTestFinished(proxy.close);
    const other = await serverForTest(sandbox);
    const DATABASE_URL = Object.assign(url, { port: proxy.port }).href;
    const { server, till, member } = await shop(sandbox, { env: { DATABASE_URL } });
    const selling = keepSelling(till, member);
    await expect.poll(() => selling.acknowledged.length, soon).toBeGreaterThan(10);

    proxy.silence();
    const refused = await till.call('POST', '/till/purchases', saleOf(member, 'FAILOVER'));
    expect([refused.status, refused.body.error.code]).toEqual([503, 'unavailable']);
    await selling.stop();

    proxy.resume();
    const sell = async () =>
      (await till.call('POST', '/till/purchases', saleOf(member, 'FAILOVER'))).status;
    await expect.poll(sell, soon).toBe(201);

    const listeners = async () => {
      const db = openDatabase({ databaseUrl: sandbox.env.DATABASE_URL });
      const query = sql`select from pg_stat_activity where datname = current_database()
        and application_name = 'pharmacy-club events'`;
      return (await query.execute(db.read).finally(db.close)).rows.length;
    };
    // The other server's, the silent one, and its replacement.
    await expect.poll(listeners, soon).toBeGreaterThanOrEqual(3);
    const app = await connectApp(server.url, member.token);
    onTestFinished(() => app.socket.terminate());
    await app.next();
    await other.as(till.key).post('/till/purchases', saleOf(member, 'ELSEWHERE'));
    expect(await app.next()).toMatchObject({ type: 'changed' });
  });

  test('are left alone while a slow query runs', async () => {
    const db = openDatabase({ databaseUrl: (await sandboxForTest('postgres')).env.DATABASE_URL });
    const slow = sql`select 'done' as state from pg_sleep(5)`.execute(db.read);
    expect((await slow.finally(db.close)).rows).toEqual([{ state: 'done' }]);
  });
});
