import { seedDemo } from '#backend/entry/demo/seed-demo';
import { everyScreen, openAndSettle, signInDemoMember, storeSession } from './support/addresses.js';
import { expect, inspectScreen, test } from './support/fixtures.js';

test('every screen of the demo opens by its address, fits and is accessible', async ({
  club,
  page,
}) => {
  test.setTimeout(600_000);
  const member = await signInDemoMember(club, (await seedDemo(club.club)).member);
  const screens = (await everyScreen(member)).sort((a, b) => a.signedIn - b.signedIn);
  expect(screens.length).toBeGreaterThan(30);

  for (const { route, address, signedIn } of screens) {
    await test.step(route, async () => {
      if (signedIn) await storeSession(page, member);
      await openAndSettle(page, address);
      await inspectScreen(
        page,
        `screen${route.replace(/\W+/g, '-')}`,
        page.getByRole('heading').first(),
      );
      expect(new URL(page.url()).pathname).toBe(address);
    });
  }
});
