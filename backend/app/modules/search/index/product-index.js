import { presentIdentity, presentOffer } from '#modules/catalogue';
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
  foldedName.replace(/(?<![.,\d])\d+/g, (digits) => `${Math.min(digits.length, 9)}${digits}`);

/** Without its braces, for a response to join with others. */
const toJsonFields = (fields) => JSON.stringify(fields).slice(1, -1);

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
  drugCounts = [];
  isOnSale = [];
  categoryIds = [];
  /** Each slot's place by name, and the slots in that order. */
  places = new Int32Array(0);
  slotsByName = new Int32Array(0);
  slotsByNumber = new Map();
  /** By folded name. */
  categories = new Map();
  #sortKeys = [];
  #slotsByCode = new Map();
  #stagedByName = this.slotsByName;
  #stagedOffers = new Map();
  #publishedSlots = 0;

  /** True once replaced versions outweigh current ones, and a fresh index would be worth building. */
  get isWasteful() {
    return this.products.length > 2 * this.slotsByNumber.size + MIN_WASTED_SLOTS;
  }

  stage(rows) {
    const slots = rows.filter((row) => !this.#stageOffer(row)).map((row) => this.#add(row));
    if (slots.length === 0) return;
    const { numbers } = this;
    const keys = this.#sortKeys;
    const byName = (a, b) => compareText(keys[a], keys[b]) || numbers[a] - numbers[b];
    this.#stagedByName = mergeSorted(this.#stagedByName, slots, byName);
    this.vocabulary.sort();
  }

  publish() {
    for (const [product, offerJson] of this.#stagedOffers) product.offerJson = offerJson;
    this.#stagedOffers.clear();
    if (this.#publishedSlots === this.products.length) return;

    for (let slot = this.#publishedSlots; slot < this.products.length; slot += 1) {
      const replaced = this.slotsByNumber.get(this.numbers[slot]);
      if (replaced !== undefined) {
        this.#count(replaced, -1);
        this.isOnSale[replaced] = false;
        this.products[replaced] = this.#sortKeys[replaced] = null;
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

  /** A new price needs no new slot, which makes a whole price list quick to take in. */
  #stageOffer(row) {
    const product = this.products[this.slotsByNumber.get(row.number)];
    if (!product || product.isOutdated) return false;
    product.isOutdated =
      product.active !== Boolean(row.active) ||
      product.identityJson !== toJsonFields(presentIdentity(row, product.strength));
    if (!product.isOutdated) this.#stagedOffers.set(product, toJsonFields(presentOffer(row)));
    return !product.isOutdated;
  }

  #add(row) {
    const slot = this.products.length;
    const { keys, drugCount, titleLength, strength } = describeProduct(row);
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
    this.drugCounts.push(drugCount);
    this.isOnSale.push(false);
    this.categoryIds.push(category.id);
    this.#sortKeys.push(toSortKey(row.foldedName));
    this.products.push({
      active: Boolean(row.active),
      isOutdated: false,
      category,
      strength,
      identityJson: toJsonFields(presentIdentity(row, strength)),
      offerJson: toJsonFields(presentOffer(row)),
    });
    this.#addCode(row.sku, slot);
    if (row.barcode) this.#addCode(row.barcode, slot);
    return slot;
  }

  /** Most codes name one product, and a list for each would weigh more than the code. */
  #addCode(code, slot) {
    const key = compactCode(code);
    const others = this.#slotsByCode.get(key);
    if (key === '' || others === slot) return;
    this.#slotsByCode.set(key, others === undefined ? slot : [...new Set([others, slot].flat())]);
  }

  /** Spellings that differ only in case or accents are one category, named by the latest. */
  #categoryNamed(name) {
    const key = fold(name);
    const category = this.categories.get(key) ?? { id: this.categories.size, productCount: 0 };
    category.name = name;
    this.categories.set(key, category);
    return category;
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
