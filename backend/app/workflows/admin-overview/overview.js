import { countOptedIn } from '#modules/campaigns';
import { readClubSettings } from '#modules/club-settings';
import { countMembers } from '#modules/members';
import { toInstant } from '#platform/http/responses';
import { hasRows } from './repository.js';

async function readSetUp(connection) {
  const { contactPhone, contactEmail, contactWebsite } = await readClubSettings(connection);
  const setUp = { contact: Boolean(contactPhone || contactEmail || contactWebsite) };
  for (const table of ['units', 'products', 'voucherTypes', 'tillKeys', 'members']) {
    setUp[table] = await hasRows(connection, table);
  }
  return setUp;
}

export const getAdminOverview = ({ db, clock }) =>
  db.longRead(async (connection) => ({
    asOf: toInstant(clock.now()),
    members: await countMembers(connection),
    optedIn: await countOptedIn(connection),
    setUp: await readSetUp(connection),
  }));
