import { z } from 'zod';
import { text } from './fields.js';

export const IMAGE_PATH = '/api/v1/images/';

const ADDRESS = new RegExp(`^(https?://[^\\s/]\\S*|${IMAGE_PATH}[0-9a-f]{32})$`);
const NOT_AN_ADDRESS = 'Upload a picture, or give an address that starts with https://.';

/** A picture that was uploaded to the club, or one on another website. */
export const imageAddress = text(2000, NOT_AN_ADDRESS).regex(ADDRESS, NOT_AN_ADDRESS);

export const optionalImageAddress = z.preprocess(
  (address) => address || null,
  imageAddress.nullable(),
);
