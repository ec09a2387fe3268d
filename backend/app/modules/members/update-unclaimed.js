import { deleteResetCodes, updateMember } from './repository.js';

export async function updateUnclaimedMember(tx, id, changes) {
  // A code that was sent to the old address must not claim the account.
  if (changes.email !== undefined) await deleteResetCodes(tx, id);
  await updateMember(tx, id, changes);
}
