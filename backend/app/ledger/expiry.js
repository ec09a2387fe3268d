import { findHolder, listDueHolders } from './repository.js';
import { isExpiryDue, withWalletsOfEach } from './with-wallets.js';

// Few enough that a till never waits long behind the nightly job.
const MEMBERS_PER_TRANSACTION = 50;

/** Every read of a member's figures starts here. Answers the member as they then stand. */
export async function settleDueExpiry(club, member) {
  if (!isExpiryDue(member, club.clock.now())) return member;
  return club.db.write(async (tx) => {
    await withWalletsOfEach(tx, club, [member]);
    return { ...member, ...(await findHolder(tx, member.id)) };
  });
}

/** The nightly job's part: the same checks, for members who have not looked. */
export async function expireAllDue(club) {
  const batch = { now: club.clock.now(), limit: MEMBERS_PER_TRANSACTION };
  for (;;) {
    const members = await listDueHolders(club.db.read, batch);
    if (members.length === 0) return;
    await club.db.write((tx) => withWalletsOfEach(tx, club, members));
  }
}
