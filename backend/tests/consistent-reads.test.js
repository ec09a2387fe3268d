import { expect, test } from 'vitest';
import { sum } from '#platform/arithmetic';
import { toCents } from '#shared/money';
import { ENGINES } from '#testing/databases';
import { keepSelling, sandboxForTest, serverForTest } from '#testing/scoped';

const READS = 150;

test.each(ENGINES)('each response is of one moment while tills sell (%s)', async (engine) => {
  const server = await serverForTest(await sandboxForTest(engine));
  const member = await server.addMember();
  const till = await server.addTill(await server.addUnit());
  await till.sell(member, '10.00');
  const selling = keepSelling(till, member);

  const revisions = new Set();
  for (let read = 0; read < READS; read += 1) {
    const [summary, wallet] = await Promise.all([
      member.get('/me/cashback-summary'),
      member.get('/me/wallet'),
    ]);
    expect(sum(summary.months, ({ earned }) => toCents(earned))).toBe(toCents(summary.earned));
    expect(wallet.nextExpiry.points).toBeLessThanOrEqual(wallet.pointsBalance);
    revisions.add(wallet.revision);
  }
  await selling.stop();
  expect(revisions.size).toBeGreaterThan(1);
});
