import { test as base, expect } from '@playwright/test';
import { startStandIn } from '#testing/stand-in';
import { storeSession } from './addresses.js';

export { expect };
export * from './screens.js';

export const test = base.extend({
  /** Options for the stand-in: `test.use({ clubOptions: { demo: true, env: { ... } } })`. */
  clubOptions: [{}, { option: true }],

  /** A club of this test's own. `club.setFaults` adds latency, refusals and dropped replies. */
  async club({ clubOptions }, provide) {
    const club = await startStandIn(clubOptions);
    await provide(club);
    await club.close();
  },

  baseURL: ({ club }, provide) => provide(club.url),

  unit: async ({ club }, provide) => provide(await club.addUnit()),

  /** A member whose home is `unit`. `openApp` signs them in. */
  member: async ({ club, unit }, provide) => provide(await club.addMember({ unit })),

  /** Any uncaught error in the page fails the test. */
  async page({ page }, provide) {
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
