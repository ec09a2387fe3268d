import { notFound } from '#backend/http/refusal';
import { findUnit } from './repository.js';
import { changeUnits, saveUnit } from './save-units.js';

export async function requireUnit(session, id) {
  const unit = await findUnit(session, id);
  if (!unit) throw notFound('There is no such unit.', 'unit_not_found');
  return unit;
}

export const updateUnit = (club, id, fields) =>
  changeUnits(club, async (tx) => {
    const before = await requireUnit(tx, id);
    return saveUnit(club, tx, { before, after: { ...before, ...fields } });
  });
