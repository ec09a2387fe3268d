import { statement } from '#backend/db/statement';
import { Refusal } from './refusal.js';

const find = statement((db, { key, now }) =>
  db.selectFrom('attempts').selectAll().where('key', '=', key).where('resetsAt', '>', now),
);

const add = statement((db, { key, now, resetsAt }) => {
  const unlessOver = (eb, fresh, running) =>
    eb.case().when('attempts.resetsAt', '<=', now).then(eb.ref(fresh)).else(running).end();
  return db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({
        count: unlessOver(eb, 'excluded.count', eb('attempts.count', '+', 1)),
        resetsAt: unlessOver(eb, 'excluded.resetsAt', eb.ref('attempts.resetsAt')),
      })),
    )
    .returningAll();
});

const takeBack = statement((db, { key }) =>
  db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', key)
    .where('count', '>', 0),
);

function tooFast(resetsAt, now) {
  const seconds = Math.ceil((resetsAt - now) / 1000);
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  const refusal = new Refusal(429, 'too_many_tries', `Too many tries. Wait ${wait} and try again.`);
  return Object.assign(refusal, { retryAfterSeconds: seconds });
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
      const row = await find.first(club.db.read, { key: keyOf(club, subject), now });
      if (row?.count >= max) throw tooFast(row.resetsAt, now);
    },
    /** Counts a try, and refuses it if it is one too many. */
    async count(club, subject) {
      if (!club.settings.rateLimits) return;
      await this.check(club, subject);
      const now = club.clock.now();
      const values = { key: keyOf(club, subject), now, resetsAt: now + minutes * 60_000 };
      const row = await club.db.write((tx) => add.first(tx, values));
      if (row.count > max) throw tooFast(row.resetsAt, now);
    },
    /** Takes back a try that turned out to be right. */
    async forgive(club, subject) {
      if (!club.settings.rateLimits) return;
      await club.db.write((tx) => takeBack.run(tx, { key: keyOf(club, subject) }));
    },
  };
}

export const forgetOldAttempts = (tx, now) =>
  tx.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
