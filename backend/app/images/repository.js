export const findImage = (session, id) =>
  session.selectFrom('images').select('bytes').where('id', '=', id).executeTakeFirst();

export const insertImage = (tx, image) =>
  tx
    .insertInto('images')
    .values(image)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
