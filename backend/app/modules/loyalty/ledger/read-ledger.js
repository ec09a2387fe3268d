import { monthPeriod } from '#platform/calendar';
import { toPage } from '#platform/http/paging';
import { readAfterExpiry } from './expiry.js';
import { presentEntry } from './present.js';
import { listEntries } from './repository.js';

export async function readLedger(club, member, { month, ...query }) {
  const period = monthPeriod(month, club.settings.timeZone);
  const entries = await readAfterExpiry(club, member, (connection) =>
    listEntries(connection, member.id, { ...query, period }),
  );
  return toPage(entries, query.limit, ({ createdAt, number }) => [createdAt, number], presentEntry);
}
