import { rarestKeySet } from '../query/readings.js';

// Matching one product costs about as much as reading this many places in a word's list.
const PLACES_PER_MATCH = 40;

const sizeOf = (readings) => readings.reduce((sum, one) => sum + rarestKeySet(one).size, 0);

/** Lists of slots, among which is every product that matches one of a term's `readings`. */
function listsOf(readings, { postings }) {
  const lists = [];
  for (const reading of readings) {
    const { whole, stems, prefixes } = rarestKeySet(reading);
    for (const id of whole.concat(stems, prefixes)) lists.push(postings[id]);
  }
  return lists;
}

/** The shown products that could match a term and are 0 in `marks`, where they become 1. */
export function newCandidates({ index, isShown }, readings, marks) {
  const candidates = [];
  for (const slots of listsOf(readings, index.vocabulary)) {
    for (let at = 0; at < slots.length; at += 1) {
      const slot = slots[at];
      if (marks[slot] === 0 && isShown[slot]) candidates.push(slot);
      marks[slot] = 1;
    }
  }
  return candidates;
}

/** The shown products that could match every term, each given as its readings. */
export function commonCandidates(scope, terms) {
  const [rarest, ...others] = terms.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  const counts = new Uint8Array(scope.isShown.length);
  let candidates = newCandidates(scope, rarest, counts);
  let count = 1;
  for (const readings of others) {
    if (sizeOf(readings) > PLACES_PER_MATCH * candidates.length) break;
    for (const slots of listsOf(readings, scope.index.vocabulary)) {
      for (let at = 0; at < slots.length; at += 1) {
        if (counts[slots[at]] === count) counts[slots[at]] += 1;
      }
    }
    count += 1;
    candidates = candidates.filter((slot) => counts[slot] === count);
  }
  return candidates;
}
