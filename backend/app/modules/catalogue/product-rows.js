import { z } from 'zod';
import * as cells from '#platform/imports/cells';
import { toDecimal } from '#shared/money';
import { productFields } from '#shared/schemas/product';
import { toColumns } from './repository.js';

/** Ignoring such a column would make shop goods of every prescription medicine. */
export const PRODUCT_ALIASES = {
  requiresPrescription: [
    'POM',
    'Rx',
    'Rx only',
    'Rx required',
    'Is Rx',
    'Prescription',
    'Prescription only',
    'Prescription only medicine',
    'Prescription required',
    'Needs prescription',
    'On prescription',
  ],
};

const prescriptionCell = z
  .string()
  .overwrite((cell) => cell.replace(/^(POM|Rx)$/i, 'yes').replace(/^(OTC|GSL)$/i, 'no'))
  .pipe(cells.yesNo);

const TEXT_COLUMNS = ['name', 'category', 'description', 'activeIngredient'];

export const productColumns = ({ settings }) => ({
  ...productFields,
  ...Object.fromEntries(
    TEXT_COLUMNS.map((name) => [name, cells.withoutHtml.pipe(productFields[name])]),
  ),
  sku: cells.code,
  price: cells.money(settings.currency),
  barcode: cells.code,
  requiresPrescription: prescriptionCell,
  rewards: cells.yesNo,
  imageUrls: cells.list.pipe(productFields.imageUrls),
  active: cells.yesNo,
});

// An empty cell clears text, but says nothing about a yes or no: a blank never lifts a prescription.
const WHEN_EMPTY = {
  category: '',
  description: '',
  barcode: '',
  activeIngredient: '',
  imageUrls: [],
};

/** The stored columns that a row sets. */
export function columnsOf(values) {
  const fields = {};
  for (const name in values) {
    const value = values[name] ?? WHEN_EMPTY[name];
    if (value !== undefined) fields[name] = value;
  }
  return toColumns(fields);
}

/** A stored product by column, as a file would hold it. */
export const toRow = (product) => ({
  ...Object.fromEntries([...TEXT_COLUMNS, 'barcode'].map((name) => [name, product[name]])),
  price: toDecimal(product.price),
  requiresPrescription: Boolean(product.requiresPrescription),
  rewards: Boolean(product.rewards),
  imageUrls: JSON.parse(product.imageUrls),
  active: Boolean(product.active),
});
