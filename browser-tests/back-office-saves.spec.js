import { expect, expectAccessible, screenshot } from './support/fixtures.js';
import { test } from './support/office.js';

/** Holds back requests to `path`, until the function that it returns is called. */
async function holdRequests(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/api/v1${path}`, (route) => released.then(() => route.continue()));
  return release;
}

test("a stale save is refused, and saving again keeps both people's changes", async ({
  club,
  office,
  openOffice,
  page,
  unit,
}) => {
  const path = `/admin/units/${unit.id}`;
  const closingTimes = async () =>
    (await club.admin.get(path)).hours.slice(1, 3).map(({ close }) => close);
  await openOffice(`/units/${unit.id}`);
  await office.fill({ Monday: '08:00-12:00' });
  await club.admin.patch(path, { hours: unit.hours.with(2, { ...unit.hours[2], close: '15:00' }) });
  await office.press('Save');
  await expect(page.getByRole('alert')).toContainText(/Not saved.*Tuesday 08:00–15:00/);
  expect(await closingTimes()).toEqual(['21:00', '15:00']);
  await expectAccessible(page);
  await screenshot(page, 'office-stale-save');

  const release = await holdRequests(page, path);
  await Promise.all([page.waitForRequest(`**${path}`), office.press('Save')]);
  await office.fill({ City: 'Typed meanwhile' });
  release();
  await office.announced('Saved');
  expect(await closingTimes()).toEqual(['12:00', '15:00']);
  await expect(office.field('City')).toHaveValue('Typed meanwhile');
  await office.press('Save');
  await expect.poll(async () => (await club.admin.get(path)).city).toBe('Typed meanwhile');
});

test('a lost reply makes no second record, and stock waits for its Save', async ({
  club,
  office,
  openOffice,
  page,
  unit,
}) => {
  await openOffice('/products/new');
  await office.fill({ Name: 'Gauze', SKU: 'G1', Price: '£3.60' });
  await office.press('Save');
  await expect(office.field('Price')).toHaveAccessibleDescription(/amount in USD/);
  await office.fill({ Price: '$3.60' });
  await club.setFaults({ path: '/admin/products', dropReply: true });
  await office.press('Save');
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await club.setFaults();
  await office.press('Save');
  await expect(page.getByRole('heading', { name: 'Gauze' })).toBeVisible();
  expect((await club.admin.get('/admin/products')).items).toMatchObject([{ price: '3.60' }]);

  await Promise.all(Array.from({ length: 20 }, () => club.addUnit({ name: 'Hill' })));
  await office.goTo('Stock');
  await page.getByRole('combobox', { name: 'Unit' }).click();
  await expect(page.getByRole('option', { name: 'There are more' })).toBeVisible();
  await screenshot(page, 'office-picker');
  await office.pick('Unit', 'Harbour');
  const level = page.getByRole('combobox', { name: 'Level of Gauze' });
  await level.press('ArrowDown');
  await level.press('ArrowDown');
  await screenshot(page, 'office-stock-choice');
  await office.press('Save level of Gauze');
  await office.announced('Stock saved');
  expect(
    (await club.admin.get(`/admin/changes?resource=stock&recordId=${unit.id}`)).items,
  ).toMatchObject([{ details: { 'Gauze (G1)': 'low' } }]);
});
