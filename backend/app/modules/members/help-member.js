import { conflict, notFound } from '#platform/errors';
import { toInstant } from '#platform/http/responses';
import { compactCode } from '#shared/text';
import { replaceMemberNumber, retiredDigestOf } from './card-numbers.js';
import { claimIdentity } from './identity.js';
import { findMember, isNumberRetired, lockMember, updateMember } from './repository.js';
import { issueResetCode } from './reset-password.js';
import { endSignIns } from './sign-in.js';

// Keeps a later members file from undoing what staff have put right.
const CORRECTED = { correctedByStaff: 1 };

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

export const lockExistingMember = async (tx, id) => requireMember(await lockMember(tx, id));

const changeMember = (club, id, change) =>
  club.db.write(async (tx) => change(tx, await lockExistingMember(tx, id)));

/** Frees a tax ID for its real owner. The member keeps their account, card and balances. */
export const releaseTaxId = (club, id) =>
  changeMember(club, id, (tx) =>
    updateMember(tx, id, { taxId: null, taxIdKey: null, ...CORRECTED }),
  );

export const signOutEverywhere = (club, id) =>
  changeMember(club, id, async (tx, member) =>
    updateMember(tx, id, await endSignIns(tx, club, member)),
  );

/** `current` is the number that the caller saw, so that a retry does not replace the new one too. */
export const replaceCard = (club, id, current) =>
  changeMember(club, id, async (tx, member) => {
    const number = compactCode(current);
    if (member.memberNumber === number) return replaceMemberNumber(tx, member);
    if (await isNumberRetired(tx, retiredDigestOf(number))) return member;
    throw conflict('wrong_card_number', "That is not this member's card, so nothing was replaced.");
  });

/** Neither a device nor a code that went to the old address may open the account afterwards. */
export const setMemberEmail = (club, id, email) =>
  changeMember(club, id, async (tx, member) => {
    if (member.email === email) return member;
    await claimIdentity(tx, id, { email });
    return updateMember(tx, id, { email, ...CORRECTED, ...(await endSignIns(tx, club, member)) });
  });
