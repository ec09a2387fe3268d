import { barcodesOf } from './gtin';

const GS = '\u001d';
const GTIN = '03400930128954';

test.each([
  ['ean13', '3400930128954', ['3400930128954']],
  ['ean13', '036000291452', ['036000291452']],
  ['ean8', '96385074', ['96385074']],
  ['upc_e', '04252614', ['042100005264', '04252614']],
  ['upc_e', '01234531', ['012300000451', '01234531']],
  ['upc_e', '01234543', ['012340000053', '01234543']],
  ['upc_e', '01234565', ['012345000065', '01234565']],
  ['datamatrix', `01${GTIN}1728063010AB12`, [GTIN]],
  ['datamatrix', `${GS}01${GTIN}21SERIAL${GS}17280630`, [GTIN]],
  ['datamatrix', `]d21728063001${GTIN}10AB12`, [GTIN]],
  ['datamatrix', `https://id.example/01/${GTIN}/10/AB12`, [GTIN]],
  // The batch holds what looks like another GTIN.
  ['datamatrix', `100100036000291452${GS}01${GTIN}`, [GTIN]],
  ['datamatrix', `[)>\u001e06${GS}9N110375286414${GS}1TAB12`, []],
  ['ean13', '3400930128955', []],
  ['ean13', null, []],
])('%s %j', (type, data, expected) => {
  expect(barcodesOf({ type, data })).toEqual(expected);
});
