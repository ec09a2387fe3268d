const ONLY_ROW = 1;

export const findNotice = (connection) =>
  connection.selectFrom('privacyNotice').select(['text', 'updatedAt']).executeTakeFirst();

export function upsertNotice(tx, notice) {
  return tx
    .insertInto('privacyNotice')
    .values({ id: ONLY_ROW, ...notice })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(notice))
    .execute();
}
