import path from 'node:path';
import { expect, test } from 'vitest';
import { ENGINES } from '#testing/databases';
import { runCommand } from '#testing/processes';
import { sandboxForTest, serverForTest } from '#testing/scoped';
import { outcome } from '#testing/shop';

// More than the limit on wrong voucher codes allows in a minute.
const LOST_CODES = 35;

const balancesOf = ({ pointsBalance, cashbackBalance, cashbackEarnedTotal }) => [
  pointsBalance,
  cashbackBalance,
  cashbackEarnedTotal,
];

test.each(ENGINES)("the manual's drill brings a club back to where it was (%s)", async (engine) => {
  const sandbox = await sandboxForTest(engine);
  const lost = await serverForTest(sandbox);
  const unit = await lost.addUnit({ code: 'HARBOUR' });
  const till = await lost.addTill(unit);
  const member = await lost.addMember({ unit });
  const saleOf = (receiptId, qty, more) => ({
    receiptId,
    date: new Date().toISOString(),
    member: { memberNumber: member.memberNumber },
    items: [{ sku: 'GOODS', qty, unitPrice: '100.00' }],
    ...more,
  });
  const kept = saleOf('KEPT', 5);
  await till.post('/till/purchases', kept);
  const file = path.join(sandbox.folder, 'club.backup');
  const before = new Date().toISOString();
  await runCommand(sandbox, ['backup', file]);

  const plain = saleOf('PLAIN', 1);
  await till.post('/till/purchases', plain);
  const { code } = await member.post('/me/vouchers', { cashbackAmount: '10.00' });
  const withVoucher = saleOf('VOUCHER', 2, { voucherCodes: [code] });
  await till.post('/till/purchases', withVoucher);
  const partReturn = { returnId: 'R', receiptId: 'VOUCHER', items: [{ sku: 'GOODS', qty: 1 }] };
  const returned = await till.post('/till/returns', partReturn);
  expect(returned).toMatchObject({ refund: '95.00', cashbackRestored: '5.00' });
  const truth = balancesOf(await member.get('/me'));

  const fresh = await sandboxForTest(engine);
  const { stdout } = await runCommand(fresh, ['restore', file]);
  const [, moment] = /as it stood at (\S+)\. /.exec(stdout);
  expect(moment >= before && moment <= plain.date).toBe(true);
  expect(stdout).toContain(`HARBOUR  …${till.key.slice(-4)}`);
  expect(stdout).toContain((await lost.admin.get('/admin/me')).email);

  const server = await serverForTest(fresh, { env: { RATE_LIMITS: 'on' } });
  expect((await server.as(member.token).call('GET', '/me')).status).toBe(401);
  expect((await server.as(await lost.getAdminToken()).call('GET', '/admin/me')).status).toBe(401);

  const resend = (body) => server.as(till.key).call('POST', '/till/purchases', body);
  for (const sale of [kept, plain]) expect(outcome(await resend(sale))).toBe('201');
  for (let tries = 0; tries < LOST_CODES; tries += 1) {
    expect(outcome(await resend(withVoucher))).toBe('404 unknown_voucher');
  }
  const items = [{ ...withVoucher.items[0], discount: '10.00' }];
  expect(outcome(await resend({ ...withVoucher, voucherCodes: [], items }))).toBe('201');
  expect((await server.as(till.key).post('/till/returns', partReturn)).refund).toBe('95.00');
  const mended = await server.admin.post(`/admin/members/${member.id}/adjustments`, {
    wallet: 'cashback',
    amount: '-5.00',
    reason: 'Voucher used on receipt VOUCHER',
  });

  expect(balancesOf(mended)).toEqual(truth);
  expect((await runCommand(fresh, ['audit'])).code).toBe(0);
});
