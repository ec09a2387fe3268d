import { jsonList } from '#platform/database/json-rows';

export const insertChange = (tx, change) => tx.insertInto('adminChanges').values(change).execute();

export const completeChange = (tx, id, { details, before, ...outcome }) =>
  tx
    .updateTable('adminChanges')
    .set({ ...outcome, details: JSON.stringify(details), before: JSON.stringify(before) })
    .where('id', '=', id)
    .execute();

export const deleteChange = (tx, id) =>
  tx.deleteFrom('adminChanges').where('id', '=', id).execute();

export const listChanges = (connection, { resource, adminId, recordId, cursor, limit }) =>
  connection
    .selectFrom('adminChanges')
    .innerJoin('admins', 'admins.id', 'adminChanges.adminId')
    .selectAll('adminChanges')
    .select('admins.email as adminEmail')
    .where((eb) => eb.and({ resource, adminId, recordId }))
    .$if(Boolean(cursor), (query) => query.where('adminChanges.id', '<', cursor))
    .orderBy('adminChanges.id', 'desc')
    .limit(limit + 1)
    .execute();

/** `[{id, name}]` of the units, products and members among `ids`. A deleted member has no name. */
export async function findNames(connection, ids) {
  const named = (table) =>
    connection
      .selectFrom(table)
      .select(['id', 'name'])
      .where('id', 'in', jsonList(connection, JSON.stringify(ids), 'text'));
  return named('units').unionAll(named('products')).unionAll(named('members')).execute();
}
