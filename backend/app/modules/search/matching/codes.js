import { fold } from '#shared/text';
import { Search } from './search.js';

// Above any score of words.
const CODE_SCORE = 10_000;

/**
 * An SKU or barcode may be the whole query, or stand among words that its product must match.
 * Gives null where the query holds none.
 */
export function matchCode(scope, text) {
  const withCode = (code) => scope.index.withCode(code).filter((slot) => scope.isShown[slot]);
  const coded = withCode(text);
  if (coded.length > 0) {
    // An SKU such as "500" or "SOAP" is a word as well.
    const { slots = [], scores = [] } =
      new Search(scope, text).exact((slot) => !coded.includes(slot)) ?? {};
    return {
      slots: [...coded, ...slots],
      scores: [...coded.map(() => CODE_SCORE), ...scores],
      match: 'exact',
      notes: {},
    };
  }
  const parts = /\d{4}/.test(text) ? text.split(/\s+/) : [];
  const at = parts.findIndex((part) => /\d{4}/.test(part) && withCode(part).length > 0);
  if (at < 0) return null;
  const slots = withCode(parts[at]);
  return new Search(scope, parts.toSpliced(at, 1).join(' ')).exact((slot) => slots.includes(slot));
}

/** A vaccine's list of ingredients is longer than a query may be, and is matched only whole. */
export function matchLongIngredient({ index, isShown }, text, tokens) {
  const { ids, postings } = index.vocabulary;
  const squeeze = (written) => fold(written).replace(/[^\p{L}\p{N}]/gu, '');
  const wanted = squeeze(text);
  const lists = tokens.flatMap(({ word, isFiller }) =>
    word && !isFiller ? [postings[ids.get(word)] ?? []] : [],
  );
  const [rarest = []] = lists.sort((a, b) => a.length - b.length);
  return rarest.filter((slot) => {
    const ingredient = isShown[slot] ? index.products[slot].response.activeIngredient : '';
    return ingredient.length >= wanted.length && squeeze(ingredient) === wanted;
  });
}
