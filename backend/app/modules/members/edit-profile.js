import { invalidField } from '#platform/errors';
import { confirmPassword } from '#platform/passwords';
import { revokeOtherTokens } from '#platform/token-revocation';
import { compactCode } from '#shared/text';
import { claimIdentity } from './identity.js';
import { updateMember } from './repository.js';
import { endSignIns, lockSignedIn } from './sign-in.js';

export async function editProfile(club, member, edits, { address, token }) {
  const claims = club.tokens.read('member', token);
  const { password, campaignPushOptIn, ...changes } = edits;
  if (campaignPushOptIn !== undefined) changes.campaignPushOptIn = Number(campaignPushOptIn);
  if (changes.taxId !== undefined) changes.taxIdKey = compactCode(changes.taxId);

  const differs = (column) => changes[column] !== undefined && changes[column] !== member[column];
  if (differs('email') || differs('taxIdKey')) {
    if (!password) {
      throw invalidField('password', 'Enter your password to change your e-mail or tax ID.');
    }
    await confirmPassword(club, member, { password, address });
  }

  return club.db.write(async (tx) => {
    const locked = await lockSignedIn(tx, member);
    await claimIdentity(tx, member.id, changes);
    if (!differs('email')) return updateMember(tx, member.id, changes);
    // Neither another device nor a code that was sent to the old address may open the account.
    await endSignIns(tx, club, locked);
    return updateMember(tx, member.id, { ...changes, ...revokeOtherTokens(locked, claims) });
  });
}
