import { productFields } from '@pharmacy-club/shared/schemas/product';
import { z } from 'zod';
import { Pill } from '../components/Pill.jsx';
import { pictures } from '../fields/pictures.jsx';
import { longText, money, text, yesNo } from '../fields/plain-types.jsx';

export const products = {
  path: 'products',
  title: 'Products',
  noun: 'product',
  about: 'What members find when they search.',
  searchBy: 'name, ingredient, SKU or barcode',
  importable: true,
  deactivation: {
    effect: 'It leaves search, favourites and campaigns. Past purchases still show it.',
  },
  schema: z.object(productFields).partial(),
  fields: [
    { name: 'name', label: 'Name', type: text, column: 1 },
    { name: 'sku', label: 'SKU', type: text, width: 4, column: 2 },
    { name: 'barcode', label: 'Barcode', type: text, optional: true, width: 4 },
    { name: 'price', label: 'Price', type: money, width: 4, column: 4 },
    { name: 'category', label: 'Category', type: text, optional: true, width: 4, column: 3 },
    { name: 'activeIngredient', label: 'Active ingredient', type: text, optional: true, width: 8 },
    {
      name: 'requiresPrescription',
      label: 'Prescription',
      hint: 'Sold only on prescription. Such a product is never promoted, and points vouchers skip it.',
      type: yesNo,
      column: 5,
      show: (product) => product.requiresPrescription && <Pill tone="red">Required</Pill>,
    },
    {
      name: 'rewards',
      label: 'Takes part in rewards',
      hint: 'Without this, it earns nothing, takes no voucher and is never promoted. The programme can exclude its whole category too.',
      type: { ...yesNo, toForm: (rewards) => rewards ?? true },
    },
    { name: 'description', label: 'Description', type: longText, optional: true },
    { name: 'imageUrls', label: 'Pictures', type: pictures, optional: true },
  ],
};
