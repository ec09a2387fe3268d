import { expect, onTestFinished, test } from 'vitest';
import { runImport } from '#platform/imports/run-import';
import { hashPassword } from '#platform/passwords';
import { dumpClub } from '#testing/dump';
import { sandboxForTest, serverForTest } from '#testing/scoped';
import { startStandIn } from '#testing/stand-in';
import { membersImporter } from '#workflows/import-members';

const env = { RATE_LIMITS: 'on' };

async function standInForTest() {
  const standIn = await startStandIn({ env });
  onTestFinished(() => standIn.close());
  return standIn;
}

const signIn = async ({ anyone }, email, password) =>
  (await anyone.call('POST', '/auth/sign-in', { email, password })).status;

test('600 members behind one address sign in together, and nothing is written', async () => {
  const t = await standInForTest();
  const emails = Array.from({ length: 600 }, (_, n) => `member${n}@example.com`);
  const rows = emails.map((email, n) => `CARD${n},Member,${email}`);
  const file = Buffer.from(['memberNumber,name,email', ...rows].join('\n'));
  await runImport(membersImporter, t.club, { file });
  const passwordHash = await hashPassword('correct horse');
  await t.club.db.write((tx) => tx.updateTable('members').set({ passwordHash }).execute());

  const before = await dumpClub(t.club.db);
  const statuses = await Promise.all(emails.map((email) => signIn(t, email, 'correct horse')));
  expect(statuses).toEqual(Array(600).fill(200));
  expect(await dumpClub(t.club.db)).toEqual(before);
  expect(await t.club.db.read.selectFrom('attempts').selectAll().execute()).toEqual([]);
}, 180_000);

test('a sale does not queue behind 100 password hashes', async () => {
  const t = await standInForTest();
  const till = await t.addTill(await t.addUnit());
  const member = await t.addMember();
  await till.sell(member, '10.00');

  let hashed = 0;
  const hashes = Array.from({ length: 100 }, () =>
    hashPassword('a password').then(() => (hashed += 1)),
  );
  await till.sell(member, '10.00');
  // In libuv's queue, the sale's sync to disk would start only after 97 of them.
  expect(hashed).toBeLessThan(90);
  await Promise.all(hashes);
});

test.runIf(process.platform === 'linux')(
  'on a full disk, members sign in, and guessing is still stopped',
  async () => {
    const server = await serverForTest(await sandboxForTest(), { env });
    const [member, other] = [await server.addMember(), await server.addMember()];
    server.setDiskFull(true);

    expect(await signIn(server, member.email, member.password)).toBe(200);
    const guesses = [];
    for (let n = 0; n < 11; n += 1) guesses.push(await signIn(server, other.email, 'a guess'));
    expect(guesses).toEqual([...Array(10).fill(401), 429]);
    const edit = await member.call('PATCH', '/me', { campaignPushOptIn: true });
    expect(edit.body.error.code).toBe('storage_full');
  },
);
