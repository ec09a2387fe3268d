import { toDecimal } from '#shared/money';
import { packSize } from './text/pack-size.js';
import { strengthLabel } from './text/strength-label.js';
import { tokenize } from './text/tokenize.js';

/** What can change without changing how a product is found. */
export const presentOffer = (row) => ({
  price: toDecimal(row.price),
  imageUrls: JSON.parse(row.imageUrls),
  requiresPrescription: Boolean(row.requiresPrescription),
  rewards: Boolean(row.rewards),
});

export function presentProduct(row) {
  const name = tokenize(row.name);
  return {
    id: row.id,
    sku: row.sku,
    barcode: row.barcode || null,
    name: row.name,
    strength: strengthLabel(name),
    packSize: packSize(name, tokenize(row.description)),
    category: row.category,
    description: row.description,
    activeIngredient: row.activeIngredient,
    ...presentOffer(row),
  };
}

export const presentForAdmin = (row) => ({ ...presentProduct(row), active: Boolean(row.active) });
