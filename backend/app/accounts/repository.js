import { indexMemberName } from '#backend/back-office/member-names';
import { jsonList } from '#backend/db/json-rows';
import { readByTurn } from '#backend/db/read-by-turn';
import { locked, statement } from '#backend/db/statement';

const living = (db) => db.selectFrom('members').selectAll().where('deletedAt', 'is', null);

const byId = statement((db, { id }) => living(db).where('id', '=', id));
const lockedById = statement((db, { id }) => locked(db, living(db).where('id', '=', id)));

export const findMember = (session, id) => byId.first(session, { id });

const byIds = statement((db, { ids }) => living(db).where('id', 'in', jsonList(db, ids, 'text')));

/** `findCaller(db, id)`. Every call by a member starts with this, so a busy server shares the query. */
export const findCaller = readByTurn((session, ids) =>
  byIds.all(session, { ids: JSON.stringify(ids) }),
);

export const lockMember = (tx, id) => lockedById.first(tx, { id });

export const findMemberBy = (session, column, value) =>
  living(session).where(column, '=', value).executeTakeFirst();

/** Answers nothing when the e-mail, tax ID or member number is taken. */
export async function insertMember(tx, member) {
  const row = await tx
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) await indexMemberName(tx, row.id, row.name);
  return row;
}

export async function updateMember(tx, id, changes) {
  if (changes.name !== undefined) await indexMemberName(tx, id, changes.name);
  return tx
    .updateTable('members')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const insertResetCode = (tx, code) => tx.insertInto('resetCodes').values(code).execute();

export const findResetCode = (session, codeHash, now) =>
  session
    .selectFrom('resetCodes')
    .select('memberId')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const deleteResetCodes = (tx, memberId) =>
  tx.deleteFrom('resetCodes').where('memberId', '=', memberId).execute();

export const deleteLapsedResetCodes = (tx, now) =>
  tx.deleteFrom('resetCodes').where('expiresAt', '<=', now).execute();
