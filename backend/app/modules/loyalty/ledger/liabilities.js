import { toPage } from '#platform/http/paging';
import { expireAllDue } from './expiry.js';
import { listWriteOffs, totalLiabilities } from './liabilities-repository.js';
import { presentLiabilities, presentWriteOff } from './present.js';

export async function getLiabilities(club) {
  await expireAllDue(club);
  return presentLiabilities(await club.db.longRead(totalLiabilities));
}

export async function getWriteOffs({ db }, page) {
  const writeOffs = await listWriteOffs(db.read, page);
  return toPage(writeOffs, page.limit, ({ createdAt, id }) => [createdAt, id], presentWriteOff);
}
