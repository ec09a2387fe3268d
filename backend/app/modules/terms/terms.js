import { advisoryLock } from '#platform/database/statement';
import { findLatestTerms, insertTerms } from './repository.js';

const FIRST_TERMS = `Joining is free. You earn points and cashback when you show your member card or give your tax ID at the till.

Points last 12 months from the purchase that earned them. You spend points and cashback through vouchers, and each voucher works once. When you return goods, what they earned is taken back.

The club keeps your name, e-mail address, date of birth, tax ID and purchases in order to run your membership. Your position and your medication reminders stay on your phone.

You can delete your account in Profile at any time. Your balances and vouchers are then lost, your personal data is erased, and your purchases are kept without your name.`;

/** Every version is kept, because a member's consent names the one that they accepted. */
async function publishTerms(tx, text, now) {
  await advisoryLock(tx, 'terms');
  const latest = await findLatestTerms(tx);
  if (latest?.text === text) return latest;
  const terms = { version: (latest?.version ?? 0) + 1, text };
  await insertTerms(tx, { ...terms, createdAt: now });
  return terms;
}

export async function ensureTerms(tx, now) {
  if (!(await findLatestTerms(tx))) await publishTerms(tx, FIRST_TERMS, now);
}

export const getTerms = ({ db }) => findLatestTerms(db.read);

export const replaceTerms = ({ db, clock }, text) =>
  db.write((tx) => publishTerms(tx, text, clock.now()));
