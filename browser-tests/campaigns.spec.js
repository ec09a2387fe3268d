import { button, expect, inspectScreen, screenshot, test } from './support/fixtures.js';

const DAY_MS = 24 * 60 * 60_000;

const addCampaign = (club, title, [startsIn, endsIn]) =>
  club.admin.post('/admin/campaigns', {
    title,
    body: 'A fifth off hand creams.',
    startsAt: new Date(Date.now() + startsIn * DAY_MS),
    endsAt: new Date(Date.now() + endsIn * DAY_MS),
  });

test('acceptance 12: a campaign that has ended is not on Home or Campaigns', async ({
  page,
  club,
  member,
  openApp,
}) => {
  await addCampaign(club, 'Winter care', [-1, 7]);
  await addCampaign(club, 'Summer sale', [-9, -1]);
  await openApp('/', { member });
  await expect(page.getByRole('button', { name: /Winter care/ })).toBeVisible();
  await expect(page.getByText('Summer sale')).toHaveCount(0);

  await button(page, 'See all campaigns').click();
  await expect(page).toHaveURL('/campaigns');
  await expect(page.getByRole('button', { name: /Winter care/ })).toBeVisible();
  await expect(page.getByText('Summer sale')).toHaveCount(0);
});

test('a member who opts in gets a message, which opens its campaign', async ({
  page,
  club,
  member,
  openApp,
}) => {
  await openApp('/profile', { member });
  await page.getByRole('switch', { name: 'Campaign messages' }).click();
  await expect.poll(async () => (await member.get('/me')).campaignPushOptIn).toBe(true);
  // The app is closed meanwhile, or it could collect the message before it is opened again.
  await page.goto('/health');
  const { id } = await addCampaign(club, 'Winter care', [-1, 7]);
  await club.admin.post(`/admin/campaigns/${id}/send`);

  await openApp('/profile');
  const message = page.getByRole('status').getByRole('button', { name: /Winter care/ });
  await expect(message).toBeVisible();
  await screenshot(page, 'campaign-message');
  await message.click();
  await inspectScreen(page, 'campaign-plain', page.getByText('At all our units'));
  await expect(page).toHaveURL(`/campaigns/${id}`);
});
