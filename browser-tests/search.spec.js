import {
  enlargeText,
  expect,
  expectAccessible,
  expectNoSidewaysScroll,
  screenshot,
  test,
} from './support/fixtures.js';
import { addShelf, cards, expectCards, searchBox, setStock } from './support/pharmacy-shelf.js';

let shelf;
const button = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ club, unit, member, openApp }) => {
  shelf = await addShelf(club);
  await setStock(club, unit, shelf.amoxicillin500, 'in_stock');
  await setStock(club, unit, shelf.amoxicillin250, 'out');
  await setStock(club, unit, shelf.paracetamol, 'low');
  await openApp('/search', { member });
});

test('typing shows ranked cards with price, prescription and stock at the home unit', async ({
  page,
}) => {
  await expect(page.getByRole('heading', { name: 'Browse by category' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'search-start');

  await searchBox(page).pressSequentially('amox');
  await expectCards(page, [
    /In stock Amoxicillin 500 mg 21 capsules .*Prescription required \$8\.40/,
    /Out of stock Amoxicillin 250 mg/,
  ]);
  await expect(page.getByText('Stock at Harbour')).toBeVisible();
  await expect(searchBox(page)).toBeFocused();
  await expectAccessible(page);
  await screenshot(page, 'search-results');
});

test('categories browse before typing, and chips narrow the results', async ({ page }) => {
  await page.getByRole('button', { name: 'Pain relief 2 products' }).click();
  await expectCards(page, [/Low stock Paracetamol/, /Stock unknown Ibuprofen/]);

  await button(page, 'In stock at my unit').click();
  await expectCards(page, [/Paracetamol/]);

  await button(page, 'Pain relief').click();
  await button(page, 'Antibiotics').click();
  await expectCards(page, [/Amoxicillin 500 mg/]);
  await expect(button(page, 'Antibiotics')).toHaveAttribute('aria-pressed', 'true');
});

test('a corrected spelling and a missing strength are stated, on each card too', async ({
  page,
}) => {
  await searchBox(page).fill('amoxicilin');
  await expect(page.getByText('Showing results for amoxicillin')).toBeVisible();
  await expectCards(page, [/Close match/, /Close match/]);

  await searchBox(page).fill('amoxicillin 50 mg');
  await expect(page.getByText('No 50 mg. Other strengths:')).toBeVisible();
  await expect(page.getByText('Showing results for')).toBeHidden();
  await expectCards(page, [/Other strength/, /Other strength/]);
  await expectAccessible(page);
  await screenshot(page, 'search-other-strength');
});

test('related results, guesses and complaints each say what they are', async ({ page, club }) => {
  await searchBox(page).fill('zorblat ibuprofen gel');
  await expect(page.getByText('Left out of the search: “zorblat”')).toBeVisible();
  await expectCards(page, [/Related Ibuprofen/]);
  await screenshot(page, 'search-related');

  await club.addProduct({ name: 'Detrol 2 mg tablets', requiresPrescription: true });
  await searchBox(page).fill('detrul');
  await expect(page.getByRole('heading', { name: 'Did you mean' })).toBeVisible();
  await expectCards(page, []);
  await expectAccessible(page);
  await screenshot(page, 'search-did-you-mean');
  await button(page, 'detrol').click();
  await expectCards(page, [/^[^a-z]*Stock unknown Detrol/]);

  await searchBox(page).fill('headache');
  await expect(page.getByText('Ask the pharmacist')).toBeVisible();
  await expect(cards(page).filter({ hasText: 'Paracetamol' })).toContainText('Related');
  await screenshot(page, 'search-complaint');

  await searchBox(page).fill('chest pain');
  await expect(page.getByText('Get medical help now')).toBeVisible();
  await expectCards(page, []);
  await expect(page.getByText('No products found')).toBeHidden();
  await screenshot(page, 'search-doctor');
});

test('with no products found, clearing the filters keeps what was typed', async ({ page }) => {
  await button(page, 'In stock at my unit').click();
  for (const [text, known] of [
    ['qqqzzz', 'Nothing for “qqqzzz”. Check the spelling'],
    ['amoxicillin 250 mg', 'Harbour is out of it'],
    ['ibuprofen', "we don't know whether Harbour has"],
  ]) {
    await searchBox(page).fill(text);
    await expect(page.getByText(known)).toBeVisible();
  }
  await expect(page.getByText('No products found')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'search-empty');

  await button(page, 'Clear filters').click();
  await expectCards(page, [/Ibuprofen/]);

  await searchBox(page).fill('zzzzzz');
  await button(page, 'Clear filters').click();
  await expect(searchBox(page)).toHaveValue('');
});

test('recent searches outlive a restart, run again, and can be cleared', async ({ page }) => {
  for (const text of ['amox', 'gel', 'amoxicillin']) {
    await searchBox(page).fill(text);
    await searchBox(page).press('Enter');
  }
  await page.reload();
  await expect(button(page, 'amoxicillin')).toBeVisible();
  await expect(button(page, 'amox')).toBeHidden();

  await button(page, 'gel').click();
  await expectCards(page, [/Ibuprofen/]);
  await button(page, 'Clear search').click();
  await button(page, 'Clear recent searches').click();
  await page.reload();
  await expect(page.getByText('Browse by category')).toBeVisible();
  await expect(page.getByText('Recent searches')).toBeHidden();
});

test('offline it says so, and the search runs by itself on reconnecting', async ({
  page,
  context,
}) => {
  await expect(page.getByText('Browse by category')).toBeVisible();
  await context.setOffline(true);
  await searchBox(page).fill('paracetamol');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await screenshot(page, 'search-offline');

  await context.setOffline(false);
  await expectCards(page, [/Paracetamol/]);
});

test('a server error offers a retry', async ({ page, club }) => {
  await club.setFaults({ path: '/products', status: 500, times: 1 });
  await searchBox(page).fill('paracetamol');
  await button(page, 'Try again').click();
  await expectCards(page, [/Paracetamol/]);
});

test('with 3 s of latency the last results stay, marked, and a late answer never wins', async ({
  page,
  club,
}) => {
  await searchBox(page).fill('paracetamol');
  await expectCards(page, [/Paracetamol/]);

  await club.setFaults({ path: 'q=amox', delayMs: 3000 });
  await searchBox(page).fill('amox');
  await expect(page.getByText('Searching…')).toBeVisible();
  await expectCards(page, [/Paracetamol/]);
  await screenshot(page, 'search-slow');
  await expectCards(page, [/Amoxicillin/, /Amoxicillin/]);
  await expect(page.getByText('Searching…')).toBeHidden();

  const overtaken = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('q=amoxi'),
  );
  const sent = page.waitForRequest(/q=amoxi/);
  await searchBox(page).fill('amoxi');
  await sent;
  await searchBox(page).fill('ibuprofen');
  await overtaken;
  await expectCards(page, [/Ibuprofen/]);
});

test('scrolling reaches the last page, past a failure; Back keeps the place, and a new search does not', async ({
  page,
  club,
  unit,
}) => {
  for (let n = 1; n <= 45; n += 1) {
    const product = await club.addProduct({ name: `Zinc ${n} mg tablets`, category: 'Minerals' });
    if (n < 45) await setStock(club, unit, product, 'in_stock');
  }
  await club.setFaults({ path: 'cursor=', status: 500, times: 1 });
  await searchBox(page).fill('zinc');
  await expect(cards(page).first()).toContainText('Zinc');

  const scrollTo = (target) =>
    expect(async () => {
      await page.getByTestId('product-grid').hover();
      await page.mouse.wheel(0, 2000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
  await scrollTo(button(page, 'Try again'));
  await button(page, 'Try again').click();
  const last = cards(page).filter({ hasText: 'Stock unknown' });
  await scrollTo(last);

  await last.getByText('$2.50').hover();
  const place = await last.boundingBox();
  await last.getByText('$2.50').click();
  await expect(page.getByText('At your unit')).toBeVisible();
  const refreshed = page.waitForResponse(/cursor=/);
  await button(page, 'Back').click();
  await refreshed;
  await expect.poll(() => last.boundingBox()).toEqual(place);

  await searchBox(page).fill('zinc tablets');
  await expect(page.getByText('Stock at Harbour')).toBeInViewport();
});

test('stock is refreshed on coming back from a product', async ({ page, club, unit }) => {
  await searchBox(page).fill('paracetamol');
  await cards(page).getByText('Low stock').click();
  await expect(page.getByText('At your unit')).toBeVisible();
  await setStock(club, unit, shelf.paracetamol, 'out');
  await button(page, 'Back').click();
  await expectCards(page, [/Out of stock Paracetamol/]);
});

test('a long name keeps its strength on a small phone, with text at 200% too', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  for (const prepare of [() => {}, enlargeText]) {
    await prepare(page);
    await page.reload();
    await searchBox(page).fill('fosinopril');
    await expectCards(page, [/Generiques 20 mg\/12,5 mg comprimé pelliculé sécable/]);
    const clipped = await cards(page)
      .getByText(/12,5/)
      .evaluate(
        (line) => line.scrollWidth > line.clientWidth || line.scrollHeight > line.clientHeight + 2,
      );
    expect(clipped).toBe(false);
    await expectNoSidewaysScroll(page);
  }
});

test("Home's search field leads here with the cursor ready", async ({ page }) => {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^Search/ }).click();
  await expect(searchBox(page)).toBeFocused();
});

test('the results never blank while a word is typed letter by letter', async ({ page }) => {
  await searchBox(page).fill('amo');
  await expectCards(page, [/500 mg/, /250 mg/]);
  await page.evaluate(() => {
    window.blanked = false;
    new MutationObserver(() => {
      window.blanked ||= !document.querySelector('[data-testid=product-card]');
    }).observe(document.body, { childList: true, subtree: true });
  });
  await searchBox(page).pressSequentially('xicillin 250', { delay: 120 });
  await expectCards(page, [/250 mg/]);
  expect(await page.evaluate(() => window.blanked)).toBe(false);
});
