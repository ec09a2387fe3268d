import { randomInt } from 'node:crypto';

/** Luhn's digit, as on bank cards: it catches any one mistyped digit. */
function checkDigit(digits) {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/** Twelve digits that never start with 0, so that a spreadsheet or a till cannot shorten them. */
export function newMemberNumber() {
  const digits = String(randomInt(10 ** 10, 10 ** 11));
  return digits + checkDigit(digits);
}

export const isMemberNumber = (text) =>
  /^\d{12}$/.test(text) && checkDigit(text.slice(0, -1)) === Number(text.at(-1));
