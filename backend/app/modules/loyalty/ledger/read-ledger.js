import { findLoyaltyAccount } from '#modules/members';
import { monthPeriod } from '#platform/calendar';
import { toPage } from '#platform/http/paging';
import { requireOpenAccount } from './adjust-balance.js';
import { applyDueExpiry } from './expiry.js';
import { presentEntry } from './present.js';
import { listEntries } from './repository.js';

export async function readLedger(club, member, { month, ...query }) {
  await applyDueExpiry(club, member);
  const period = monthPeriod(month, club.settings.timeZone);
  const entries = await listEntries(club.db.read, member.id, { ...query, period });
  return toPage(entries, query.limit, ({ createdAt, number }) => [createdAt, number], presentEntry);
}

export const readLedgerOf = async (club, memberId, query) =>
  readLedger(club, requireOpenAccount(await findLoyaltyAccount(club.db.read, memberId)), query);
