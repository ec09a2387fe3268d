import { cancelVouchersOfUnits } from '#modules/loyalty';
import { recordClosings } from '#modules/sales';
import { createUnitsImporter, updateUnit } from '#modules/units';

// A unit closes through an edit or a file. Either way, its vouchers are refunded in that transaction.
async function onClose(club, tx, unitIds) {
  await recordClosings(club, tx, unitIds);
  await cancelVouchersOfUnits(club, tx, unitIds);
}

export const editUnit = (club, id, fields) => updateUnit(club, id, fields, onClose);

export const unitsImporter = createUnitsImporter(onClose);
