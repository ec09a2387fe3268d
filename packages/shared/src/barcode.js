const GTIN_LENGTHS = [8, 12, 13, 14];

const isGtin = (code) => /^\d+$/.test(code) && GTIN_LENGTHS.includes(code.length);

/** The form in which barcodes are compared: EAN, UPC and GTIN differ only by leading zeros. */
export const barcodeKey = (code) => (isGtin(code) ? code.padStart(14, '0') : code);

/** Every way in which the same barcode may be stored. */
export function barcodeSpellings(code) {
  if (!isGtin(code)) return [code];
  const key = barcodeKey(code);
  return GTIN_LENGTHS.map((length) => key.slice(-length)).filter(
    (each) => barcodeKey(each) === key,
  );
}

/** A scanner can be set to say first what kind of barcode it read, as in `]C0` (ISO/IEC 15424). */
export const withoutSymbology = (scanned) => scanned.replace(/^\][a-z][a-z\d]/i, '');
