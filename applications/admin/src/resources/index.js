import { campaigns } from './campaigns.jsx';
import { partners } from './partners.js';
import { products } from './products.jsx';
import { searchWords } from './search-words.jsx';
import { units } from './units.jsx';
import { voucherTypes } from './voucher-types.jsx';

/**
 * Each gets a list and a form from its `fields`. Those with a `column` number are in the table, in
 * that order, and those with a `type` are in the form. `deactivation` labels the `active` flag.
 */
export const RESOURCES = [units, products, campaigns, partners, voucherTypes, searchWords];
