import { KNOWN_DRUG_NAMES } from '../known-drugs.js';
import { compareText, lowerBound, mergeSorted } from './sorted.js';

/** One bit for each letter that a word holds: words that differ in many cannot be near. */
export function lettersOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at += 1) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

/** Every word and amount of the catalogue, each under a small id. The lists are indexed by it. */
export class Vocabulary {
  ids = new Map();
  keys = [];
  letters = [];
  /** The slots of the products that hold the key, replaced ones included. */
  postings = [];
  /** How often the key stands in an active product. */
  uses = [];
  /** Above zero for the name of a drug, whether or not it is on sale. */
  reservations = [];
  /** Ids of the words without digits, by their length. Only these take part in correction. */
  byLength = [];
  sorted = new Int32Array(0);
  #unsorted = [];

  constructor() {
    for (const name of KNOWN_DRUG_NAMES) this.reservations[this.idOf(name)] += 1;
    this.sort();
  }

  idOf(key) {
    let id = this.ids.get(key);
    if (id !== undefined) return id;
    id = this.keys.push(key) - 1;
    this.ids.set(key, id);
    this.letters.push(lettersOf(key));
    this.postings.push([]);
    this.uses.push(0);
    this.reservations.push(0);
    if (!/\d/.test(key)) (this.byLength[key.length] ??= []).push(id);
    this.#unsorted.push(id);
    return id;
  }

  sort() {
    const { keys } = this;
    const additions = this.#unsorted.splice(0);
    this.sorted = mergeSorted(this.sorted, additions, (a, b) => compareText(keys[a], keys[b]));
  }

  isKnown(id) {
    return this.uses[id] > 0 || this.reservations[id] > 0;
  }

  startingWith(prefix) {
    const { keys, sorted } = this;
    const start = lowerBound(sorted, (id) => keys[id] < prefix);
    const end = lowerBound(sorted, (id) => keys[id].startsWith(prefix), start);
    return sorted.subarray(start, end);
  }
}
