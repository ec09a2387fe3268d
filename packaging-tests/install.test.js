import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { runCommand } from '#testing/processes';
import { sandboxForTest, serverForTest } from '#testing/scoped';
import { ROOT } from '../scripts/programs.js';

// Vitest's own settings must not steer the builds that npm runs.
const { NODE_ENV, ...env } = process.env;
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

const SOURCES = {
  async "npm pack's file"(folder) {
    const { stdout } = await npm(ROOT, 'pack', '--pack-destination', folder);
    return path.join(folder, stdout.trim().split('\n').at(-1));
  },
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

/** Answers the page, and every script, style and font that it leads to, by address. */
async function statusesOfPage(url) {
  const page = await fetch(url);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self'");
  const html = await page.text();
  const linked = [...html.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, address]) => address);
  expect(linked).toContainEqual(expect.stringMatching(/\.js$/));
  const statuses = {};
  for (const address of linked) {
    const answer = await fetch(new URL(address, url));
    statuses[address] = answer.status;
    for (const [, font] of (await answer.text()).matchAll(/"(\/assets\/[^"]+\.ttf)"/g)) {
      statuses[font] = (await fetch(new URL(font, url))).status;
    }
  }
  return statuses;
}

test.each(Object.keys(SOURCES))('installed from %s, it runs the main job', async (source) => {
  const sandbox = await sandboxForTest();
  await writeFile(path.join(sandbox.folder, 'package.json'), '{}');
  await npm(sandbox.folder, 'install', await SOURCES[source](sandbox.folder));
  const bin = path.join(sandbox.folder, 'node_modules/.bin/pharmacy-club');
  const server = await serverForTest(sandbox, { bin });

  async function command(...args) {
    const { code, stdout, stderr } = await runCommand(sandbox, args, { bin });
    expect(code, stderr).toBe(0);
    return stdout.trim();
  }
  const files = {
    units: 'code,name,address,city\nU1,Harbour,1 Quay Street,Bristol\n',
    products: 'sku,name,price\n007,Amoxicillin 500 mg capsules,6.20\n',
    stock: 'unit,sku,quantity\nU1,007,20\n',
  };
  for (const [kind, content] of Object.entries(files)) {
    await writeFile(path.join(sandbox.folder, `${kind}.csv`), content);
    await command('import', kind, `${kind}.csv`);
  }

  const member = await server.addMember();
  const [unit] = (await member.get('/units')).items;
  await member.put('/me/home-unit', { unitId: unit.id });
  await server.as(await command('till-key', 'add', 'U1')).post('/till/purchases', {
    receiptId: '1',
    member: { memberNumber: member.memberNumber },
    items: [{ sku: 'GOODS', qty: 1, unitPrice: '120.00' }],
  });
  expect(await member.get('/me')).toMatchObject({ pointsBalance: 120, cashbackBalance: '3.60' });
  const found = async () => (await member.get('/products?q=amoxicilin')).items;
  await expect
    .poll(found, { timeout: 20_000 })
    .toMatchObject([{ sku: '007', availability: { level: 'in_stock' } }]);
  await command('audit');

  for (const page of ['/', '/units', '/admin', '/admin/units']) {
    const statuses = await statusesOfPage(server.url + page);
    const own = (address) => address.startsWith('/admin') === page.startsWith('/admin');
    expect(Object.keys(statuses).every(own), page).toBe(true);
    expect(Object.entries(statuses).filter(([, status]) => status !== 200)).toEqual([]);
  }
});
