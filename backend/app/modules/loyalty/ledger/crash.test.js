import { describe, expect, it } from 'vitest';
import { ENGINES } from '#testing/databases';
import { runCommand } from '#testing/processes';
import { sandboxForTest, serverForTest } from '#testing/scoped';

const TILLS = 16;
const SALES_BETWEEN_KILLS = 150;

describe.each(ENGINES)('kill -9 under load (%s)', (engine) => {
  it('loses no acknowledged sale, and doubles none that is sent again', async () => {
    const sandbox = await sandboxForTest(engine);
    let server = await serverForTest(sandbox);
    const { key } = await server.addTill(await server.addUnit());
    const { memberNumber, token } = await server.addMember();
    const items = [{ sku: 'GOODS', qty: 1, unitPrice: '10.00' }];
    const send = (receiptId) =>
      server.as(key).post('/till/purchases', { receiptId, member: { memberNumber }, items });

    const sent = [];
    const acknowledged = new Map();
    async function sellUntilKilled(killAt) {
      for (;;) {
        const receiptId = String(sent.length);
        sent.push(receiptId);
        acknowledged.set(receiptId, await send(receiptId));
        if (acknowledged.size === killAt) await server.stop('SIGKILL');
      }
    }
    for (let kill = 0; kill < 3; kill += 1) {
      const killAt = acknowledged.size + SALES_BETWEEN_KILLS;
      await Promise.allSettled(Array.from({ length: TILLS }, () => sellUntilKilled(killAt)));
      expect(acknowledged.size).toBeGreaterThanOrEqual(killAt);
      server = await serverForTest(sandbox);
    }

    // A lost sale would be recorded anew, under another id.
    for (const receiptId of sent) {
      expect(await send(receiptId)).toMatchObject(acknowledged.get(receiptId) ?? { receiptId });
    }
    expect((await server.as(token).get('/me')).pointsBalance).toBe(sent.length * 10);
    expect((await runCommand(sandbox, ['audit'])).code).toBe(0);
  });
});
