import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { addShelf, cards, expectCards, searchBox, setStock } from './support/pharmacy-shelf.js';

const add = (page) => page.getByRole('button', { name: /^Add Paracetamol/ });
const remove = (page) => page.getByRole('button', { name: /^Remove Paracetamol/ });

let product;

test.beforeEach(async ({ club, unit }) => {
  product = (await addShelf(club)).paracetamol;
  await setStock(club, unit, product, 'in_stock');
});

test('acceptance 9: a bookmarked product is listed, and removing it shows the empty state', async ({
  page,
  member,
  openApp,
}) => {
  await openApp('/search', { member });
  await searchBox(page).fill('paracetamol');
  await add(page).click();
  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await expect(page).toHaveURL(/favourites/);
  await expectCards(page, [/In stock Paracetamol/]);
  await expectAccessible(page);
  await screenshot(page, 'favourites');

  await remove(page).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  expect((await member.get('/me/favourites')).items).toEqual([]);
  await screenshot(page, 'favourites-empty');

  await page.getByRole('button', { name: 'Search products' }).click();
  await expect(add(page)).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ fingerTaps: true });

  test('a double tap removes one product, which keeps its place and can be put back', async ({
    page,
    club,
    member,
    openApp,
  }) => {
    const withdrawn = await club.addProduct({ name: 'Calma 5 mg tablets' });
    const saved = async () => (await member.get('/me/favourites')).items;
    for (const { id } of [withdrawn, await club.addProduct({ name: 'Zinc' }), product]) {
      await member.put(`/me/favourites/${id}`);
    }
    await club.admin.patch(`/admin/products/${withdrawn.id}`, { active: false });
    await openApp('/favourites', { member });
    await remove(page).dblclick();
    await expectCards(page, [
      /Paracetamol.*Removed Undo/,
      /Zinc[^R]*$/,
      /No longer sold Calma[^$]*$/,
    ]);
    expect(await saved()).toMatchObject([{ name: 'Zinc' }]);
    await expectAccessible(page);
    await screenshot(page, 'favourites-removed');

    await page.getByRole('button', { name: /^Undo: put back Paracetamol/ }).click();
    await expect.poll(saved).toHaveLength(2);
    await expectCards(page, [/Paracetamol[^R]*$/, /Zinc/, /Calma/]);

    await cards(page).getByText('No longer sold').click();
    await expect(page.getByText('Calma 5 mg tablets is no longer sold')).toBeVisible();
  });
});

test('offline, the saved list shows with its age, and a change is refused', async ({
  page,
  member,
  openApp,
}) => {
  await member.put(`/me/favourites/${product.id}`);
  await openApp('/favourites', { member });
  await expectCards(page, [/Paracetamol/]);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/Offline · Updated at/)).toBeVisible();
  await remove(page).click();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await expect(remove(page)).toBeVisible();
  await expect(page.getByText('Removed')).toBeHidden();
  await screenshot(page, 'favourites-offline');

  await cards(page).getByText('$2.50').click();
  await expect(page.getByRole('heading', { name: 'About this product' })).toBeVisible();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});
