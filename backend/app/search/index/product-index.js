import { presentProduct } from '#backend/catalogue/present';
import { compactCode, fold } from '#shared/text';
import { describeProduct, FIELD } from '../text/describe-product.js';
import { compareText, mergeSorted } from './sorted.js';
import { Vocabulary } from './vocabulary.js';

// An entry packs a key's id, its owner (5 bits) and its field (3 bits) into one small integer.
const toEntry = (id, owner, field) => (id << 8) | (owner << 3) | field;
export const idIn = (entry) => entry >> 8;
export const ownerIn = (entry) => (entry >> 3) & 31;
export const fieldIn = (entry) => entry & 7;

const MIN_WASTED_SLOTS = 1000;

/** Names sort with their numbers by size, so that 5 mg comes before 10 mg. */
const toSortKey = (foldedName) =>
  foldedName.replace(
    /(?<![.,\d])\d+/g,
    (digits) => String.fromCharCode(47 + digits.length) + digits,
  );

/**
 * The catalogue in memory. Each version of a product takes a new slot, by which the lists here are
 * indexed. Rows are staged a few at a time between requests, and all show at once on `publish`.
 */
export class ProductIndex {
  vocabulary = new Vocabulary();
  /** The entries of slot `s` run from `starts[s]` to `starts[s + 1]`. */
  entries = [];
  starts = [0];
  products = [];
  numbers = [];
  titleLengths = [];
  isCombination = [];
  isOnSale = [];
  categoryIds = [];
  /** Each slot's place by name, and the slots in that order. */
  places = new Int32Array(0);
  slotsByName = new Int32Array(0);
  slotsByNumber = new Map();
  categories = new Map();
  #slotsByCode = new Map();
  #stagedByName = this.slotsByName;
  #publishedSlots = 0;

  /** True once replaced versions outweigh current ones, and a fresh index would be worth building. */
  get isWasteful() {
    return this.products.length > 2 * this.slotsByNumber.size + MIN_WASTED_SLOTS;
  }

  stage(rows) {
    const { products } = this;
    const slots = rows.map((row) => this.#add(row));
    this.vocabulary.sort();
    this.#stagedByName = mergeSorted(
      this.#stagedByName,
      slots,
      (a, b) =>
        compareText(products[a].sortKey, products[b].sortKey) || this.numbers[a] - this.numbers[b],
    );
  }

  publish() {
    for (let slot = this.#publishedSlots; slot < this.products.length; slot += 1) {
      const replaced = this.slotsByNumber.get(this.numbers[slot]);
      if (replaced !== undefined) {
        this.#count(replaced, -1);
        this.isOnSale[replaced] = false;
        this.products[replaced] = null;
      }
      this.slotsByNumber.set(this.numbers[slot], slot);
      this.isOnSale[slot] = this.products[slot].active;
      this.#count(slot, 1);
    }
    this.#publishedSlots = this.products.length;
    this.#stagedByName = this.slotsByName = this.#stagedByName.filter(
      (slot) => this.products[slot],
    );
    this.places = new Int32Array(this.products.length);
    this.slotsByName.forEach((slot, place) => (this.places[slot] = place));
  }

  /** The products on sale whose SKU or barcode is `code`. */
  withCode(code) {
    const slots = this.#slotsByCode.get(compactCode(code));
    return slots === undefined ? [] : [slots].flat().filter((slot) => this.isOnSale[slot]);
  }

  #add(row) {
    const slot = this.products.length;
    const { keys, isCombination, titleLength, strength } = describeProduct(row);
    for (const { key, owner, field } of keys) {
      const id = this.vocabulary.idOf(key);
      const postings = this.vocabulary.postings[id];
      this.entries.push(toEntry(id, owner, field));
      if (row.active && postings.at(-1) !== slot) postings.push(slot);
    }
    const category = this.#categoryNamed(row.category);
    this.starts.push(this.entries.length);
    this.numbers.push(row.number);
    this.titleLengths.push(titleLength);
    this.isCombination.push(isCombination);
    this.isOnSale.push(false);
    this.categoryIds.push(category.id);
    this.products.push({
      active: Boolean(row.active),
      category,
      sortKey: toSortKey(row.foldedName),
      // Left open, for an answer to add the availability and the match.
      json: row.active ? JSON.stringify(presentProduct(row, strength)).slice(0, -1) : null,
    });
    for (const code of new Set([row.sku, row.barcode].map(compactCode))) {
      const others = this.#slotsByCode.get(code);
      if (code) this.#slotsByCode.set(code, others === undefined ? slot : [others, slot].flat());
    }
    return slot;
  }

  #categoryNamed(name) {
    const key = fold(name);
    if (!this.categories.has(key)) {
      this.categories.set(key, { id: this.categories.size, name, productCount: 0 });
    }
    return Object.assign(this.categories.get(key), name && { name });
  }

  /** The words of a deactivated product stay reserved, so that they are never corrected. */
  #count(slot, change) {
    const { active, category } = this.products[slot];
    const { uses, reservations } = this.vocabulary;
    if (active) category.productCount += change;
    for (let at = this.starts[slot]; at < this.starts[slot + 1]; at += 1) {
      const entry = this.entries[at];
      if (active) uses[idIn(entry)] += change;
      else if (fieldIn(entry) <= FIELD.ingredient) reservations[idIn(entry)] += change;
    }
  }
}
