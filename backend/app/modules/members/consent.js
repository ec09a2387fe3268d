import { findLatestTerms } from '#modules/terms';
import { invalidField } from '#platform/errors';

/** An imported member has no password, and has accepted no terms, until they claim the account. */
export const isClaimed = (member) => member.passwordHash !== null;

/** The columns that record consent to the version that the member saw, or else to the latest. */
export async function consentTo(tx, termsVersion, now) {
  const latest = await findLatestTerms(tx);
  if (termsVersion > latest.version) {
    throw invalidField('termsVersion', 'There are no terms of that version.');
  }
  return { termsVersion: termsVersion ?? latest.version, termsAcceptedAt: now };
}
