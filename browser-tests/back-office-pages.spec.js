import { seedDemo } from '#backend/entry/demo/seed-demo';
import { expect, expectAccessible, screenshot } from './support/fixtures.js';
import { test } from './support/office.js';

const WITH_RECORDS = [
  'members',
  'campaigns',
  'voucher-types',
  'partners',
  'units',
  'products',
  'search-words',
];
const OTHERS = [
  '',
  'stock',
  'import',
  'till-keys',
  'terms',
  'privacy',
  'changes',
  'account',
  'till',
  'programme',
  'settings',
  'staff',
  'month-end',
];

test.use({ clubOptions: { demo: true } });

for (const [screen, viewport] of Object.entries({
  wide: { width: 1366, height: 860 },
  narrow: { width: 390, height: 844 },
})) {
  test(`every page is accessible, and fits a ${screen} screen`, async ({ club, office, page }) => {
    test.slow();
    const { admin, unit } = await seedDemo(club.club);
    await club.addProduct({ name: 'Unbroken'.repeat(20) });
    const violations = [];
    page.on(
      'console',
      (message) =>
        /Content.Security.Policy/i.test(message.text()) && violations.push(message.text()),
    );

    async function check(name) {
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.getByRole('alert')).toHaveCount(0);
      await expectAccessible(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(
        viewport.width,
      );
      await screenshot(page, `office-${screen}-${name}`);
    }

    await page.setViewportSize(viewport);
    await page.goto('/admin/');
    await check('sign-in');
    await office.signIn(admin);
    await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();

    for (const route of [...WITH_RECORDS, ...OTHERS]) {
      await page.goto(`/admin/${route}`);
      if (route === 'stock') {
        await office.pick('Unit', unit.name);
        await expect(page.getByRole('table')).toBeVisible();
      }
      await check(route || 'overview');
      if (WITH_RECORDS.includes(route)) {
        await page.getByRole('table').getByRole('link').first().click();
        await expect(page.locator('form')).toBeVisible();
        await check(`${route}-one`);
      }
    }
    expect(violations).toEqual([]);
  });
}

test('on a narrow screen the menu opens from the top bar', async ({ office, openOffice, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openOffice('/');
  await office.press('Menu');
  await expectAccessible(page);
  await office.goTo('Partners');
  await expect(page.getByRole('navigation', { name: 'Back-office' })).toBeHidden();
});
