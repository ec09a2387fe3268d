import {
  concentrationKey,
  MAX_CODE_LETTERS,
  numberKey,
  strengthKey,
  strengthLabel,
  tokenize,
} from '#modules/catalogue';
import { assignOwners, WHOLE_PRODUCT } from './owners.js';

/** Where a key stands in a product. The title is the part of the name before its first number. */
export const FIELD = {
  firstWord: 0,
  title: 1,
  name: 2,
  ingredient: 3,
  category: 4,
  description: 5,
};

function keysOfAmount(amount) {
  const { value, scale, spelling, per } = amount;
  const keys = [numberKey(value)];
  if (scale) keys.push(strengthKey(amount));
  // The measure is a word as well, so that "500 m" already finds 500 mg.
  if (spelling) keys.push(spelling);
  if (per) keys.push(concentrationKey(amount), per.spelling);
  if (per?.value) keys.push(numberKey(per.value), `#${per.key}`);
  return keys;
}

/** Other ways to type a word: "b 12" for B12, and "b12", "cocodamol" or "childrens" for two parts. */
function otherSpellings({ word, digits }, next) {
  if (digits) return [word.slice(0, -digits.length), numberKey(Number(digits))];
  if (next?.word) return next.gap === '-' || next.word === 's' ? [word + next.word] : [];
  const isCode = next && !next.scale && word.length <= MAX_CODE_LETTERS;
  return isCode ? [word + next.value] : [];
}

function addKeys(keys, tokens, fieldAt) {
  tokens.forEach((token, at) => {
    const field = fieldAt(at);
    const owner = token.owner ?? WHOLE_PRODUCT;
    if (token.word) keys.push({ key: token.word, field, owner });
    for (const key of token.word ? otherSpellings(token, tokens[at + 1]) : keysOfAmount(token)) {
      keys.push({ key, field: Math.max(field, FIELD.name), owner });
    }
  });
}

/** Everything by which a product can be found, in the order in which it is written. */
export function describeProduct(product) {
  const name = tokenize(product.name);
  const ingredient = tokenize(product.activeIngredient);
  const description = tokenize(product.description);
  const drugCount = assignOwners({ name, ingredient, description });

  const firstWord = name.findIndex(({ word }) => word);
  const firstAmount = name.findIndex(({ word }, at) => !word && at > firstWord);
  const titleEnd = firstAmount < 0 ? name.length : firstAmount;
  const fieldInName = (at) => {
    if (at === firstWord) return FIELD.firstWord;
    return at < titleEnd ? FIELD.title : FIELD.name;
  };

  // "At most 4000 mg a day" in a description is not the strength of a 500 mg tablet.
  const stated = new Set([...name, ...ingredient].map(({ scale }) => scale?.measure));
  const details = description.filter(({ scale }) => !scale || !stated.has(scale.measure));

  const keys = [];
  addKeys(keys, name, fieldInName);
  addKeys(keys, ingredient, () => FIELD.ingredient);
  addKeys(keys, tokenize(product.category), () => FIELD.category);
  addKeys(keys, details, () => FIELD.description);
  return {
    keys,
    drugCount,
    titleLength: titleEnd - firstWord,
    strength: strengthLabel(name),
  };
}
