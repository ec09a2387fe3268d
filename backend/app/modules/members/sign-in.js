import { ApiError } from '#platform/errors';
import { checkCredentials } from '#platform/passwords';
import { deleteResetCodes, findMemberBatched, findMemberBy, lockMember } from './repository.js';

/** Published with `{ memberId }` when every token of that member has stopped working. */
export const SIGN_INS_ENDED = 'sign-ins-ended';

export async function signIn(club, { email, password }, address) {
  const account = await findMemberBy(club.db.read, 'email', email);
  await checkCredentials(club, 'member', { account, email, password, address });
  return account;
}

export async function findMemberByToken(club, token) {
  const claims = club.tokens.read('member', token);
  const member = claims && (await findMemberBatched(club.db, claims.sub));
  return member && member.tokenVersion === claims.version ? member : null;
}

/** Locks the caller's row, unless the sign-in ended while the request was on its way. */
export async function lockSignedIn(tx, { id, tokenVersion }) {
  const member = await lockMember(tx, id);
  if (member?.tokenVersion !== tokenVersion) {
    throw new ApiError(401, 'unauthenticated', 'Please sign in again.');
  }
  return member;
}

/** Returns the change to save on the member, which is what makes the old tokens stop working. */
export async function endSignIns(tx, club, member) {
  await deleteResetCodes(tx, member.id);
  club.events.publish(tx, SIGN_INS_ENDED, { memberId: member.id });
  return { tokenVersion: member.tokenVersion + 1 };
}
