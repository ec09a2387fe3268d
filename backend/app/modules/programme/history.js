import { readRevision } from '#platform/database/revisions';
import { perClub } from '#platform/per-club';
import { fold } from '#shared/text';
import { listAllVersions, listBoosts } from './repository.js';

/** Incremented by every change to the programme or to a campaign. */
export const PROGRAMME_REVISION = 'programme';

export const DEFAULT_PROGRAMME = {
  number: 0,
  startsAt: 0,
  pointsPerHundredUnits: 100,
  cashbackBasisPoints: 300,
  prescriptionsEarn: true,
  cashbackPaysPrescriptions: true,
  excludedCategories: [],
};

const cacheOf = perClub(() => ({}));

async function load(connection) {
  const stored = await listAllVersions(connection);
  return {
    versions: (stored.length > 0 ? stored : [DEFAULT_PROGRAMME]).map((version) => ({
      ...version,
      excludedKeys: new Set(version.excludedCategories.map(fold)),
    })),
    boosts: await listBoosts(connection),
  };
}

/**
 * Every version of the programme and every boost, cached until the next change. It takes a
 * connection, which `cachedByRevision` does not, because sales read it inside their transaction.
 */
export async function readProgrammeHistory(connection, club) {
  const revision = await readRevision(connection, PROGRAMME_REVISION);
  const cache = cacheOf(club);
  if (cache.revision === revision) return cache.history;
  const history = await load(connection);
  Object.assign(cache, { revision, history });
  return history;
}

export const readProgramme = async (connection, club) =>
  (await readProgrammeHistory(connection, club)).versions.at(-1);
