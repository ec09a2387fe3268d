export const findRequest = (connection, { adminId, key }) =>
  connection
    .selectFrom('idempotentRequests')
    .selectAll()
    .where('adminId', '=', adminId)
    .where('key', '=', key)
    .executeTakeFirst();

export const insertRequest = (tx, request) =>
  tx.insertInto('idempotentRequests').values(request).execute();
