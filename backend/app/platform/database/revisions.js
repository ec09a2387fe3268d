import { batchedLookup } from './batched-lookup.js';
import { jsonList } from './json-rows.js';
import { statement } from './statement.js';

const select = statement((db, { name }) =>
  db.selectFrom('revisions').select('value').where('name', '=', name),
);

const increment = statement((db, { name }) =>
  db
    .insertInto('revisions')
    .values({ name, value: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('revisions.value', '+', 1) })),
    )
    .returning('value'),
);

/** A counter by which any process learns that what it holds in memory is out of date. */
export const readRevision = async (connection, name) =>
  (await select.first(connection, { name }))?.value ?? 0;

/** The row stays locked until commit, so changes commit in the order of their revisions. */
export const incrementRevision = async (tx, name) => (await increment.first(tx, { name })).value;

const selectMany = statement((db, { names }) =>
  db
    .selectFrom('revisions')
    .select(['name as id', 'value'])
    .where('name', 'in', jsonList(db, names, 'text')),
);

const findBatched = batchedLookup((connection, names) =>
  selectMany.all(connection, { names: JSON.stringify(names) }),
);

/** `readRevision` for hot paths: requests that arrive together share one query. */
export const readRevisionBatched = async (db, name) => (await findBatched(db, name))?.value ?? 0;
