import { expect, test as base } from './fixtures.js';

export const DESKTOP = {
  viewport: { width: 1366, height: 860 },
  deviceScaleFactor: 1,
  isMobile: false,
  hasTouch: false,
};

/** What an administrator does on a page, in the words that they see. */
export function administratorAt(page) {
  const dialog = page.getByRole('dialog');
  const field = (label) => page.getByLabel(new RegExp(`^${label}( \\(optional\\))?$`));
  const press = (name, within = page) => within.getByRole('button', { name, exact: true }).click();
  const announced = (text) => expect(page.getByRole('status')).toHaveText(text);

  return {
    dialog,
    field,
    press,
    announced,
    row: (text) => page.getByRole('row').filter({ hasText: text }),
    figure: (label) => page.getByRole('term').getByText(label, { exact: true }).locator('+ dd'),
    follow: (name) => page.getByRole('main').getByRole('link', { name, exact: true }).click(),
    async goTo(name) {
      await page
        .getByRole('navigation', { name: 'Back-office' })
        .getByRole('link', { name })
        .click();
      await expect(page.getByRole('heading', { level: 1 })).toContainText(name);
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async pick(label, text) {
      await page.getByRole('combobox', { name: label }).fill(text);
      await page.getByRole('option', { name: text }).click();
    },
    /** Presses a button that asks first, and says yes. */
    async confirm(name) {
      await press(name);
      await press(name, dialog);
    },
    async signIn({ email, password }) {
      await field('E-mail').fill(email);
      await field('Password').fill(password);
      await press('Sign in');
    },
    /** Opens a page with a token already in place. */
    async open(route, token) {
      await page.goto('/health');
      await page.evaluate((given) => sessionStorage.setItem('admin-token', given), token);
      await page.goto(`/admin${route}`);
    },
  };
}

export const test = base.extend({
  ...DESKTOP,
  office: ({ page }, provide) => provide(administratorAt(page)),
  openOffice: ({ club, office }, provide) =>
    provide(async (route) => office.open(route, await club.getAdminToken())),
});
