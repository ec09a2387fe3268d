import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { startStandIn } from '#testing/stand-in';

let standIn;

beforeAll(async () => {
  const build = await mkdtemp(path.join(tmpdir(), 'web-build-'));
  await writeFile(path.join(build, 'index.html'), 'The member app');
  vi.stubEnv('MEMBER_WEB_DIR', build);
  standIn = await startStandIn();
  return async () => {
    await standIn.close();
    await rm(build, { recursive: true });
  };
});

test("a screen's address opens the member app", async () => {
  expect(await (await fetch(`${standIn.url}/product/7`)).text()).toBe('The member app');
});

test.each(['GET /nothing', 'GET /till/quotes', 'GET /me/', 'POST /nothing'])(
  'the unknown call %s is refused, and never answered with the app',
  async (call) => {
    const { status, body } = await standIn.call(...call.split(' '));
    expect([status, body.error?.code]).toEqual([404, 'not_found']);
  },
);
