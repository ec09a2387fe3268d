import { newestFirst } from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';

export const findLiveKey = statement((db, { keyHash }) =>
  db
    .selectFrom('tillKeys')
    .select(['id', 'unitId'])
    .where('keyHash', '=', keyHash)
    .where('revokedAt', 'is', null),
).first;

const keys = (connection) =>
  connection
    .selectFrom('tillKeys')
    .innerJoin('units', 'units.id', 'tillKeys.unitId')
    .selectAll('tillKeys')
    .select(['units.code as unitCode', 'units.name as unitName']);

export const findKey = (connection, value, column = 'id') =>
  keys(connection).where(`tillKeys.${column}`, '=', value).executeTakeFirst();

export const listKeys = (connection, { unitId, ...page }) =>
  newestFirst(
    keys(connection).$if(Boolean(unitId), (query) => query.where('unitId', '=', unitId)),
    ['tillKeys.createdAt', 'tillKeys.id'],
    page,
  );

export const insertKey = (tx, key) => tx.insertInto('tillKeys').values(key).execute();

export const saveRevocation = (tx, id, revokedAt) =>
  tx
    .updateTable('tillKeys')
    .set({ revokedAt })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .execute();
