import { concentrationKey, isDose, strengthKey } from '#modules/catalogue';
import { isPackWeight } from './amount-keys.js';
import { namesOfSubstance } from './known-drugs.js';
import { assignOwners, UNKNOWN_OWNER } from './owners.js';
import { readText } from './read-text.js';
import { FORM_VARIANTS, FORMS } from './word-classes.js';
import { singularOf } from './word-forms.js';

const SAME_FORM = { caplet: 'tablet', tab: 'tablet', cap: 'capsule' };

const wordsIn = (tokens) =>
  tokens.flatMap(({ word, isFiller }) => (word && !isFiller ? namesOfSubstance(word)[0] : []));

const toSet = (words) => [...new Set(words)].sort().join(' ');

function dosesIn(tokens) {
  const doses = tokens.filter(isDose);
  return doses.filter((dose, at) => !(isPackWeight(dose) && (at > 0 || dose.gap === ', ')));
}

function formsIn(tokens, known) {
  const words = tokens.flatMap(({ word }) =>
    word ? (SAME_FORM[singularOf(word)] ?? singularOf(word)) : [],
  );
  return words.filter((word) => known.has(word));
}

/**
 * Gives `{key, ingredientWords}`, where two products with one key have the same ingredients,
 * strengths and form. Null where the catalogue does not state all three.
 */
export function describeMedicine(product) {
  const [name, ingredient, description] = [
    product.name,
    product.activeIngredient,
    product.description,
  ].map(readText);
  const drugCount = assignOwners({ name, ingredient, description });
  const doses = [ingredient, name].map(dosesIn).find(({ length }) => length >= drugCount);
  const forms = [name, description]
    .map((tokens) => formsIn(tokens, FORMS))
    .find(({ length }) => length > 0);
  const ingredientWords = wordsIn(ingredient);
  if (!doses || !forms || ingredientWords.length === 0) return null;
  if (doses.some(({ owner }) => owner === UNKNOWN_OWNER)) return null;

  const strengths = doses.map((dose) => {
    const drug = wordsIn(ingredient.filter(({ owner }) => owner === dose.owner));
    return `${toSet(drug)}=${dose.per ? concentrationKey(dose) : strengthKey(dose)}`;
  });
  // The description counts too, since a register gives the release and the route there.
  const variants = formsIn([...name, ...description], FORM_VARIANTS);
  return {
    key: [ingredientWords, strengths, forms, variants].map(toSet).join('|'),
    ingredientWords,
  };
}
