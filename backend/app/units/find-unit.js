import { presentUnit } from './present.js';
import { findUnit as findStoredUnit } from './repository.js';

/** A unit as the API shows it, open or closed, or null. One read by key: no dearer than asking whether a copy is stale. */
export async function findUnit(club, id) {
  const unit = await findStoredUnit(club.db.read, id);
  return unit ? presentUnit(unit, club.settings) : null;
}
