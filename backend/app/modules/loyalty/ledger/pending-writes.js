import { inPipeline } from '#platform/database/pipeline';
import { addToLots } from './lot-repository.js';
import { insertEntries } from './repository.js';

/** Entries and additions to lots that one transaction has made, and will write together. */
export class PendingWrites {
  #tx;
  #entries = [];
  #lots = new Map();

  constructor(tx) {
    this.#tx = tx;
  }

  addEntry(entry) {
    this.#entries.push(entry);
  }

  // One statement cannot add to a lot twice, so its parts are added up here.
  addToLot(memberId, { number, purchaseId, expiresAt, points }) {
    const key = `${memberId} ${expiresAt} ${number}`;
    const total = points + (this.#lots.get(key)?.points ?? 0);
    this.#lots.set(key, { memberId, number, purchaseId, expiresAt, points: total });
  }

  flush() {
    const lots = [...this.#lots.values()];
    this.#lots.clear();
    return inPipeline(this.#tx, [
      () => insertEntries(this.#tx, this.#entries.splice(0)),
      () => addToLots(this.#tx, lots),
    ]);
  }
}
