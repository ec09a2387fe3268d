import { sql } from 'kysely';

/**
 * Thousands of rows in one parameter of one prepared statement: `rows` is JSON text, an array of
 * arrays. Use this as a table, and `cell` for its columns.
 */
export const jsonRows = (connection, rows) =>
  (connection.engine === 'postgres'
    ? sql`jsonb_array_elements(cast(${rows} as jsonb))`
    : sql`json_each(${rows})`
  ).as('item');

/** `type` is `text` or `bigint`. */
export const cell = (position, type) => sql.raw(`cast(item.value ->> ${position} as ${type})`);

/** For `where(column, 'in', ...)`. `values` is JSON text, a flat array. */
export const jsonList = (connection, values, type) =>
  connection.engine === 'postgres'
    ? sql`(select cast(value as ${sql.raw(type)}) from jsonb_array_elements_text(cast(${values} as jsonb)))`
    : sql`(select value from json_each(${values}))`;
