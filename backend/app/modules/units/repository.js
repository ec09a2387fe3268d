import { updateRows } from '#platform/database/many-rows';
import { statement } from '#platform/database/statement';

const ROWS_PER_INSERT = 500;

const fromRow = (row) =>
  row && {
    ...row,
    hours: JSON.parse(row.hours),
    specialHours: JSON.parse(row.specialHours),
    services: JSON.parse(row.services),
    active: Boolean(row.active),
  };

const toRow = (unit) => ({
  ...unit,
  hours: unit.hours && JSON.stringify(unit.hours),
  specialHours: JSON.stringify(unit.specialHours),
  services: JSON.stringify(unit.services),
  active: Number(unit.active),
});

const selectBy = (column) =>
  statement((db, { value }) => db.selectFrom('units').selectAll().where(column, '=', value));
const byId = selectBy('id');
const byCode = selectBy('code');

export const findUnit = async (connection, id) =>
  fromRow(await byId.first(connection, { value: id }));

export const findUnitByCode = async (connection, code) =>
  fromRow(await byCode.first(connection, { value: code }));

/** Every unit, closed ones too. */
export const listUnits = async (connection) =>
  (await connection.selectFrom('units').selectAll().execute()).map(fromRow);

export const listNamesAndAddresses = (connection) =>
  connection.selectFrom('units').select(['id', 'name', 'displayName', 'address', 'city']).execute();

export const updateDisplayNames = updateRows('units', ['displayName']);

/** The open unit with most of a member's purchases. Of equals, the one with the latest. */
export const findMostVisitedUnit = (connection, memberId) =>
  connection
    .selectFrom('purchases')
    .innerJoin('units', 'units.id', 'purchases.unitId')
    .select('units.id')
    .where('purchases.memberId', '=', memberId)
    .where('purchases.voidedAt', 'is', null)
    .where('units.active', '=', 1)
    .groupBy('units.id')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy((eb) => eb.fn.max('purchases.soldAt'), 'desc')
    .limit(1)
    .executeTakeFirst();

/** Inserts whole units, or replaces those whose id is known. */
export async function upsertUnits(tx, units) {
  for (let start = 0; start < units.length; start += ROWS_PER_INSERT) {
    const rows = units.slice(start, start + ROWS_PER_INSERT).map(toRow);
    const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
    const newValues = (eb) =>
      Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));
    await tx
      .insertInto('units')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(newValues))
      .execute();
  }
}
