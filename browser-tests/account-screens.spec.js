import { seedDemo } from '#backend/entry/demo/seed-demo';
import { enlargeText, inspectScreen, test } from './support/fixtures.js';

const SIGNED_OUT = [
  ['welcome', 'Free to join'],
  ['register', 'Full name'],
  ['terms', 'Joining is free'],
  ['sign-in', 'Forgot your password?'],
  ['forgot-password', 'A code lets you'],
  ['claim-card', 'Your card and its balance'],
  ['contact', 'App version'],
  ['no-such-page', 'There is no such page'],
];

const signedIn = ({ campaign, partner }) => [
  ['profile', 'Member since'],
  ['profile/details', 'Full name'],
  ['profile/password', 'Current password'],
  ['profile/delete', 'What you will lose'],
  ['campaigns', campaign.title],
  [`campaigns/${campaign.id}`, campaign.title, 'campaign'],
  ['partners', partner.name],
  [`partners/${partner.id}`, 'How to claim it', 'partner'],
];

for (const { name, width, height, largeText } of [
  { name: 'small', width: 360, height: 640 },
  { name: 'large', width: 430, height: 932 },
  { name: 'large-text', width: 360, height: 780, largeText: true },
]) {
  test(`the account, campaign and partner screens fit and are accessible (${name})`, async ({
    page,
    club,
    openApp,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    if (largeText) await enlargeText(page);
    const demo = await seedDemo(club.club);
    const { token, member } = await club.anyone.post('/auth/sign-in', demo.member);
    const firstOf = async (list) => (await club.as(token).get(list)).items[0];

    async function visit(screens, session) {
      for (const [route, text, picture = route.replace('/', '-')] of screens) {
        await openApp(`/${route}`, session);
        await inspectScreen(page, `${name}-${picture}`, page.getByText(text).first());
      }
    }

    await visit(SIGNED_OUT);
    const records = { campaign: await firstOf('/campaigns'), partner: await firstOf('/partners') };
    await visit(signedIn(records), { member: { ...member, token } });

    await club.admin.patch('/admin/settings', { minAppVersion: '99.0.0' });
    await visit([['', 'Please update', 'update']]);
  });
}
