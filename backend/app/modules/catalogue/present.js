import { toDecimal } from '#shared/money';
import { packSize } from './text/pack-size.js';
import { strengthLabel } from './text/strength-label.js';
import { tokenize } from './text/tokenize.js';

/** What a product is found by. */
export const presentIdentity = (row, strength) => ({
  id: row.id,
  sku: row.sku,
  barcode: row.barcode || null,
  name: row.name,
  strength,
  packSize: packSize(tokenize(row.name), tokenize(row.description)),
  category: row.category,
  description: row.description,
  activeIngredient: row.activeIngredient,
});

/** What can change without changing how a product is found. */
export const presentOffer = (row) => ({
  price: toDecimal(row.price),
  imageUrls: JSON.parse(row.imageUrls),
  requiresPrescription: Boolean(row.requiresPrescription),
});

export const presentProduct = (row) => ({
  ...presentIdentity(row, strengthLabel(tokenize(row.name))),
  ...presentOffer(row),
});

export const presentForAdmin = (row) => ({ ...presentProduct(row), active: Boolean(row.active) });
