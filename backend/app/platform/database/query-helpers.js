import { sql } from 'kysely';
import { statement } from './statement.js';

/** A prepared insert of `columns`. `finish` may add a clause for conflicts. */
export const insertInto = (table, columns, finish = (insert) => insert) =>
  statement((db, values) =>
    finish(
      db.insertInto(table).values(Object.fromEntries(columns.map((name) => [name, values[name]]))),
    ),
  );

/** With this, an insert changes no row where a unique value is taken. */
export const ignoreConflicts = (insert) => insert.onConflict((conflict) => conflict.doNothing());

export const totalOf = (expression) => sql`coalesce(sum(${expression}), 0)`;

export const totalOfColumn = (column) => totalOf(sql.ref(column));

/** One page, newest first, of rows whose `[instant, tieBreak]` columns are their position. */
export function newestFirst(select, [instant, tieBreak], { period, cursor, limit }) {
  return select
    .$if(Boolean(period), (query) =>
      query.where(instant, '>=', period.start).where(instant, '<', period.end),
    )
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple(instant, tieBreak), '<', eb.tuple(...cursor))),
    )
    .orderBy(instant, 'desc')
    .orderBy(tieBreak, 'desc')
    .limit(limit + 1)
    .execute();
}
