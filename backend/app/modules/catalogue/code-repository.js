import { isOneOf } from '#platform/database/many-rows';
import { statement } from '#platform/database/statement';
import { barcodeKey, barcodeSpellings, withoutSymbology } from '#shared/barcode';
import { toAsciiDigits } from '#shared/text';

const FACTS = ['id', 'number', 'sku', 'name', 'category', 'requiresPrescription', 'rewards'];

function selectBy(column, columns) {
  const select = statement((db, { json }) =>
    db
      .selectFrom('products')
      .select(columns)
      .where(isOneOf(db, column, json)),
  );
  return (connection, values) =>
    values.length === 0 ? [] : select.all(connection, { json: JSON.stringify(values) });
}

const listBySkus = selectBy('sku', FACTS);
const listByBarcodes = selectBy('barcode', [...FACTS, 'barcode', 'active']);

/** A barcode that several products share means none of them, unless only one is still on sale. */
function onlyOne(products) {
  const candidates = products.length > 1 ? products.filter(({ active }) => active) : products;
  return candidates.length === 1 ? candidates[0] : undefined;
}

async function findScanned(connection, codes) {
  const scanned = new Map(codes.map((code) => [code, toAsciiDigits(withoutSymbology(code))]));
  const asSkus = codes.map((code) => scanned.get(code)).filter((read, at) => read !== codes[at]);
  const bySku = new Map((await listBySkus(connection, asSkus)).map((row) => [row.sku, row]));
  const spellings = [...scanned.values()].filter(Boolean).flatMap(barcodeSpellings);
  const byBarcode = new Map();
  for (const row of await listByBarcodes(connection, spellings)) {
    const key = barcodeKey(row.barcode);
    byBarcode.set(key, [...(byBarcode.get(key) ?? []), row]);
  }
  return [...scanned]
    .map(([code, read]) => [
      code,
      bySku.get(read) ?? onlyOne(byBarcode.get(barcodeKey(read)) ?? []),
    ])
    .filter(([, product]) => product);
}

/** Deactivated products are included. */
export async function findProductsByCodes(connection, codes) {
  const distinct = [...new Set(codes)];
  const found = new Map((await listBySkus(connection, distinct)).map((row) => [row.sku, row]));
  const unknown = distinct.filter((code) => !found.has(code));
  if (unknown.length === 0) return found;
  for (const [code, product] of await findScanned(connection, unknown)) found.set(code, product);
  return found;
}
