import { deleteInboxOf } from '#modules/campaigns';
import { deleteFavouritesOf } from '#modules/favourites';
import { closeWallet } from '#modules/loyalty';
import { eraseMember, lockExistingMember, lockSignedIn } from '#modules/members';
import { eraseBuyerDigests } from '#modules/sales';
import { deleteWatchesOf } from '#modules/stock-watches';
import { confirmPassword } from '#platform/passwords';

async function erase(tx, club, member) {
  await closeWallet(tx, club, member);
  await eraseBuyerDigests(tx, member.id);
  await deleteFavouritesOf(tx, member.id);
  await deleteWatchesOf(tx, member.id);
  await deleteInboxOf(tx, member.id);
  await eraseMember(tx, club, member);
}

export async function deleteAccount(club, caller, password, address) {
  await confirmPassword(club, caller, { password, address });
  await club.db.write(async (tx) => erase(tx, club, await lockSignedIn(tx, caller)));
}

export const deleteAccountFor = (club, id) =>
  club.db.write(async (tx) => erase(tx, club, await lockExistingMember(tx, id)));
