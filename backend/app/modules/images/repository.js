export const findImage = (connection, id) =>
  connection.selectFrom('images').select('bytes').where('id', '=', id).executeTakeFirst();

export const insertImage = (tx, image) =>
  tx
    .insertInto('images')
    .values(image)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
