import { perClub } from '#platform/per-club';
import { fold } from '#shared/text';
import { compareText } from '../index/sorted.js';
import { countEmptySearch, deleteSearchesBefore, storeQuery } from './repository.js';

// A query that stood this long was meant, and was not a step on the way to another.
const SETTLE_MS = 10_000;
const MIN_SEARCHERS = 3;
const SEARCHER_GROUPS = 31;
const MAX_WAITING = 2000;
const KEPT_MS = 90 * 86_400_000;

const countBits = (bits) => bits.toString(2).replaceAll('0', '').length;
const tidy = (text) => text.toLowerCase().replace(/\s+/g, ' ');

/**
 * Counts the searches that found nothing. Nothing stored names a member, and a query's text is
 * stored only once several have typed it, so that one person's own words never are.
 */
function createRecorder({ db, clock, tokens }) {
  /** Each member's latest query, if it found nothing. */
  const latest = new Map();
  let settled = [];

  function settle(memberId) {
    if (settled.length < MAX_WAITING) settled.push({ memberId, ...latest.get(memberId) });
    latest.delete(memberId);
  }

  async function store(tx, { memberId, query, digest, at }) {
    const group = parseInt(tokens.fingerprint(`${digest} ${memberId}`).slice(0, 8), 16);
    const searcherBits = 1 << (group % SEARCHER_GROUPS);
    const all = await countEmptySearch(tx, { digest, searcherBits, lastSearchedAt: at });
    if (countBits(all) >= MIN_SEARCHERS) await storeQuery(tx, digest, query);
  }

  return {
    /** Takes every search, since one that follows quickly shows that the last was unfinished. */
    note(memberId, text, foundNothing) {
      const before = latest.get(memberId);
      if (!before && !foundNothing) return;
      const query = tidy(text);
      const at = clock.now();
      // Deleting back to the start is no new search.
      const isShortened = before?.query.startsWith(query);
      if (isShortened && (foundNothing || at - before.at >= SETTLE_MS)) return;
      const isTypedOn = before && at - before.at < SETTLE_MS && query[0] === before.query[0];
      if (before && !isTypedOn) settle(memberId);
      if (foundNothing) latest.set(memberId, { query, at });
      else latest.delete(memberId);
    },

    async flush() {
      const settledBy = clock.now() - SETTLE_MS;
      for (const [memberId, { at }] of latest) if (at <= settledBy) settle(memberId);
      if (settled.length === 0) return;
      // In one order on every server, so that two of them never wait for each other's rows.
      const searches = settled
        .map((search) => ({ ...search, digest: tokens.fingerprint(fold(search.query)) }))
        .sort((a, b) => compareText(a.digest, b.digest));
      settled = [];
      await db.write(async (tx) => {
        for (const search of searches) await store(tx, search);
      });
    },
  };
}

export const emptySearchesOf = perClub(createRecorder);

export const deleteOldEmptySearches = ({ db, clock }) =>
  db.write((tx) => deleteSearchesBefore(tx, clock.now() - KEPT_MS));
