import { incrementRevision } from '#platform/database/revisions';
import { conflict, invalidField } from '#platform/errors';
import { findUnitByCode, upsertUnits } from './repository.js';
import { HALF_A_POSITION, isClosing, missingCoordinate } from './unit-rules.js';

export const UNITS_REVISION = 'units';

/** A transaction that changes units. Incrementing the revision first runs such changes one at a time. */
export const changeUnits = (club, work) =>
  club.db.write(async (tx) => {
    await incrementRevision(tx, UNITS_REVISION);
    return work(tx);
  });

/** Stores changes, each `{before, after}`. `onClose(club, tx, unitIds)` runs for those that close. */
export async function saveUnits(club, tx, changes, onClose) {
  await upsertUnits(
    tx,
    changes.map(({ after }) => after),
  );
  const closingIds = changes.filter(isClosing).map(({ after }) => after.id);
  if (closingIds.length > 0) await onClose(club, tx, closingIds);
}

/** Checks and stores one unit from the back-office. */
export async function saveUnit(club, tx, { before, after }, onClose) {
  const missing = missingCoordinate(after);
  if (missing) throw invalidField(missing, HALF_A_POSITION);
  if (after.code !== before?.code && (await findUnitByCode(tx, after.code))) {
    const message = 'Another unit has that code.';
    throw conflict('unit_code_taken', message, { code: message });
  }
  await saveUnits(club, tx, [{ before, after }], onClose);
  return after;
}
