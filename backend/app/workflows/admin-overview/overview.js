import { countOptedIn } from '#modules/campaigns';
import { countMembers } from '#modules/members';

export const getAdminOverview = ({ db }) =>
  db.snapshot(async (connection) => ({
    members: await countMembers(connection),
    optedIn: await countOptedIn(connection),
  }));
