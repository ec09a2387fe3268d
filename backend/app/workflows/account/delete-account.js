import { deleteInboxOf } from '#modules/campaigns';
import { deleteFavouritesOf } from '#modules/favourites';
import { closeWallet } from '#modules/loyalty';
import { eraseMember, lockSignedIn } from '#modules/members';
import { eraseBuyerDigests } from '#modules/sales';
import { deleteWatchesOf } from '#modules/stock-watches';
import { confirmPassword } from '#platform/passwords';

export async function deleteAccount(club, caller, password, address) {
  await confirmPassword(club, caller, { password, address });
  await club.db.write(async (tx) => {
    const member = await lockSignedIn(tx, caller);
    await closeWallet(tx, club, member);
    await eraseBuyerDigests(tx, member.id);
    await deleteFavouritesOf(tx, member.id);
    await deleteWatchesOf(tx, member.id);
    await deleteInboxOf(tx, member.id);
    await eraseMember(tx, club, member);
  });
}
