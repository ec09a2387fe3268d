import { cancelVouchersOfUnits } from '#modules/loyalty';
import { createUnitsImporter, updateUnit } from '#modules/units';

// A unit closes through an edit or a file. Either way, its vouchers are refunded in that transaction.

export const editUnit = (club, id, fields) => updateUnit(club, id, fields, cancelVouchersOfUnits);

export const unitsImporter = createUnitsImporter(cancelVouchersOfUnits);
