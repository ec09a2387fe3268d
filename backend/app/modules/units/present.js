import timeZoneAt from '@photostructure/tz-lookup';
import { doubtfulHours } from '#shared/hours/span-checks';
import { positionProblem } from './unit-rules.js';

/** A stored unit as the API shows it. Its zone is the stated one, else its place's, else the club's. */
export const presentUnit = (unit, settings) => ({
  ...unit,
  timeZone:
    unit.timeZone ?? (unit.lat === null ? settings.timeZone : timeZoneAt(unit.lat, unit.lng)),
});

/** What looks wrong in a stored unit, which may predate the checks on saving. */
export function warningsAbout(unit) {
  const position = positionProblem(unit);
  return [...doubtfulHours(unit), ...(position ? [position.message] : [])];
}

export const presentUnitToAdmin = (unit, settings) => ({
  ...presentUnit(unit, settings),
  statedTimeZone: unit.timeZone,
  warnings: warningsAbout(unit),
});
