import { expect, test } from 'vitest';
import { barcodeKey, barcodeSpellings } from './barcode.js';

test('barcodes that differ only by leading zeros are one barcode', () => {
  expect(barcodeKey('0036000291452')).toBe(barcodeKey('036000291452'));
  expect(barcodeSpellings('0036000291452')).toEqual([
    '036000291452',
    '0036000291452',
    '00036000291452',
  ]);
});

test('a code of any other length keeps its zeros', () => {
  expect(barcodeKey('007')).not.toBe(barcodeKey('7'));
  expect(barcodeSpellings('007')).toEqual(['007']);
});
