import { incrementRevision } from '#platform/database/revisions';
import { conflict, invalidField } from '#platform/errors';
import { fold } from '#shared/text';
import { displayNames } from '#shared/units/display-names';
import {
  findUnit,
  findUnitByCode,
  listNamesAndAddresses,
  updateDisplayNames,
  upsertUnits,
} from './repository.js';
import { isClosing, positionProblem } from './unit-rules.js';

export const UNITS_REVISION = 'units';
export const UNITS_CHANGED = 'units-changed';

/** A transaction that changes units. Incrementing the revision first runs such changes one at a time. */
export const changeUnits = (club, work) =>
  club.db.write(async (tx) => {
    await incrementRevision(tx, UNITS_REVISION);
    return work(tx);
  });

/** A unit's display name depends on its namesakes, so a change to one can rename the others. */
async function renameNamesakes(tx, changes) {
  const names = new Set(
    changes.flatMap(({ before, after }) => [fold(after.name), fold(before?.name ?? after.name)]),
  );
  const units = (await listNamesAndAddresses(tx)).filter(({ name }) => names.has(fold(name)));
  const wanted = displayNames(units);
  const renamed = units
    .filter(({ id, displayName }) => displayName !== wanted.get(id))
    .map(({ id }) => ({ id, displayName: wanted.get(id) }));
  await updateDisplayNames(tx, renamed);
}

/** Stores changes, each `{before, after}`. `onClose(club, tx, unitIds)` runs for those that close. */
export async function saveUnits(club, tx, changes, onClose) {
  if (changes.length === 0) return;
  await upsertUnits(
    tx,
    changes.map(({ after }) => ({ ...after, displayName: after.name })),
  );
  await renameNamesakes(tx, changes);
  club.events.publish(tx, UNITS_CHANGED, {});
  const closingIds = changes.filter(isClosing).map(({ after }) => after.id);
  if (closingIds.length > 0) await onClose(club, tx, closingIds);
}

/** Checks and stores one unit from the back-office. */
export async function saveUnit(club, tx, { before, after }, onClose) {
  // A bad position that is already stored must not stop a unit from being closed.
  const moved = after.lat !== before?.lat || after.lng !== before?.lng;
  const problem = moved && positionProblem(after);
  if (problem) throw invalidField(problem.field, problem.message);
  if (after.code !== before?.code && (await findUnitByCode(tx, after.code))) {
    const message = 'Another unit has that code.';
    throw conflict('unit_code_taken', message, { code: message });
  }
  await saveUnits(club, tx, [{ before, after }], onClose);
  return findUnit(tx, after.id);
}
