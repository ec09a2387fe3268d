import { expect, expectAccessible, screenshot } from './support/fixtures.js';
import { test } from './support/office.js';

test('hours that look misread are flagged until mended, and a unit gets its services', async ({
  club,
  office,
  openOffice,
  page,
}) => {
  const { id } = await club.addUnit({ hours: [{ day: 1, open: '09:00', close: '05:30' }] });
  const warning = page.getByText('Monday 09:00–05:30 runs overnight');
  await openOffice('/units');
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'office-units-flagged');
  await page.getByRole('link', { name: 'Harbour' }).first().click();
  await expect(page.getByText('Check this unit.')).toBeVisible();
  await screenshot(page, 'office-unit-flagged');

  await office.fill({ Monday: '9-5:30pm', Postcode: 'BS1 4DJ', Services: 'Parking, Delivery' });
  await office.press('Save');
  await expect(warning).toBeHidden();
  expect(await club.admin.get(`/admin/units/${id}`)).toMatchObject({
    hours: [{ day: 1, open: '09:00', close: '17:30' }],
    postcode: 'BS1 4DJ',
    services: ['Parking', 'Delivery'],
  });
});
