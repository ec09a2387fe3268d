import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ENGINES } from '#testing/databases';
import { runCommand } from '#testing/processes';
import { sandboxForTest } from '#testing/scoped';
import { outcome } from '#testing/shop';
import { startStandIn } from '#testing/stand-in';
import { audit } from '#workflows/audit';

// Each folder is a club as one release saved it, with what that release answered. None is ever
// edited or removed. `node backend/testing/save-release-fixture.js` adds the current version's.
const RELEASES = path.join(import.meta.dirname, 'releases');
const HOUR = 3_600_000;

describe.each(readdirSync(RELEASES))('a club saved by version %s', (version) => {
  test.each(ENGINES)('opens whole on %s', async (engine) => {
    const read = (name) => readFile(path.join(RELEASES, version, name));
    const saved = JSON.parse(await read('answers.json'));
    const sandbox = await sandboxForTest(engine);
    await writeFile(path.join(sandbox.folder, 'backup'), gunzipSync(await read('club.backup.gz')));
    expect(await runCommand(sandbox, ['restore', 'backup'])).toMatchObject({ code: 0 });

    const t = await startStandIn({ env: sandbox.env });
    onTestFinished(() => t.close());
    t.clock.set(saved.savedAt);
    // A restore ends every sign-in.
    expect((await t.as(saved.token).call('GET', '/me')).status).toBe(401);
    const member = t.as((await t.anyone.post('/auth/sign-in', saved.credentials)).token);
    for (const [address, response] of Object.entries(saved.answers)) {
      expect(await member.get(address), address).toMatchObject(response);
    }
    expect((await fetch(t.url + saved.pictureUrl)).status).toBe(200);

    expect((await t.admin.get('/admin/me')).role).toBe('owner');

    const till = t.as(saved.tillKey);
    expect(await till.post('/till/purchases', saved.sale.request)).toMatchObject(saved.sale.answer);
    expect((await member.get('/me')).pointsBalance).toBe(saved.answers['/me'].pointsBalance);
    await till.post('/till/returns', {
      returnId: 'LATER',
      receiptId: saved.sale.request.receiptId,
    });
    expect((await audit(t.club)).differences).toEqual([]);
  });
});

test.each([
  ['in the back-office', 'units', '409 unit_closed'],
  ['by a file, at a time that was not stored', 'imports', '201'],
])('a unit that version 1.0.0 closed %s takes its late sales', async (how, resource, later) => {
  const read = (name) => readFile(path.join(RELEASES, '1.0.0', name));
  const saved = JSON.parse(await read('answers.json'));
  const closedAt = new Date(saved.savedAt).getTime() - HOUR;
  const sandbox = await sandboxForTest();
  const backup = path.join(sandbox.folder, 'backup');
  await writeFile(backup, gunzipSync(await read('club.backup.gz')));
  new Database(backup)
    .exec(
      `update units set active = 0;
       insert into "adminChanges" (id, "adminId", action, resource, "recordId", details, "createdAt")
       select 'closing', admins.id, 'Changed', '${resource}', units.id, '{"active":false}', ${closedAt}
       from admins, units limit 1`,
    )
    .close();
  await runCommand(sandbox, ['restore', backup]);
  const t = await startStandIn({ env: sandbox.env });
  onTestFinished(() => t.close());
  const sell = async (at) => {
    const sale = { ...saved.sale.request, receiptId: String(at), date: new Date(at) };
    return outcome(await t.as(saved.tillKey).call('POST', '/till/purchases', sale));
  };
  expect(await sell(t.clock.now())).toBe('409 unit_closed');
  t.clock.set(saved.savedAt);
  expect([await sell(closedAt - 1), await sell(closedAt)]).toEqual(['201', later]);
});
