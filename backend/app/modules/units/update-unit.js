import { requireUnit } from './get-unit.js';
import { changeUnits, saveUnit } from './save-units.js';

export const updateUnit = (club, id, fields, onClose) =>
  changeUnits(club, async (tx) => {
    const before = await requireUnit(tx, id);
    return saveUnit(club, tx, { before, after: { ...before, ...fields } }, onClose);
  });
