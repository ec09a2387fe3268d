import { newId } from '#platform/database/ids';
import { newestFirst } from '#platform/database/query-helpers';

const toVersion = (row) => ({
  ...row,
  prescriptionsEarn: row.prescriptionsEarn === 1,
  cashbackPaysPrescriptions: row.cashbackPaysPrescriptions === 1,
  excludedCategories: JSON.parse(row.excludedCategories),
});

/** Oldest first. */
export const listAllVersions = async (connection) =>
  (await connection.selectFrom('programmeVersions').selectAll().orderBy('number').execute()).map(
    toVersion,
  );

export async function listVersions(connection, page) {
  const select = connection
    .selectFrom('programmeVersions')
    .leftJoin('admins', 'admins.id', 'programmeVersions.adminId')
    .selectAll('programmeVersions')
    .select('admins.email as changedBy');
  return (await newestFirst(select, ['startsAt', 'number'], page)).map(toVersion);
}

export const insertVersion = (tx, version) =>
  tx
    .insertInto('programmeVersions')
    .values({
      ...version,
      prescriptionsEarn: Number(version.prescriptionsEarn),
      cashbackPaysPrescriptions: Number(version.cashbackPaysPrescriptions),
      excludedCategories: JSON.stringify(version.excludedCategories),
    })
    .execute();

export const listBoosts = async (connection) =>
  (await connection.selectFrom('campaignBoosts').selectAll().orderBy('id').execute()).map(
    (row) => ({
      ...row,
      unitIds: new Set(JSON.parse(row.unitIds)),
      productIds: new Set(JSON.parse(row.productIds)),
    }),
  );

export const insertBoost = (tx, boost) =>
  tx
    .insertInto('campaignBoosts')
    .values({
      ...boost,
      id: newId(),
      unitIds: JSON.stringify(boost.unitIds),
      productIds: JSON.stringify(boost.productIds),
    })
    .execute();

/** Makes a campaign's boosts end before `now`, and deletes those that had not begun. */
export async function endBoosts(tx, campaignId, now) {
  await tx
    .deleteFrom('campaignBoosts')
    .where('campaignId', '=', campaignId)
    .where('startsAt', '>=', now)
    .execute();
  await tx
    .updateTable('campaignBoosts')
    .set({ endsAt: now - 1 })
    .where('campaignId', '=', campaignId)
    .where('endsAt', '>=', now)
    .execute();
}

export const listCategories = (connection) =>
  connection
    .selectFrom('products')
    .select((eb) => ['category as name', eb.fn.countAll().as('productCount')])
    .where('category', '<>', '')
    .groupBy('category')
    .orderBy('category')
    .execute();
