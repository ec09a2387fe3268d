export const hasRows = async (connection, table) =>
  Boolean(await connection.selectFrom(table).selectAll().limit(1).executeTakeFirst());
