import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { addShelf, cards, expectCards, searchBox, setStock } from './support/pharmacy-shelf.js';

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const stockCards = (page) => page.getByTestId('unit-stock');

let product;

// North of the home unit, in this order. The member's position, where granted, is at Hilltop.
test.beforeEach(async ({ club }) => {
  product = (await addShelf(club)).amoxicillin500;
  const others = [
    ['Quayside', 51.46, 'out', 1],
    ['Market', 51.48, 'low', 50],
    ['Hilltop', 51.6, 'in_stock', 3],
  ];
  for (const [name, lat, level, age] of others) {
    const other = await club.addUnit({ name, lat, phone: '0117 496 0000' });
    await setStock(club, other, product, level, hoursAgo(age + 0.1));
  }
});

test('the detail lists the home unit, then the nearest that have it, with ages', async ({
  page,
  club,
  unit,
  member,
  openApp,
}) => {
  await setStock(club, unit, product, 'in_stock');
  await openApp(`/product/${product.id}`, { member });

  await expect(stockCards(page)).toHaveText([
    /In stock.*Updated.*Harbour/,
    /Low stock.*As of 2 days ago, may have changed.*Market.*(Open|Close).*Call.*Open in maps/,
    /In stock.*Updated 3 hours ago.*Hilltop/,
  ]);
  await expect(page.getByText(/\d\s(mi|km)\b/)).toHaveCount(0);
  for (const text of [
    '$8.40',
    'Prescription required',
    'Active ingredient',
    'Box of 21 capsules.',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'product');

  await page.getByRole('button', { name: 'Out of stock or unknown (1)' }).click();
  await expect(stockCards(page).last()).toHaveText(/Out of stock.*Quayside/);
});

test('when the home unit is out, the nearest unit that has it leads', async ({
  page,
  context,
  club,
  unit,
  member,
  openApp,
}) => {
  await setStock(club, unit, product, 'out');
  await openApp(`/product/${product.id}`, { member });
  await expect(page.getByText('Out of stock at Harbour')).toBeVisible();
  await expect(stockCards(page)).toHaveText([/Market/, /Out of stock.*Harbour/, /Hilltop/]);
  await expectAccessible(page);
  await screenshot(page, 'product-elsewhere');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.59, longitude: -2.6 });
  await page.reload();
  await expect(stockCards(page)).toHaveText([/Hilltop0\.7\smi/, /Harbour/, /Market/]);
});

test('a product that was withdrawn says so', async ({ page, club, member, openApp }) => {
  await club.admin.patch(`/admin/products/${product.id}`, { active: false });
  await openApp(`/product/${product.id}`, { member });
  await expect(page.getByText('This product is no longer listed')).toBeVisible();
  await page.getByRole('button', { name: 'Search products' }).click();
  await expect(page).toHaveURL(/\/search$/);
});

test('a brand leads to the other products with its ingredient', async ({
  page,
  club,
  member,
  openApp,
}) => {
  await club.addProduct({ name: 'Moxal 1 g tablets', activeIngredient: 'AMOXICILLIN' });
  await openApp('/search', { member });
  await searchBox(page).fill('moxal');
  await cards(page).getByText('Moxal').click();
  await page.getByRole('button', { name: 'Search by this ingredient' }).click();
  await expect(searchBox(page)).toHaveValue('Amoxicillin');
  await expectCards(page, [/Amoxicillin/, /Amoxicillin/, /Moxal/]);
});

test('each photo can be brought to the front', async ({ page, club, member, openApp }) => {
  const imageUrls = ['front', 'back'].map((side) => `https://photos.example/${side}.png`);
  await page.route('https://photos.example/*', (route) =>
    route.fulfill({ path: 'applications/member/assets/icon.png' }),
  );
  await club.admin.patch(`/admin/products/${product.id}`, { imageUrls });
  await openApp(`/product/${product.id}`, { member });
  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await expect(page.locator('img[src$="back.png"]')).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'product-photos');
});
