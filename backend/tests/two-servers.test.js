import { once } from 'node:events';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { createSandbox, ENGINES } from '#testing/databases';
import { startServer } from '#testing/processes';
import { uploadPicture } from '#testing/small-club';

const soon = { timeout: 20_000 };

describe.runIf(ENGINES.includes('postgres'))('two servers started together', () => {
  let sandbox, first, second, unit, till;

  beforeAll(async () => {
    sandbox = await createSandbox('postgres');
    const start = (name) =>
      startServer(sandbox, {
        env: { DATA_DIR: path.join(sandbox.folder, name), RATE_LIMITS: 'on', LOG_LEVEL: 'info' },
      });
    [first, second] = await Promise.all([start('first'), start('second')]);
    unit = await first.addUnit();
    till = await first.addTill(unit);
  });

  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    await sandbox.remove();
  });

  const onBoth = (body) =>
    Promise.all(
      [first, second, first, second].map((server, n) =>
        server.as(till.key).call('POST', '/till/purchases', body(n)),
      ),
    );
  const items = [{ sku: 'GOODS', qty: 1, unitPrice: '120.00' }];

  test('run the nightly job once', async () => {
    const runs = () => (first.log() + second.log()).match(/nightly job is done/g);
    await expect.poll(runs, soon).toHaveLength(1);
  });

  test("accept each other's tokens, and end them together", async () => {
    const member = await first.addMember({ unit });
    const there = second.as(member.token);
    expect((await there.get('/me')).homeUnit.id).toBe(unit.id);
    await member.put('/me/password', { currentPassword: member.password, password: 'a new one' });
    expect((await there.call('GET', '/me')).status).toBe(401);
  });

  test('record a receipt once, and redeem a voucher once', async () => {
    const member = await second.addMember();
    const { memberNumber } = member;
    const replays = await onBoth(() => ({ receiptId: 'ONCE', member: { memberNumber }, items }));
    expect(new Set(replays.map(({ body }) => body.id)).size).toBe(1);
    expect((await member.get('/me')).cashbackBalance).toBe('3.60');

    const { code } = await member.post('/me/vouchers', { cashbackAmount: '3.60' });
    const tries = await onBoth((n) => ({ receiptId: `TRY-${n}`, voucherCodes: [code], items }));
    expect(tries.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('tell an app on one of a sale on the other', async () => {
    const member = await first.addMember();
    const socket = new WebSocket(`${second.url.replace('http', 'ws')}/api/v1/live`);
    const heard = [];
    socket.on('message', (message) => heard.push(JSON.parse(message).type));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: member.token }));
    await expect.poll(() => heard, soon).toContain('ready');
    await till.sell(member, '10.00');
    await expect.poll(() => heard, soon).toContain('changed');
    socket.close();
  });

  test('search the same products, with stock as last acknowledged', async () => {
    const member = await second.addMember({ unit });
    const levels = async () =>
      (await member.get('/products?q=loratadine')).items.map((item) => item.availability.level);
    expect(await levels()).toEqual([]);
    const { sku } = await first.addProduct({ name: 'Loratadine 10 mg tablets' });
    await expect.poll(levels, soon).toEqual(['unknown']);
    await till.put('/till/stock', { items: [{ sku, quantity: 3 }] });
    expect(await levels()).toEqual(['low']);
  });

  test('serve a picture that was uploaded to the other', async () => {
    const response = await fetch(second.url + (await uploadPicture(first)).url);
    expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/webp']);
  });

  test('count wrong passwords together', async () => {
    const { email } = await first.addMember();
    const statuses = [];
    for (let n = 0; n < 12; n += 1) {
      const { anyone } = n % 2 ? first : second;
      statuses.push((await anyone.call('POST', '/auth/sign-in', { email, password: 'no' })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });
});
