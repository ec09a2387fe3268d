import { ApiError } from '#platform/errors';
import { checkCredentials } from '#platform/passwords';
import { isTokenValid, revokeToken } from '#platform/token-revocation';
import {
  deleteResetCodes,
  findMemberBatched,
  findMemberBy,
  lockMember,
  updateMember,
} from './repository.js';

/** Published with `{ memberId }` when some or all of that member's tokens have stopped working. */
export const SIGN_INS_ENDED = 'sign-ins-ended';

export async function signIn(club, { email, password }, address) {
  const account = await findMemberBy(club.db.read, 'email', email);
  await checkCredentials(club, 'member', { account, email, password, address });
  return account;
}

export async function findMemberByToken(club, token, findRow = findMemberBatched) {
  const claims = club.tokens.read('member', token);
  const member = claims && (await findRow(club.db, claims.sub));
  return member && isTokenValid(member, claims) ? member : null;
}

/** Locks the caller's row, unless the sign-in ended while the request was on its way. */
export async function lockSignedIn(tx, { id, tokenVersion }) {
  const member = await lockMember(tx, id);
  if (member?.tokenVersion !== tokenVersion) {
    throw new ApiError(401, 'unauthenticated', 'Please sign in again.');
  }
  return member;
}

export function signOut(club, caller, token) {
  const claims = club.tokens.read('member', token);
  return club.db.write(async (tx) => {
    const member = await lockSignedIn(tx, caller);
    await updateMember(tx, member.id, revokeToken(member, claims, club.clock.now()));
    club.events.publish(tx, SIGN_INS_ENDED, { memberId: member.id });
  });
}

/** Returns the change to save on the member, which is what makes the old tokens stop working. */
export async function endSignIns(tx, club, member) {
  await deleteResetCodes(tx, member.id);
  club.events.publish(tx, SIGN_INS_ENDED, { memberId: member.id });
  return { tokenVersion: member.tokenVersion + 1 };
}
