import { idIn } from './index/product-index.js';
import { NO_MATCH, Scorer } from './scoring.js';
import { readTerms } from './terms.js';

const CODE_SCORE = 2000;
const MAX_ALTERNATIVES = 5;

// Reused by every search: `seenIn` holds the number of the last pass that met each slot.
let seenIn = new Float64Array(0);
let slots = new Int32Array(0);
let scores = new Int32Array(0);
let count = 0;
let pass = 0;

function startPass(index) {
  if (slots.length < index.products.length) {
    seenIn = new Float64Array(index.products.length + 1000);
    slots = new Int32Array(seenIn.length);
    scores = new Int32Array(seenIn.length);
  }
  pass += 1;
  count = 0;
}

function keep(slot, score) {
  seenIn[slot] = pass;
  slots[count] = slot;
  scores[count] = score;
  count += 1;
}

const matchesAs = (match, guesses) => ({ slots, scores, count, match, guesses });

/** Only the products of the rarest required term need scoring. */
function collect(index, scorer, required) {
  const rarest = scorer.terms
    .filter((_, at) => required & (1 << at))
    .reduce((a, b) => (b.size < a.size ? b : a));
  const { isOnSale, vocabulary } = index;
  for (const id of rarest.ids) {
    const postings = vocabulary.postings[id];
    for (let at = 0; at < postings.length; at += 1) {
      const slot = postings[at];
      if (seenIn[slot] === pass || !isOnSale[slot]) continue;
      seenIn[slot] = pass;
      const score = scorer.score(slot, required);
      if (score !== NO_MATCH) keep(slot, score);
    }
  }
}

function bestSlot({ places }) {
  let best = 0;
  for (let at = 1; at < count; at += 1) {
    const lead = scores[at] - scores[best] || places[slots[best]] - places[slots[at]];
    if (lead > 0) best = at;
  }
  return slots[best];
}

/** A term's corrections that are on sale, starting with the one that the best product holds. */
function correctionsUsed({ entries, starts, vocabulary }, term, best) {
  const holds = (id, word) => vocabulary.keys[id].startsWith(word);
  const inBest = entries.slice(starts[best], starts[best + 1]).map(idIn);
  const leading = inBest
    .map((id) => term.corrections.find((word) => holds(id, word)))
    .find(Boolean);
  const others = term.corrections.filter(
    (word) => word !== leading && term.wholeIds.includes(vocabulary.ids.get(word)),
  );
  return [leading, ...others];
}

function describeCorrections(index, terms, best) {
  const used = terms.map((term) => term.corrections && correctionsUsed(index, term, best));
  const words = terms.map(({ token }, at) => token.gap + (used[at]?.[0] ?? token.text));
  const others = used.flatMap((corrections) => corrections?.slice(1) ?? []);
  return {
    searchedFor: words.join('').trim(),
    alsoSearchedFor: others.length > 0 ? others.slice(0, MAX_ALTERNATIVES) : undefined,
  };
}

/** The amounts that even the best product lacks, as they were typed. */
function describeMissing(scorer, best) {
  scorer.score(best, scorer.words);
  const missing = scorer.terms.filter((_, at) => (scorer.matched & (1 << at)) === 0);
  const texts = missing.map(({ token }, at) => (at > 0 ? token.gap : '') + token.text);
  return texts.join('');
}

function matchTerms(index, terms) {
  const scorer = new Scorer(index, terms);
  try {
    collect(index, scorer, scorer.words | scorer.amounts);
    const lacksStrength = count === 0 && scorer.words !== 0 && scorer.amounts !== 0;
    if (lacksStrength) {
      startPass(index);
      collect(index, scorer, scorer.words);
    }
    const isCorrected = terms.some((term) => term.corrections);
    if (count === 0 || !(lacksStrength || isCorrected)) return matchesAs('exact');

    const best = bestSlot(index);
    return matchesAs(lacksStrength ? 'other_strength' : 'spelling', {
      ...(isCorrected && describeCorrections(index, terms, best)),
      missingStrength: lacksStrength ? describeMissing(scorer, best) : undefined,
    });
  } finally {
    scorer.release();
  }
}

/** An SKU or barcode may be the whole query, or stand among words that its product must match. */
function matchCodeAmongWords(index, query) {
  const parts = query.split(/\s+/);
  const at = parts.findIndex((part) => /\d{4}/.test(part) && index.withCode(part).length > 0);
  if (at < 0 || parts.length === 1) return;
  const terms = readTerms(parts.toSpliced(at, 1).join(' '), index.vocabulary);
  if (terms.length === 0 || terms.some((term) => term.corrections)) return;
  const scorer = new Scorer(index, terms);
  for (const slot of index.withCode(parts[at])) {
    if (scorer.score(slot, scorer.words | scorer.amounts) !== NO_MATCH) keep(slot, CODE_SCORE);
  }
  scorer.release();
}

/**
 * Every product on sale that matches `query`, whatever its stock or category, with its score. The
 * lists are reused, so read them before the next search.
 */
export function matchProducts(index, query) {
  startPass(index);
  if (query === '') {
    for (const slot of index.slotsByName) if (index.isOnSale[slot]) keep(slot, 1);
    return matchesAs('exact');
  }
  for (const slot of index.withCode(query)) keep(slot, CODE_SCORE);
  if (count === 0) matchCodeAmongWords(index, query);

  const terms = readTerms(query, index.vocabulary);
  const needsNoGuess = count > 0 && terms.some((term) => term.corrections);
  return terms.length === 0 || needsNoGuess ? matchesAs('exact') : matchTerms(index, terms);
}
