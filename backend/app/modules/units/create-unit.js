import { changeUnits, saveUnit } from './save-units.js';
import { blankUnit } from './unit-rules.js';

const MADE_UP_CODE_LENGTH = 8;

export function createUnit(club, fields) {
  const unit = { ...blankUnit(), ...fields };
  // The end of an id is random.
  unit.code ??= unit.id.slice(-MADE_UP_CODE_LENGTH).toUpperCase();
  return changeUnits(club, (tx) => saveUnit(club, tx, { after: unit }));
}
