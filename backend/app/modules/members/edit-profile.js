import { invalidField } from '#platform/errors';
import { confirmPassword } from '#platform/passwords';
import { compactCode } from '#shared/text';
import { claimIdentity } from './identity.js';
import { deleteResetCodes, updateMember } from './repository.js';
import { lockSignedIn } from './sign-in.js';

export async function editProfile(club, member, edits, address) {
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
    await lockSignedIn(tx, member);
    await claimIdentity(tx, member.id, changes);
    // A code that was sent to the old address must not open the account.
    if (differs('email')) await deleteResetCodes(tx, member.id);
    return updateMember(tx, member.id, changes);
  });
}
