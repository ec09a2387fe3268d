import { LRUCache } from 'lru-cache';
import { isDiskFull } from '#platform/database/database';
import { ApiError } from '#platform/errors';
import { perClub } from '#platform/per-club';
import { addAttempt, findAttempts } from './repository.js';

// Sign-in goes on while the disk is full, so wrong tries must go on being counted.
const unsavedOf = perClub(() => new LRUCache({ max: 100_000 }));

function tooManyRequests(resetsAt, now) {
  const seconds = Math.ceil((resetsAt - now) / 1000);
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  const apiError = new ApiError(
    429,
    'too_many_tries',
    `Too many tries. Wait ${wait} and try again.`,
  );
  return Object.assign(apiError, { retryAfterSeconds: seconds });
}

/**
 * Allows `max` tries in `minutes` for each subject (an address, an e-mail, a till). Counts live in
 * the database, so that all servers share them, under a keyed hash, so that they name nobody.
 */
export function rateLimit(name, { max, minutes }) {
  const keyOf = (club, subject) => club.tokens.fingerprint(`${name}\n${subject}`);

  async function findTries(club, key, now) {
    const unsaved = unsavedOf(club).get(key);
    return unsaved?.resetsAt > now ? unsaved : findAttempts.first(club.db.read, { key, now });
  }

  async function addTry(club, key, now) {
    const resetsAt = now + minutes * 60_000;
    try {
      const tries = await club.db.write((tx) => addAttempt.first(tx, { key, now, resetsAt }));
      unsavedOf(club).delete(key);
      return tries;
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      const stored = await findAttempts.first(club.db.read, { key, now });
      const unsaved = unsavedOf(club).get(key);
      const earlier = unsaved?.resetsAt > now ? unsaved : (stored ?? { count: 0, resetsAt });
      const tries = { ...earlier, count: earlier.count + 1 };
      unsavedOf(club).set(key, tries);
      return tries;
    }
  }

  return {
    /** Refuses a subject that has used up its tries, and counts nothing. */
    async check(club, subject) {
      if (!club.settings.rateLimits) return;
      const now = club.clock.now();
      const tries = await findTries(club, keyOf(club, subject), now);
      if (tries?.count >= max) throw tooManyRequests(tries.resetsAt, now);
    },
    /** Counts a try, and refuses it if it is one too many. */
    async count(club, subject) {
      if (!club.settings.rateLimits) return;
      await this.check(club, subject);
      const now = club.clock.now();
      const tries = await addTry(club, keyOf(club, subject), now);
      if (tries.count > max) throw tooManyRequests(tries.resetsAt, now);
    },
  };
}
