import { raiseRevision } from '#backend/db/revisions';
import { conflict, invalidField } from '#backend/http/refusal';
import { cancelVouchersOfUnits } from '#backend/vouchers/cancel-unit-vouchers';
import { findUnitByCode, upsertUnits } from './repository.js';
import { HALF_A_POSITION, isClosing, missingCoordinate } from './unit-rules.js';

export const UNITS_REVISION = 'units';

/** A transaction that changes units. Raising the revision first makes such changes take turns. */
export const changeUnits = (club, work) =>
  club.db.write(async (tx) => {
    await raiseRevision(tx, UNITS_REVISION);
    return work(tx);
  });

/** Stores changes, each `{before, after}`. A unit that closes has its vouchers refunded with it. */
export async function saveUnits(club, tx, changes) {
  await upsertUnits(
    tx,
    changes.map(({ after }) => after),
  );
  const closingIds = changes.filter(isClosing).map(({ after }) => after.id);
  if (closingIds.length > 0) await cancelVouchersOfUnits(club, tx, closingIds);
}

/** Checks and stores one unit from the back-office. */
export async function saveUnit(club, tx, { before, after }) {
  const missing = missingCoordinate(after);
  if (missing) throw invalidField(missing, HALF_A_POSITION);
  if (after.code !== before?.code && (await findUnitByCode(tx, after.code))) {
    const message = 'Another unit has that code.';
    throw conflict('unit_code_taken', message, { code: message });
  }
  await saveUnits(club, tx, [{ before, after }]);
  return after;
}
