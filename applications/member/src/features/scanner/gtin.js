// Ends a GS1 field whose length varies, such as the batch.
const GROUP_SEPARATOR = '\u001d';
// Field 01 is the GTIN. Dates and other fields of a fixed length can stand before it unseparated.
const GTIN_FIELD = /^(?:00\d{18}|1[1-9]\d{6}|20\d{2})*01(\d{14})/;
const DIGITAL_LINK = /^https?:\/\/.+\/01\/(\d{14})\b/i;

function hasCheckDigit(digits) {
  const weighted = [...digits].reverse().map((digit, at) => Number(digit) * (at % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** UPC-E is a UPC-A without a run of zeros, and its seventh digit says where they were. */
function expandUpcE(code) {
  const [body, place, check] = [code.slice(0, 6), code[6], code[7]];
  if (place <= '2') return `${body.slice(0, 3)}${place}0000${body.slice(3)}${check}`;
  if (place >= '5') return `${body}0000${place}${check}`;
  const cut = Number(place) + 1;
  return `${body.slice(0, cut)}00000${body.slice(cut)}${check}`;
}

function gtinInDataMatrix(text) {
  const fields = text.replace(/^]d2/, '').split(GROUP_SEPARATOR);
  const found = fields.map((field) => GTIN_FIELD.exec(field)).find(Boolean);
  return (found ?? DIGITAL_LINK.exec(text))?.[1];
}

/**
 * The numbers under which a catalogue may hold a scanned pack: none if the code has no GTIN.
 * On Android, `data` is made for display, and only `raw` is sure to keep the separators.
 */
export function barcodesOf({ type, data, raw }) {
  const text = raw ?? data ?? '';
  const isShortUpc = type === 'upc_e' && text.length === 8;
  const gtin = isShortUpc
    ? expandUpcE(text)
    : type === 'datamatrix'
      ? gtinInDataMatrix(text)
      : text;
  if (!/^(\d{8}|\d{12,14})$/.test(gtin) || !hasCheckDigit(gtin)) return [];
  return isShortUpc ? [gtin, text] : [gtin];
}
