import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '#testing/processes';
import { placeForTest, serverForTest } from '#testing/scoped';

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
  const place = await placeForTest();
  const { code, stdout } = await runCommand(place, [command, '--help']);
  expect([code, stdout]).toEqual([0, expect.stringContaining(`Usage: pharmacy-club ${command}`)]);
  expect(await readdir(place.folder)).toEqual([]);
});

test('every wrong setting is named at once, from the environment or from .env', async () => {
  const place = await placeForTest();
  await writeFile(path.join(place.folder, '.env'), 'CASHBACK_PERCENT=3%\r\nCURRENCY=dollars\r\n');
  const { code, stderr } = await runCommand(place, ['serve'], { env: { CLUB_TIME_ZONE: 'Mars' } });
  expect(code).toBe(1);
  expect(stderr.match(/(?<=The setting )\w+/g)).toEqual([
    'CLUB_TIME_ZONE',
    'CURRENCY',
    'CASHBACK_PERCENT',
  ]);
});

test('a port that is in use is named', async () => {
  const place = await placeForTest();
  const PORT = new URL((await serverForTest(place)).url).port;
  const { code, stderr } = await runCommand(place, ['serve'], { env: { PORT } });
  expect([code, stderr]).toEqual([1, `Port ${PORT} is in use. Set PORT to another.\n`]);
});

test('an administrator is added, reset and removed while the server runs', async () => {
  const place = await placeForTest();
  const server = await serverForTest(place);
  const email = 'office@example.com';
  const admin = async (action) => runCommand(place, ['admin', action, email]);
  const signIn = async ({ stdout }) => {
    const { token } = await server.anyone.post('/admin/sign-in', {
      email,
      password: stdout.trim(),
    });
    return () => server.as(token).call('GET', '/admin/me');
  };

  const added = await admin('add');
  expect(added.stdout).toMatch(/^\w{20}\n$/);
  const firstSignIn = await signIn(added);
  expect((await firstSignIn()).body.email).toBe(email);
  expect(await admin('add')).toMatchObject({ code: 1, stdout: '' });

  const secondSignIn = await signIn(await admin('reset'));
  expect((await firstSignIn()).status).toBe(401);
  await admin('remove');
  expect((await secondSignIn()).status).toBe(401);
});
