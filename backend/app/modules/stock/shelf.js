import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { toInstant } from '#platform/http/responses';
import { levelIn, momentIn, pack, shownLevel, toAvailability } from './levels.js';
import { listRowsFrom } from './repository.js';

const ROWS_PER_READ = 2000;

// A unit reports many products at one moment, and writing a date costs more than finding them.
const writtenInstants = new LRUCache({ max: 10_000, memoMethod: toInstant });

/** One unit's stock in memory: twelve bytes a product, sorted by product number. Never changed. */
export class Shelf {
  constructor(products = new Int32Array(0), packed = new Float64Array(0)) {
    this.products = products;
    this.packed = packed;
  }

  get bytes() {
    return this.products.byteLength + this.packed.byteLength;
  }

  #placeOf(product) {
    const { products } = this;
    let low = 0;
    let high = products.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (products[middle] < product) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The product's packed level and moment, or undefined. */
  packedOf(product) {
    const at = this.#placeOf(product);
    return this.products[at] === product ? this.packed[at] : undefined;
  }

  /** The product's level and its date, as `availabilityResponse`. */
  availabilityOf(product, since) {
    const packed = this.packedOf(product);
    if (packed === undefined) return toAvailability(undefined);
    const updatedAt = momentIn(packed);
    const level = shownLevel({ level: levelIn(packed), updatedAt }, since);
    return { level, updatedAt: writtenInstants.get(updatedAt) ?? writtenInstants.memo(updatedAt) };
  }

  /** Whether the product is in stock or low, by a report from `since` or later. */
  holds(product, since) {
    const packed = this.packedOf(product);
    return packed !== undefined && momentIn(packed) >= since && levelIn(packed) !== 'out';
  }

  /** A copy with `records`, which are sorted by product. An older record never replaces a newer. */
  with(records) {
    const products = new Int32Array(this.products.length + records.length);
    const packed = new Float64Array(products.length);
    let taken = 0;
    let size = 0;
    const copyUpTo = (end) => {
      if (end <= taken) return;
      products.set(this.products.subarray(taken, end), size);
      packed.set(this.packed.subarray(taken, end), size);
      size += end - taken;
      taken = end;
    };
    for (const record of records) {
      if (taken < this.products.length) copyUpTo(this.#placeOf(record.product + 1));
      const replaces = products[size - 1] === record.product;
      if (replaces && momentIn(packed[size - 1]) > record.updatedAt) continue;
      if (!replaces) size += 1;
      products[size - 1] = record.product;
      packed[size - 1] = pack(record);
    }
    copyUpTo(this.products.length);
    return new Shelf(products.slice(0, size), packed.slice(0, size));
  }
}

/** Reads a whole shelf a little at a time, so that other requests are served meanwhile. */
export async function loadShelf(connection, number) {
  let shelf = new Shelf();
  for (let from = 0; ;) {
    const rows = await listRowsFrom(connection, number, from, ROWS_PER_READ);
    shelf = shelf.with(rows);
    if (rows.length < ROWS_PER_READ) return shelf;
    // The last product is read again, since it may have more rows.
    from = rows.at(-1).product;
    await yieldToEventLoop();
  }
}
