import { ApiError } from '#platform/errors';
import { addAttempt, findAttempts, removeAttempt } from './repository.js';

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
  return {
    /** Refuses a subject that has used up its tries, and counts nothing. */
    async check(club, subject) {
      if (!club.settings.rateLimits) return;
      const now = club.clock.now();
      const row = await findAttempts.first(club.db.read, { key: keyOf(club, subject), now });
      if (row?.count >= max) throw tooManyRequests(row.resetsAt, now);
    },
    /** Counts a try, and refuses it if it is one too many. */
    async count(club, subject) {
      if (!club.settings.rateLimits) return;
      await this.check(club, subject);
      const now = club.clock.now();
      const values = { key: keyOf(club, subject), now, resetsAt: now + minutes * 60_000 };
      const row = await club.db.write((tx) => addAttempt.first(tx, values));
      if (row.count > max) throw tooManyRequests(row.resetsAt, now);
    },
    /** Takes back a try that turned out to be right. */
    async refund(club, subject) {
      if (!club.settings.rateLimits) return;
      await club.db.write((tx) => removeAttempt.run(tx, { key: keyOf(club, subject) }));
    },
  };
}
