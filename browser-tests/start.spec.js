import { readFile } from 'node:fs/promises';
import { storeSession } from './support/addresses.js';
import { expect, inspectScreen, test } from './support/fixtures.js';

const SCRIPT_BUDGET = 2_700_000;

test('the first screen needs little script and no font, and the chart still opens offline', async ({
  page,
  club,
  unit,
  member,
}) => {
  await (await club.addTill(unit)).sell(member, '120.00');
  await page.route('**/*.ttf', () => {});
  const saved = page.waitForResponse('**/me/cashback*');
  const chart = page.waitForResponse('**/index-*.js');
  await storeSession(page, member);
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByTestId('cashback-balance')).toHaveText('$3.60');
  const firstScripts = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => /\/(entry|__).*\.js$/.test(name))
      .reduce((sum, file) => sum + file.decodedBodySize, 0),
  );
  expect(firstScripts).toBeGreaterThan(0);
  expect(firstScripts).toBeLessThanOrEqual(SCRIPT_BUDGET);

  await Promise.all([saved, chart].map(async (response) => (await response).finished()));
  await page.context().setOffline(true);
  await page.getByTestId('cashback-balance').click();
  await expect(page.getByTestId('month-bars').locator('> div')).toHaveCount(2);
});

test('the privacy notice is a public page, and Profile downloads the data', async ({
  page,
  member,
  openApp,
}) => {
  await page.goto('/privacy');
  await inspectScreen(
    page,
    'privacy-page',
    page.getByRole('heading', { name: 'Delete your account' }),
  );

  await openApp('/profile', { member });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(member.email);
});
