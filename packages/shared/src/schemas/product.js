import { z } from 'zod';
import { money, optionalText, text } from './fields.js';
import { imageAddress } from './image.js';

export const MAX_PRODUCT_IMAGES = 10;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_INGREDIENT_LENGTH = 2000;

/** Null clears the field, as empty text does. */
const clearable = (max) =>
  optionalText(max)
    .nullable()
    .overwrite((value) => value ?? '');

/** A product's fields, for the API, the back-office form and files alike. */
export const productFields = {
  sku: text(64, 'Give the product an SKU.'),
  name: text(500, 'Give the product a name.'),
  price: money,
  category: clearable(200),
  description: clearable(5000),
  barcode: clearable(64),
  activeIngredient: clearable(MAX_INGREDIENT_LENGTH),
  requiresPrescription: z.boolean(),
  rewards: z.boolean(),
  imageUrls: z
    .array(imageAddress)
    .max(MAX_PRODUCT_IMAGES, `A product can have at most ${MAX_PRODUCT_IMAGES} pictures.`),
  active: z.boolean(),
};
