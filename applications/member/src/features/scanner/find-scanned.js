import { api } from '@shared/api/client';

const withoutZeros = (code) => code?.replace(/^0+/, '');

// A short number can be the SKU of something else by chance, so it must be the barcode.
const carries = ({ barcode, sku }, code) =>
  withoutZeros(barcode) === withoutZeros(code) ||
  (code.length >= 12 && withoutZeros(sku) === withoutZeros(code));

/** `{ barcode, products }` for the first of `barcodes` that the catalogue has, or else null. */
export async function findScanned(barcodes) {
  for (const barcode of barcodes) {
    const { items } = await api.get('/products', { params: { q: barcode } });
    const products = items.filter((product) => carries(product, barcode));
    if (products.length > 0) return { barcode, products };
  }
  return null;
}
