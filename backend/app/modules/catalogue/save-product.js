import { newId } from '#platform/database/ids';
import { conflict, notFound } from '#platform/errors';
import {
  findNumbersBySkus,
  findProduct,
  insertProduct,
  startCatalogueChange,
  toColumns,
  updateProductRow,
} from './repository.js';

export async function requireProduct(connection, id, { onSale = false } = {}) {
  const product = await findProduct(connection, id);
  if (product && (product.active || !onSale)) return product;
  throw notFound('This product is not in the catalogue.', 'product_not_found');
}

async function assertSkuIsFree(tx, sku) {
  if ((await findNumbersBySkus(tx, [sku])).size === 0) return;
  const message = 'Another product has this SKU.';
  throw conflict('sku_taken', message, { sku: message });
}

export const createProduct = ({ db }, fields) =>
  db.write(async (tx) => {
    const revision = await startCatalogueChange(tx);
    await assertSkuIsFree(tx, fields.sku);
    return insertProduct(tx, { ...toColumns(fields), id: newId(), revision });
  });

export const updateProduct = ({ db }, id, changes) =>
  db.write(async (tx) => {
    const revision = await startCatalogueChange(tx);
    const { sku } = await requireProduct(tx, id);
    if (changes.sku !== undefined && changes.sku !== sku) await assertSkuIsFree(tx, changes.sku);
    return updateProductRow(tx, id, { ...toColumns(changes), revision });
  });

export const getProduct = ({ db }, id) => requireProduct(db.read, id);
