import { toPage } from '#platform/http/paging';
import { earningsOn, rulesAt, termsOf } from './earning.js';
import { readProgramme, readProgrammeHistory } from './history.js';
import { presentEarning, presentProgramme, presentVersion } from './present.js';
import { listCategories, listVersions } from './repository.js';

export const getProgramme = async (club) =>
  presentProgramme(await readProgramme(club.db.read, club));

export async function getVersions({ db }, page) {
  const versions = await listVersions(db.read, page);
  return toPage(versions, page.limit, ({ startsAt, number }) => [startsAt, number], presentVersion);
}

export const getCategories = async ({ db }) => ({
  items: await db.longRead(listCategories),
  nextCursor: null,
});

export async function getProductEarning(club, product, unitId) {
  const rules = rulesAt(await readProgrammeHistory(club.db.read, club), unitId, club.clock.now());
  const terms = termsOf(rules, product);
  const earned = earningsOn([terms], [product.price], rules.programme);
  return presentEarning({ ...terms, ...earned, paid: product.price }, rules.programme);
}
