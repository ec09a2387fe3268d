import { keptUntilRaised } from '#backend/db/kept-rows';
import { presentUnit } from './present.js';
import { findUnit as findStoredUnit } from './repository.js';
import { UNITS_REVISION } from './save-units.js';

/** `findUnit(club, id)`: a unit as the API shows it, open or closed, or null. */
export const findUnit = keptUntilRaised(UNITS_REVISION, async (club, id) => {
  const unit = await findStoredUnit(club.db.read, id);
  return unit ? presentUnit(unit, club.settings) : null;
});
