import { notFound } from '#platform/errors';
import { toInstant } from '#platform/http/responses';
import { findMember, lockMember, updateMember } from './repository.js';
import { issueResetCode } from './reset-password.js';

function requireMember(member) {
  if (!member) throw notFound('There is no such member, or the account was deleted.');
  return member;
}

export const getMember = async (club, id) => requireMember(await findMember(club.db.read, id));

export async function issueCodeToMember(club, id) {
  requireMember(await findMember(club.db.read, id));
  const { code, expiresAt } = await issueResetCode(club, id);
  return { code, expiresAt: toInstant(expiresAt) };
}

/** Frees a tax ID for its real owner. The member keeps their account, card and balances. */
export const releaseTaxId = (club, id) =>
  club.db.write(async (tx) => {
    requireMember(await lockMember(tx, id));
    return updateMember(tx, id, { taxId: null, taxIdKey: null });
  });
