import { randomInt } from 'node:crypto';

// No O, 0, I or 1, which a cashier could misread.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const newVoucherCode = () =>
  Array.from({ length: 10 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
