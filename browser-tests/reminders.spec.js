import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const stored = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('reminders')).reminders);

test.beforeEach(async ({ page, openApp }) => {
  await page.clock.setFixedTime('2027-01-06T10:00:00Z');
  await openApp('/reminders');
  await button(page, 'Add reminder').click();
});

test('signed out, a reminder is added, paused, edited and deleted, and never sent', async ({
  page,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));

  await field(page, 'Medication name').fill('Metformin');
  await field(page, 'Dose').fill('1 tablet');
  await button(page, 'Add a time').click();
  await expectAccessible(page);
  await screenshot(page, 'reminder-form');
  await button(page, 'Save reminder').click();

  const card = page.getByTestId('reminder');
  await expect(card).toContainText(/Next: today, 8:00\sPM.*Not scheduled/);
  await expect(page.getByText('This browser cannot notify you')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'reminders');

  await page.getByRole('switch', { name: 'Remind me of Metformin' }).click();
  await expect(card).toContainText('Paused');
  await page.reload();
  await card.getByText('Metformin').click();
  await button(page, 'Remove time 2').click();
  await button(page, 'Save reminder').click();
  await expect(card).toContainText(/PausedEvery day at 8:00\sAM$/);

  await card.getByText('Metformin').click();
  await field(page, 'Notes').fill('Unsaved');
  await button(page, 'Delete reminder').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await screenshot(page, 'reminders-empty');
  expect(await stored(page)).toEqual([]);
  expect(sent.filter((request) => request.includes('Metformin'))).toEqual([]);
});

test('each mistake is named beside its field, and typed text is not lost unasked', async ({
  page,
}) => {
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('08:00');
  await field(page, 'End date').fill('2027-01-02');
  await button(page, 'Save reminder').click();
  await expect(page.getByText('Enter the name of the medication.')).toBeVisible();
  await expect(page.getByText('Each time must be different.')).toBeVisible();
  await expect(page.getByText('The end date cannot be before the start date.')).toBeVisible();
  await screenshot(page, 'reminder-errors');

  await field(page, 'Time 2').fill('');
  await expect(page.getByText('Choose a time.')).toBeVisible();
  await field(page, 'Medication name').fill('x'.repeat(61));
  await expect(page.getByText('Keep the name to 60 characters or fewer.')).toBeVisible();

  for (let more = 0; more < 6; more += 1) await button(page, 'Add a time').click();
  await expect(field(page, 'Time 8')).toBeVisible();
  await expect(button(page, 'Add a time')).toBeHidden();

  await button(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

for (const timezoneId of ['America/Sao_Paulo', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('10 March is stored and shown as 10 March', async ({ page }) => {
      await field(page, 'Medication name').fill('Warfarin');
      await field(page, 'Start date').fill('2027-03-10');
      await field(page, 'End date').fill('2027-03-10');
      await button(page, 'Save reminder').click();
      await expect(page.getByTestId('reminder')).toContainText(
        /Next: Wednesday, Mar 10, 2027.*until Mar 10, 2027/,
      );
      expect(await stored(page)).toMatchObject([
        { startDate: '2027-03-10', endDate: '2027-03-10' },
      ]);
    });
  });
}

test('Save brings the first error into sight, and a weekly schedule is said back', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await field(page, 'Medication name').fill('Methotrexate');
  await page.getByRole('tab', { name: 'Chosen days' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await field(page, 'End date').fill('2027-01-08');
  await field(page, 'Medication name').scrollIntoViewIfNeeded();
  await expect(field(page, 'End date')).not.toBeInViewport();
  await button(page, 'Save reminder').click();
  await expect(page.getByText('None of the chosen days')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expect(page.getByText('None of the chosen days')).toBeHidden();
  await expect(page.getByTestId('schedule-summary')).toContainText('Only on Mondays and Thursdays');
  await expectAccessible(page);
});
