import { statement } from './statement.js';

const select = statement((db, { name }) =>
  db.selectFrom('revisions').select('value').where('name', '=', name),
);

const raise = statement((db, { name }) =>
  db
    .insertInto('revisions')
    .values({ name, value: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('revisions.value', '+', 1) })),
    )
    .returning('value'),
);

/** A counter by which any process learns that what it holds in memory is out of date. */
export const readRevision = async (session, name) =>
  (await select.first(session, { name }))?.value ?? 0;

/** The row stays locked until commit, so changes commit in the order of their revisions. */
export const raiseRevision = async (tx, name) => (await raise.first(tx, { name })).value;
