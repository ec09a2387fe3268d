import { findLoyaltyAccount, listMembersWithExpiryDue } from '#modules/members';
import { endOfDay } from '#platform/calendar';
import { findOldestLot, totalExpiringBy } from './lot-repository.js';
import { isExpiryDue, withWalletsOfEach } from './with-wallets.js';

// Few enough that a till never waits long behind the nightly job.
const MEMBERS_PER_TRANSACTION = 50;

/** Every read of a member's figures starts here. Returns the member as they then stand. */
export async function applyDueExpiry(club, member) {
  if (!isExpiryDue(member, club.clock.now())) return member;
  return club.db.write(async (tx) => {
    await withWalletsOfEach(tx, club, [member]);
    return { ...member, ...(await findLoyaltyAccount(tx, member.id)) };
  });
}

/** The nightly job's part: the same checks, for members who have not looked. */
export async function expireAllDue(club) {
  const batch = { now: club.clock.now(), limit: MEMBERS_PER_TRANSACTION };
  for (;;) {
    const members = await listMembersWithExpiryDue(club.db.read, batch);
    if (members.length === 0) return;
    await club.db.write((tx) => withWalletsOfEach(tx, club, members));
  }
}

/** The oldest lot, together with any others that run out on the same day. */
export async function findNextExpiry(connection, memberId, zone) {
  const lot = await findOldestLot(connection, { memberId });
  if (!lot) return null;
  const instant = endOfDay(lot.expiresAt, zone);
  return {
    ...(await totalExpiringBy(connection, { memberId, instant })),
    expiresAt: lot.expiresAt,
  };
}
