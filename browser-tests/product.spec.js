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
    'Earns $0.25 cashback and 8 points',
    'Prescription required',
    'Active ingredient',
    'Box of 21 capsules.',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'product');

  await page.getByRole('button', { name: 'Show the remaining units (1)' }).click();
  await expect(stockCards(page).last()).toHaveText(/Out of stock.*Quayside/);

  await club.admin.patch(`/admin/products/${product.id}`, { rewards: false });
  await page.reload();
  await expect(page.getByText('Outside rewards')).toBeVisible();
  await expect(page.getByText('Earns $')).toBeHidden();
  await stockCards(page).getByText('Hilltop').click();
  await expect(page).toHaveURL(/\/units\//);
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
  await expect(page.getByText('Out of stock')).toHaveText(['Out of stock at Harbour']);
  await expect(stockCards(page)).toHaveText([/Market/, /Hilltop/]);
  await expectAccessible(page);
  await screenshot(page, 'product-elsewhere');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.59, longitude: -2.6 });
  await page.reload();
  await expect(stockCards(page)).toHaveText([/Hilltop0\.7\smi/, /Market/]);
});

test('an alternative on the shelf comes before other units, and stock is refreshed while open', async ({
  page,
  club,
  unit,
  member,
  openApp,
}) => {
  const addBrand = (name) => club.addProduct({ name, activeIngredient: 'Loratadine' });
  const brand = await addBrand('Clarom 10 mg tablets, 14 pack');
  await setStock(club, unit, await addBrand('Loratadine 10 mg tablets, 30 pack'), 'low');
  await setStock(club, unit, brand, 'out');
  await setStock(club, await club.addUnit({ name: 'Parkside' }), brand, 'in_stock');
  await page.clock.install();
  await openApp(`/product/${brand.id}`, { member });
  await expect(page.getByTestId(/^(alternative|unit-stock)$/)).toHaveText([
    /Loratadine.*30 pack.*\$2\.50.*Low stock/,
    /In stock.*Parkside/,
  ]);
  await page.getByRole('button', { name: "Tell me when it's back" }).click();
  await expect(page.getByText("we'll tell you")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'product-alternative');

  await setStock(club, unit, brand, 'in_stock');
  await page.clock.fastForward(20_000);
  await expect(stockCards(page)).toHaveText([/In stock.*Harbour/, /Parkside/]);
  await expect(page.getByTestId('alternative')).toBeHidden();
});

test('a product that was withdrawn says so', async ({ page, club, member, openApp }) => {
  await club.admin.patch(`/admin/products/${product.id}`, { active: false });
  await openApp(`/product/${product.id}`, { member });
  await expect(page.getByText('This product is no longer sold')).toBeVisible();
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
  await expect(searchBox(page)).toHaveValue('AMOXICILLIN');
  await expectCards(page, [/Amoxicillin/, /Amoxicillin/, /Moxal/]);

  const strain = (n) =>
    `VIRUS DE LA GRIPPE A/VICTORIA/257${n}/2019 (H1N1)PDM09 - SOUCHE ANALOGUE 5%`;
  const activeIngredient = [1, 2, 3, 4].map(strain).join('; ');
  await club.addProduct({ name: 'Grippex, suspension injectable', activeIngredient });
  await searchBox(page).fill('grippex');
  await cards(page).getByText('Grippex').click();
  const searched = page.waitForResponse(/q=VIRUS/);
  await page.getByRole('button', { name: 'Search by this ingredient' }).click();
  expect((await (await searched).json()).items).toHaveLength(1);
  await expect(searchBox(page)).toHaveValue(activeIngredient);
  await expectCards(page, [/Grippex/]);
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
