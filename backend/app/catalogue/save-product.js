import { newId } from '#backend/db/ids';
import { conflict, notFound } from '#backend/http/refusal';
import {
  findNumbersBySkus,
  findProduct,
  insertProduct,
  startCatalogueChange,
  toColumns,
  updateProductRow,
} from './repository.js';

export async function requireProduct(session, id, { onSale = false } = {}) {
  const product = await findProduct(session, id);
  if (product && (product.active || !onSale)) return product;
  throw notFound('This product is not in the catalogue.', 'product_not_found');
}

async function refuseTakenSku(tx, sku) {
  if ((await findNumbersBySkus(tx, [sku])).size === 0) return;
  const message = 'Another product has this SKU.';
  throw conflict('sku_taken', message, { sku: message });
}

export const createProduct = ({ db }, fields) =>
  db.write(async (tx) => {
    const revision = await startCatalogueChange(tx);
    await refuseTakenSku(tx, fields.sku);
    return insertProduct(tx, { ...toColumns(fields), id: newId(), revision });
  });

export const updateProduct = ({ db }, id, changes) =>
  db.write(async (tx) => {
    const revision = await startCatalogueChange(tx);
    const { sku } = await requireProduct(tx, id);
    if (changes.sku !== undefined && changes.sku !== sku) await refuseTakenSku(tx, changes.sku);
    return updateProductRow(tx, id, { ...toColumns(changes), revision });
  });
