import { test as base, expect } from '@playwright/test';
import { createSandbox } from '#testing/databases';
import { startStandIn } from '#testing/stand-in';
import { storeSession } from './addresses.js';

export { expect };
export * from './screens.js';

const clickAsKeyboard = () =>
  addEventListener('click', (event) => Object.defineProperty(event, 'detail', { value: 0 }), true);

export const test = base.extend({
  /** Options for the stand-in: `test.use({ clubOptions: { demo: true, env: { ... } } })`. */
  clubOptions: [{}, { option: true }],

  /** `sqlite` or `postgres`, as the project in `playwright.config.js` says. */
  engine: ['sqlite', { option: true }],

  /** A club of this test's own. `club.setFaults` adds latency, refusals and dropped replies. */
  async club({ clubOptions, engine }, provide) {
    const sandbox = await createSandbox(engine);
    const club = await startStandIn({
      ...clubOptions,
      env: { ...sandbox.env, ...clubOptions.env },
    });
    await provide(club);
    await club.close();
    await sandbox.remove();
  },

  baseURL: ({ club }, provide) => provide(club.url),

  unit: async ({ club }, provide) => provide(await club.addUnit()),

  /** A member whose home is `unit`. `openApp` signs them in. */
  member: async ({ club, unit }, provide) => provide(await club.addMember({ unit })),

  /**
   * A test clicks faster than a person can look, which the app would take for double taps. So its
   * clicks pass for a keyboard's, unless it says `test.use({ fingerTaps: true })`.
   */
  fingerTaps: [false, { option: true }],

  /** Any uncaught error in the page fails the test. */
  async page({ page, fingerTaps }, provide) {
    if (!fingerTaps) await page.context().addInitScript(clickAsKeyboard);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** `openApp('/search', { member })`. Without a member, the browser's session stays as it is. */
  openApp: ({ page }, provide) =>
    provide(async (route = '/', { member } = {}) => {
      if (member) await storeSession(page, member);
      await page.goto(route);
    }),
});
