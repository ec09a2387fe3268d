// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', đ: 'd', ı: 'i' };

/** Lower case without accents, so that "sao" finds São Paulo. */
export function fold(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æœøßłđı]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** The form in which codes and tax IDs are compared: upper-case letters, and digits as 0 to 9. */
export function compactCode(code) {
  return toAsciiDigits(code.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Digits of any script as 0 to 9. Unicode keeps each script's ten together, from zero. */
export function toAsciiDigits(text) {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    let first = digit.codePointAt(0);
    while (isDigit(first - 1)) first -= 1;
    return (digit.codePointAt(0) - first) % 10;
  });
}
