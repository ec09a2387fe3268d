import { sql } from 'kysely';
import { jsonList } from './json-rows.js';
import { statement } from './statement.js';

// Prepared statements over any number of rows. PostgreSQL gets them all in one round trip. SQLite
// has no round trips, and is quickest with one row at a time.

/** `values` is JSON text, a flat array. PostgreSQL plans for few, so it keeps to the column's index. */
export const isOneOf = (db, column, values) =>
  db.engine === 'postgres'
    ? sql`${sql.ref(column)} = any(array${jsonList(db, values, 'text')})`
    : sql`${sql.ref(column)} in ${jsonList(db, values, 'text')}`;

const recordsOf = (table, rows) =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${rows})`.as('item');

const byColumn = (columns, valueOf) =>
  Object.fromEntries(columns.map((name) => [name, valueOf(name)]));

function forRows(columns, { one, all }) {
  const forOne = statement(one);
  const forAll = statement(all);
  return async (tx, rows) => {
    if (tx.engine === 'postgres' && rows.length > 1) {
      const ids = JSON.stringify(rows.map(({ id }) => id));
      await forAll.run(tx, { rows: JSON.stringify(rows, columns), ids });
    } else {
      for (const row of rows) await forOne.run(tx, row);
    }
  };
}

/** Returns `insert(tx, rows)`. `finish` may add a clause for conflicts. */
export const insertRows = (table, columns, finish = (insert) => insert) =>
  forRows(columns, {
    one: (db, row) => finish(db.insertInto(table).values(byColumn(columns, (name) => row[name]))),
    all: (db, { rows }) =>
      finish(
        db
          .insertInto(table)
          .columns(columns)
          .expression(db.selectFrom(recordsOf(table, rows)).select(columns)),
      ),
  });

/** Returns `update(tx, rows)`, which sets `columns` of the stored rows that have those ids. */
export const updateRows = (table, columns) =>
  forRows(['id', ...columns], {
    one: (db, row) =>
      db
        .updateTable(table)
        .set(byColumn(columns, (name) => row[name]))
        .where('id', '=', row.id),
    all: (db, { rows, ids }) =>
      db
        .updateTable(table)
        .from(recordsOf(table, rows))
        .set(byColumn(columns, (name) => sql.ref(`item.${name}`)))
        .where(isOneOf(db, `${table}.id`, ids))
        .whereRef(`${table}.id`, '=', 'item.id'),
  });
