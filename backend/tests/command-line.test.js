import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '#testing/processes';
import { sandboxForTest, serverForTest } from '#testing/scoped';

test.each([
  'serve',
  'demo',
  'import',
  'till-key',
  'admin',
  'audit',
  'backup',
  'restore',
  'move-to-postgres',
])('%s has help, which touches nothing', async (command) => {
  const sandbox = await sandboxForTest();
  const { code, stdout } = await runCommand(sandbox, [command, '--help']);
  expect([code, stdout]).toEqual([0, expect.stringContaining(`Usage: pharmacy-club ${command}`)]);
  expect(await readdir(sandbox.folder)).toEqual([]);
});

test('every wrong setting is named at once, from the environment or from .env', async () => {
  const sandbox = await sandboxForTest();
  await writeFile(path.join(sandbox.folder, '.env'), 'CASHBACK_PERCENT=3%\r\nCURRENCY=dollars\r\n');
  const { code, stderr } = await runCommand(sandbox, ['serve'], {
    env: { CLUB_TIME_ZONE: 'Mars' },
  });
  expect(code).toBe(1);
  expect(stderr.match(/(?<=The setting )\w+/g)).toEqual([
    'CLUB_TIME_ZONE',
    'CURRENCY',
    'CASHBACK_PERCENT',
  ]);
});

test('a port that is in use is named', async () => {
  const sandbox = await sandboxForTest();
  const PORT = new URL((await serverForTest(sandbox)).url).port;
  const { code, stderr } = await runCommand(await sandboxForTest(), ['serve'], { env: { PORT } });
  expect([code, stderr]).toEqual([1, `Port ${PORT} is in use. Set PORT to another.\n`]);
});

test('a second server on one SQLite folder is refused, until the first has gone', async () => {
  const sandbox = await sandboxForTest();
  const first = await serverForTest(sandbox);
  const { code, stderr } = await runCommand(sandbox, ['serve']);
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^Another server is running on /)]);
  await first.stop('SIGKILL');
  expect((await fetch(`${(await serverForTest(sandbox)).url}/health`)).status).toBe(200);
});

test.each(['JPY', 'KWD'])('a new club refuses %s, and says why', async (CURRENCY) => {
  const { code, stderr } = await runCommand(await sandboxForTest(), ['serve'], {
    env: { CURRENCY },
  });
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/CURRENCY must have two decimal places/),
  ]);
});

test('an administrator is added, reset and removed while the server runs', async () => {
  const sandbox = await sandboxForTest();
  const server = await serverForTest(sandbox);
  const email = 'office@example.com';
  const admin = async (action, ...options) =>
    runCommand(sandbox, ['admin', action, email, ...options]);
  const signIn = async ({ stdout }) => {
    const { token } = await server.anyone.post('/admin/sign-in', {
      email,
      password: stdout.trim(),
    });
    return () => server.as(token).call('GET', '/admin/me');
  };

  const added = await admin('add', '--role', 'finance');
  expect(added.stdout).toMatch(/^\w{20}\n$/);
  const firstSignIn = await signIn(added);
  expect((await firstSignIn()).body.email).toBe(email);
  expect((await firstSignIn()).body.role).toBe('finance');
  expect(await admin('add')).toMatchObject({ code: 1, stdout: '' });

  const secondSignIn = await signIn(await admin('reset'));
  expect((await firstSignIn()).status).toBe(401);
  await admin('remove');
  expect((await secondSignIn()).status).toBe(401);
});
