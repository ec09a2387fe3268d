import { fold } from '#shared/text';

const toColumns = ({ active, ...fields }) => ({
  ...fields,
  ...(fields.name !== undefined && { foldedName: fold(fields.name) }),
  ...(active !== undefined && { active: Number(active) }),
});

export const findPartner = (connection, id) =>
  connection.selectFrom('partners').selectAll().where('id', '=', id).executeTakeFirst();

export const listPartners = (connection, cursor) =>
  connection
    .selectFrom('partners')
    .selectAll()
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple('foldedName', 'id'), '>', eb.tuple(...cursor))),
    )
    .orderBy('foldedName')
    .orderBy('id')
    .execute();

export const insertPartner = (tx, partner) =>
  tx.insertInto('partners').values(toColumns(partner)).returningAll().executeTakeFirst();

/** Returns nothing when there is no such partner. */
export const updatePartner = (tx, id, changes) =>
  tx
    .updateTable('partners')
    .set({ ...toColumns(changes), id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
