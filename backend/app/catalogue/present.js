import { strengthLabel } from '#backend/search/text/strength-label';
import { tokenize } from '#backend/search/text/tokenize';
import { toDecimal } from '#shared/money';

export const presentProduct = (row, strength = strengthLabel(tokenize(row.name))) => ({
  id: row.id,
  sku: row.sku,
  barcode: row.barcode || null,
  name: row.name,
  strength,
  category: row.category,
  description: row.description,
  activeIngredient: row.activeIngredient,
  price: toDecimal(row.price),
  imageUrls: JSON.parse(row.imageUrls),
  requiresPrescription: Boolean(row.requiresPrescription),
});

export const presentForAdmin = (row) => ({ ...presentProduct(row), active: Boolean(row.active) });
