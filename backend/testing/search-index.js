import { toColumns } from '#backend/modules/catalogue/repository';
import { ProductIndex } from '#backend/modules/search/index/product-index';
import { matchProducts } from '#backend/modules/search/match';
import { selectPage } from '#backend/modules/search/select-page';

/** A stored product from a name, or from some of its fields. */
export const toRow = (product, number) =>
  toColumns({
    id: String(number),
    number,
    sku: `SKU-${number}`,
    barcode: '',
    category: '',
    description: '',
    activeIngredient: '',
    imageUrls: [],
    price: 100,
    active: true,
    ...(typeof product === 'string' ? { name: product } : product),
  });

export function indexOf(products) {
  const index = new ProductIndex();
  index.stage(products.map((product, at) => toRow(product, at + 1)));
  index.publish();
  return index;
}

/** Searches without a database or a server, for tests of the rules. */
export function search(index, query) {
  const matches = matchProducts(index, query);
  const { slots } = selectPage(index, matches, { isHeld: () => false, limit: 100 });
  const names = slots.map((slot) => JSON.parse(`{${index.products[slot].identityJson}}`).name);
  return { names, match: matches.match, ...matches.guesses };
}
