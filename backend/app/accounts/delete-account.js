import { forgetInbox } from '#backend/campaigns/inbox';
import { forgetFavourites } from '#backend/favourites/repository';
import { closeWallet } from '#backend/ledger/close-wallet';
import { confirmPassword } from './passwords.js';
import { updateMember } from './repository.js';
import { endSignIns, lockSignedIn } from './sign-in.js';

const ERASED = {
  memberNumber: null,
  name: null,
  email: null,
  passwordHash: null,
  birthDate: null,
  taxId: null,
  taxIdKey: null,
  homeUnitId: null,
  campaignPushOptIn: 0,
};

export async function deleteAccount(club, caller, password, address) {
  await confirmPassword(club, caller, { password, address });
  await club.db.write(async (tx) => {
    const member = await lockSignedIn(tx, caller);
    await closeWallet(tx, club, member);
    await forgetFavourites(tx, member.id);
    await forgetInbox(tx, member.id);
    await updateMember(tx, member.id, {
      ...ERASED,
      ...(await endSignIns(tx, club, member)),
      deletedAt: club.clock.now(),
    });
  });
}
