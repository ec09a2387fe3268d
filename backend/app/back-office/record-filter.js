import { sql } from 'kysely';
import { z } from 'zod';
import { optionalText } from '#shared/schemas/fields';
import { fold } from '#shared/text';

/** What the back-office's search box and status filter add to the query of a list. */
export const recordFilter = {
  q: optionalText(200).default(''),
  active: z.stringbool('Give true or false.').optional(),
};

/** For tables that stay small enough to read through. `foldedColumn` holds `fold`ed text. */
export function filterRecords(select, foldedColumn, { q = '', active }) {
  const containing = (word) =>
    sql`${sql.ref(foldedColumn)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return select
    .where((eb) => eb.and(fold(q).split(/\s+/).map(containing)))
    .$if(active !== undefined, (query) => query.where('active', '=', Number(active)));
}
