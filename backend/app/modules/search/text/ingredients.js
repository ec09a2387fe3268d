import { isDose } from '#modules/catalogue';
import { KNOWN_DRUG_NAMES } from './known-drugs.js';

export const JOINING_WORDS = new Set(['and', 'with', 'plus', 'et', 'avec', 'con', 'com']);

// What follows a slash without being a drug: "100 mg/vial".
const PORTIONS = new Set(
  'actuation amp bag bot dose h heures hour hr inh packet puff sachet spray vial'.split(' '),
);

// Registers shorten the others: "50 mcg/act".
const MAX_PORTION_LETTERS = 4;

export const joins = ({ word, gap }) => JOINING_WORDS.has(word) || /[;,/+&]/.test(gap);

export function splitBefore(tokens, startsPart) {
  const parts = [];
  tokens.forEach((token, at) => {
    if (at === 0 || startsPart(token, parts.at(-1))) parts.push([]);
    parts.at(-1).push(token);
  });
  return parts;
}

/** "Estrogens, conjugated" is one ingredient, so a comma divides only before a drug or after a dose. */
function startsIngredient(token, part) {
  const isPer = token.gap === '/' && !part.at(-1).word && token.word?.length <= MAX_PORTION_LETTERS;
  if (isPer || PORTIONS.has(token.word)) return false;
  if (!token.word || !part.some(({ word }) => word && !JOINING_WORDS.has(word))) return false;
  if (KNOWN_DRUG_NAMES.has(token.word) && part.some(({ word }) => KNOWN_DRUG_NAMES.has(word))) {
    return true;
  }
  if (token.gap.trim() !== ',') return joins(token);
  return part.some((before) => isDose(before) || KNOWN_DRUG_NAMES.has(before.word));
}

/** Where no amount has a measure, numbers in a list count as doses: "Co-codamol 30/500". */
export function dosesIn(tokens) {
  const measured = tokens.filter(isDose);
  if (measured.length > 0) return measured;
  const isListed = (at) => tokens[at]?.gap === '/' && !tokens[at].word && !tokens[at - 1]?.word;
  return tokens.filter(
    ({ word, scale }, at) => !word && !scale && (isListed(at) || isListed(at + 1)),
  );
}

/** The tokens of each drug in a product, from its ingredient column or else from its name. */
export function listIngredients(name, ingredient) {
  if (ingredient.some(({ gap }) => gap.includes(';'))) {
    return splitBefore(ingredient, ({ gap }) => gap.includes(';'));
  }
  const listed = splitBefore(ingredient, startsIngredient);
  if (listed.length > 1) return listed;

  // The column is empty or gives one drug only, so the name has to tell.
  const doses = dosesIn(name);
  if (doses.length < 2) return listed;
  const words = name.slice(0, name.indexOf(doses.at(-1)));
  return splitBefore(words, startsIngredient).map((part) =>
    part.filter(({ word }) => word).map(({ word }) => ({ word })),
  );
}
