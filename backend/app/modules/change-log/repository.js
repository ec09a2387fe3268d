export const insertChange = (tx, change) => tx.insertInto('adminChanges').values(change).execute();

export const completeChange = (tx, id, { details, ...outcome }) =>
  tx
    .updateTable('adminChanges')
    .set({ ...outcome, details: JSON.stringify(details) })
    .where('id', '=', id)
    .execute();

export const deleteChange = (tx, id) =>
  tx.deleteFrom('adminChanges').where('id', '=', id).execute();

export const listChanges = (connection, { cursor, limit }) =>
  connection
    .selectFrom('adminChanges')
    .innerJoin('admins', 'admins.id', 'adminChanges.adminId')
    .selectAll('adminChanges')
    .select('admins.email as adminEmail')
    .$if(Boolean(cursor), (query) => query.where('adminChanges.id', '<', cursor))
    .orderBy('adminChanges.id', 'desc')
    .limit(limit + 1)
    .execute();
