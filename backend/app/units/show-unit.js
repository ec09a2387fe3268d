import { keptUntilRaised } from '#backend/db/kept-rows';
import { presentUnit } from './present.js';
import { findUnit } from './repository.js';
import { UNITS_REVISION } from './save-units.js';

/** `showUnit(club, id)`: a unit as the API shows it, open or closed, or null. */
export const showUnit = keptUntilRaised(UNITS_REVISION, async (club, id) => {
  const unit = await findUnit(club.db.read, id);
  return unit ? presentUnit(unit, club.settings) : null;
});
