import { cachedByRevision } from '#platform/database/revision-cache';
import { notFound } from '#platform/errors';
import { presentUnit, presentUnitToAdmin } from './present.js';
import { findMostVisitedUnit, findUnit } from './repository.js';
import { UNITS_REVISION } from './save-units.js';

export const NO_SUCH_UNIT = 'There is no such unit.';

export const unitNotFound = () => notFound(NO_SUCH_UNIT, 'unit_not_found');

export async function requireUnit(connection, id) {
  const unit = await findUnit(connection, id);
  if (!unit) throw unitNotFound();
  return unit;
}

export const getUnitForAdmin = async ({ db, settings }, id) =>
  presentUnitToAdmin(await requireUnit(db.read, id), settings);

export const getMostVisitedUnit = async ({ db }, memberId) => ({
  unitId: (await findMostVisitedUnit(db.read, memberId))?.id ?? null,
});

export const getUnit = cachedByRevision(UNITS_REVISION, async (club, id) => {
  const unit = await findUnit(club.db.read, id);
  return unit ? presentUnit(unit, club.settings) : null;
});
