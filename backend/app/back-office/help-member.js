import { presentMember } from '#backend/accounts/present';
import { findMember, lockMember, updateMember } from '#backend/accounts/repository';
import { issueResetCode } from '#backend/accounts/reset-password';
import { toInstant } from '#backend/http/answers';
import { notFound } from '#backend/http/refusal';

function requireMember(member) {
  if (!member) throw notFound('There is no such member, or the account was deleted.');
  return member;
}

export const showMember = async (club, id) =>
  presentMember(club, requireMember(await findMember(club.db.read, id)));

export async function issueCodeToMember(club, id) {
  requireMember(await findMember(club.db.read, id));
  const { code, expiresAt } = await issueResetCode(club, id);
  return { code, expiresAt: toInstant(expiresAt) };
}

/** Frees a tax ID for its real owner. The member keeps their account, card and balances. */
export async function releaseTaxId(club, id) {
  const member = await club.db.write(async (tx) => {
    requireMember(await lockMember(tx, id));
    return updateMember(tx, id, { taxId: null, taxIdKey: null });
  });
  return presentMember(club, member);
}
