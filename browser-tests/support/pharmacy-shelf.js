import { expect } from '@playwright/test';

const PRESCRIBED = { category: 'Antibiotics', requiresPrescription: true };

const PRODUCTS = {
  amoxicillin250: {
    ...PRESCRIBED,
    name: 'AMOXICILLIN 250MG CAPSULE',
    activeIngredient: 'AMOXICILLIN',
    price: '6.20',
  },
  amoxicillin500: {
    ...PRESCRIBED,
    name: 'AMOXICILLIN 500MG CAPSULE',
    activeIngredient: 'AMOXICILLIN',
    description: 'Box of 21 capsules.',
    price: '8.40',
  },
  paracetamol: { name: 'Paracetamol 500 mg tablets', category: 'Pain relief', price: '2.50' },
  ibuprofen: { name: 'Ibuprofen 5% gel', category: 'Pain relief', price: '4.10' },
  longName: {
    name: 'FOSINOPRIL/HYDROCHLOROTHIAZIDE LABORATOIRES GENERIQUES 20 mg/12,5 mg, comprimé pelliculé sécable',
    category: 'Heart',
    requiresPrescription: true,
    price: '3.64',
  },
};

/** Adds a few products, and gives them by the keys above. */
export async function addShelf(club) {
  const added = Object.entries(PRODUCTS).map(async ([key, fields]) => [
    key,
    await club.addProduct(fields),
  ]);
  return Object.fromEntries(await Promise.all(added));
}

export const setStock = (club, unit, { sku }, level, updatedAt) =>
  club.admin.put('/admin/stock', { unitId: unit.id, items: [{ sku, level, updatedAt }] });

export const searchBox = (page) => page.getByRole('searchbox', { name: 'Search products' });

export const cards = (page) => page.getByTestId('product-card').filter({ visible: true });

/** Checks the cards in the order in which they are drawn, which recycling makes differ from the page's. */
export async function expectCards(page, patterns) {
  const drawn = () =>
    cards(page).evaluateAll((all) =>
      all
        .map((card) => ({ box: card.getBoundingClientRect(), text: card.innerText }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ text }) => text.replace(/[\u200b\u00ad]/g, '').replace(/\s+/g, ' ')),
    );
  await expect.poll(drawn).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
