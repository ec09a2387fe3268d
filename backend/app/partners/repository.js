import { filterRecords } from '#backend/back-office/record-filter';
import { fold } from '#shared/text';

const toColumns = ({ active, ...fields }) => ({
  ...fields,
  ...(fields.name !== undefined && { foldedName: fold(fields.name) }),
  ...(active !== undefined && { active: Number(active) }),
});

export const findPartner = (session, id) =>
  session.selectFrom('partners').selectAll().where('id', '=', id).executeTakeFirst();

export const listPartners = (session, { cursor, limit, ...filter }) =>
  filterRecords(session.selectFrom('partners').selectAll(), 'foldedName', filter)
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple('foldedName', 'id'), '>', eb.tuple(...cursor))),
    )
    .orderBy('foldedName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

export const insertPartner = (tx, partner) =>
  tx.insertInto('partners').values(toColumns(partner)).returningAll().executeTakeFirst();

/** Answers nothing when there is no such partner. */
export const updatePartner = (tx, id, changes) =>
  tx
    .updateTable('partners')
    .set({ ...toColumns(changes), id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
