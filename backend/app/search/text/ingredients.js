import { KNOWN_DRUG_NAMES } from '../known-drugs.js';
import { continuesStrengths } from './strength-label.js';
import { isDose } from './tokenize.js';

// A token's owner is the ingredient that it names or measures, counted from 1.
export const WHOLE_PRODUCT = 0;
export const UNKNOWN_OWNER = 30;

const JOINING_WORDS = new Set(['and', 'with', 'plus', 'et', 'avec', 'con', 'com']);
const STEM_LENGTH = 6;

const joins = ({ word, gap }) => JOINING_WORDS.has(word) || /[;,/+&]/.test(gap);

function splitBefore(tokens, startsPart) {
  const parts = [];
  tokens.forEach((token, at) => {
    if (at === 0 || startsPart(token, parts.at(-1))) parts.push([]);
    parts.at(-1).push(token);
  });
  return parts;
}

/** "Estrogens, conjugated" is one ingredient, so a comma divides only before a drug or after a dose. */
function startsIngredient(token, part) {
  if (!token.word || !part.some(({ word }) => word && !JOINING_WORDS.has(word))) return false;
  if (KNOWN_DRUG_NAMES.has(token.word) && part.some(({ word }) => KNOWN_DRUG_NAMES.has(word))) {
    return true;
  }
  if (token.gap.trim() !== ',') return joins(token);
  return part.some((before) => isDose(before) || KNOWN_DRUG_NAMES.has(before.word));
}

/** Numbers in a list count as doses without a measure too, as in "Co-codamol 30/500". */
function dosesIn(tokens) {
  const isListed = (at) => tokens[at]?.gap === '/' && !tokens[at].word && !tokens[at - 1]?.word;
  return tokens.filter(
    (token, at) =>
      isDose(token) || (!token.word && !token.scale && (isListed(at) || isListed(at + 1))),
  );
}

function listIngredients(name, ingredient) {
  if (ingredient.some(({ gap }) => gap.includes(';'))) {
    return splitBefore(ingredient, ({ gap }) => gap.includes(';'));
  }
  const listed = splitBefore(ingredient, startsIngredient);
  if (listed.length > 1) return listed;

  // The column is empty or gives one drug only, so the name has to tell.
  const doses = dosesIn(name);
  if (doses.length < 2) return listed;
  const words = name.slice(0, name.indexOf(doses.at(-1)));
  return splitBefore(words, startsIngredient)
    .filter((part, at) => at === 0 || !isPerWord(part[0], words))
    .map((part) => part.filter(({ word }) => word).map(({ word }) => ({ word })));
}

/** The "vial" of "100 mg/vial". */
const isPerWord = (token, tokens) =>
  token.gap === '/' &&
  !KNOWN_DRUG_NAMES.has(token.word) &&
  !isDose(tokens[tokens.indexOf(token) + 1] ?? {}) &&
  tokens.slice(0, tokens.indexOf(token)).some(isDose);

/** The one ingredient that a word of the name stands for. "Clavulanique" finds "clavulanate". */
function ownerOfWord(word, ingredients) {
  const stem = word.slice(0, STEM_LENGTH);
  const holders = (matches) => ingredients.filter((part) => part.some(matches));
  let found = holders((token) => token.word === word);
  if (found.length === 0 && stem.length === STEM_LENGTH) {
    found = holders((token) => token.word?.startsWith(stem));
  }
  return found.length === 1 ? found[0][0].owner : WHOLE_PRODUCT;
}

/** "Amlodipine 5 mg / valsartan 80 mg": each dose comes straight after its drug. */
function ownDosesAfterDrugs(tokens, doses) {
  let named = new Set();
  for (const [at, token] of tokens.entries()) {
    if (joins(token)) named = new Set();
    if (token.word && token.owner) named.add(token.owner);
    if (!doses.includes(token)) continue;
    const opensList = doses.includes(tokens[at + 1]);
    // Once one dose has no drug before it, the others may well come before theirs too.
    if (named.size !== 1 || opensList) return;
    [token.owner] = named;
    named = new Set();
  }
}

/** "5MG;80MG" follows the order of the ingredient column, as drug registers write it. */
function ownSemicolonList(name, doses, ingredients) {
  let start = name.findIndex((token, at) => token.gap.includes(';') && at > name.indexOf(doses[0]));
  if (start < 0) return false;
  do start -= 1;
  while (start > 0 && (name[start].word || continuesStrengths(name[start])));
  const groups = splitBefore(name.slice(start), ({ gap }) => gap.includes(';'));
  if (groups.length !== ingredients.length) return false;
  groups.forEach((group, at) => {
    for (const token of group) if (doses.includes(token)) token.owner = ingredients[at][0].owner;
  });
  return true;
}

/** "5 mg/80 mg" follows the order of the drugs in the name. After a brand it follows no rule. */
function ownSlashList(name, doses) {
  const before = name.slice(0, name.indexOf(doses[0]));
  const named = [...new Set(before.map(({ owner }) => owner).filter(Boolean))];
  if (named.length !== doses.length) return;
  doses.forEach((dose, at) => (dose.owner = named[at]));
}

function markUnknown(tokens, ingredients) {
  for (const token of tokens) if (token.word) token.owner = ownerOfWord(token.word, ingredients);
  const doses = dosesIn(tokens);
  for (const dose of doses) dose.owner = UNKNOWN_OWNER;
  ownDosesAfterDrugs(tokens, doses);
  return doses;
}

/**
 * Tells whether a product combines several drugs and, if so, sets `owner` on its tokens. A dose
 * that cannot be tied to one drug for certain gets `UNKNOWN_OWNER`.
 */
export function assignOwners({ name, ingredient, description }) {
  const ingredients = listIngredients(name, ingredient).filter((part) => part.length > 0);
  if (ingredients.length < 2) return false;
  ingredients.forEach((part, at) => {
    for (const token of part) token.owner = Math.min(at + 1, UNKNOWN_OWNER);
  });
  markUnknown(description, ingredients);
  const doses = markUnknown(name, ingredients);
  if (doses.length > 1 && !ownSemicolonList(name, doses, ingredients)) ownSlashList(name, doses);
  return true;
}
