import { splitPostcode } from './postcode.js';
import { hasStreetType, wordsOf } from './words.js';

const HOUSE_NUMBER = /^(\d+[a-z]?\b[\s/&–-]*)+/i;

const plain = (text) => wordsOf(text).join(' ');

/** An address's lines, and the unit's postcode: the stated one, else one that ends the address. */
export function splitAddress(unit) {
  const { rest, postcode } = splitPostcode(unit.address);
  const lines = rest.split(',').map((line) => line.trim());
  return { lines: lines.filter(Boolean), postcode: unit.postcode || postcode };
}

/** "Darcy Lever Bolton" and "Bolton Lancashire" name Bolton, and "Bolton Road" does not. */
function namesCity(line, at, city) {
  const words = ` ${plain(line)} `;
  if (words.endsWith(` ${city} `)) return true;
  return at > 0 && words.startsWith(` ${city} `) && !hasStreetType(wordsOf(line));
}

/** The address with its city and postcode once each. Many chains' addresses already hold both. */
export function fullAddress(unit) {
  const { lines, postcode } = splitAddress(unit);
  const city = plain(unit.city);
  const cityAt = lines.findIndex((line) => plain(line) === city);
  const shown = lines.filter((line, at) => at === cityAt || plain(line) !== city);
  if (!lines.some((line, at) => namesCity(line, at, city))) shown.push(unit.city);
  const holdsPostcode = ` ${plain(shown.join(' '))} `.includes(` ${plain(postcode)} `);
  return [...shown, holdsPostcode ? '' : postcode].filter(Boolean).join(', ');
}

/** The line that names the street, and the street alone. */
export function streetOf(unit) {
  const lines = splitAddress(unit).lines.filter((line) => line !== unit.name);
  const line = lines.find((each) => hasStreetType(wordsOf(each))) ?? lines[0] ?? unit.city;
  return { line, street: line.replace(HOUSE_NUMBER, '') || line };
}
