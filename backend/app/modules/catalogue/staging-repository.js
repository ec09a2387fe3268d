import { sql } from 'kysely';
import { cell, jsonRows } from '#platform/database/json-rows';
import { statement } from '#platform/database/statement';

const ROWS_PER_DELETE = 10_000;

/** The columns that a file can set, each with what a new product gets when it does not. */
const DEFAULTS = {
  name: '',
  foldedName: '',
  category: '',
  description: '',
  barcode: '',
  activeIngredient: '',
  foldedIngredient: '',
  imageUrls: '[]',
  price: 0,
  requiresPrescription: 0,
  rewards: 1,
  active: 1,
};
const COLUMNS = Object.keys(DEFAULTS);
const STAGED = Object.entries({ importId: '', line: 0, stagedAt: 0, id: '', sku: '', ...DEFAULTS });

const insertStaged = statement((db, { rows }) =>
  db
    .insertInto('stagedProducts')
    .columns(STAGED.map(([column]) => column))
    .expression(
      db
        .selectFrom(jsonRows(db, rows))
        .select(
          STAGED.map(([column, sample], at) =>
            cell(at, typeof sample === 'number' ? 'bigint' : 'text').as(column),
          ),
        ),
    ),
);

export const stageProducts = (tx, rows) =>
  insertStaged.run(tx, {
    rows: JSON.stringify(rows.map((row) => STAGED.map(([column]) => row[column]))),
  });

const stagedOr = (column, otherwise) => sql`coalesce(${sql.ref(`staged.${column}`)}, ${otherwise})`;

/** Two statements inside the database, so that the write lock is held only briefly. */
export async function swapInProducts(tx, importId, revision) {
  const changes = COLUMNS.map((column) => [
    column,
    stagedOr(column, sql.ref(`products.${column}`)),
  ]);
  await tx
    .updateTable('products')
    .from('stagedProducts as staged')
    .set({ ...Object.fromEntries(changes), revision })
    .where('staged.importId', '=', importId)
    .whereRef('staged.sku', '=', 'products.sku')
    .execute();
  await tx
    .insertInto('products')
    .columns(['id', 'sku', 'revision', ...COLUMNS])
    .expression(
      tx
        .selectFrom('stagedProducts as staged')
        .select(['staged.id', 'staged.sku', sql.lit(revision).as('revision')])
        .select(COLUMNS.map((column) => stagedOr(column, sql.lit(DEFAULTS[column])).as(column)))
        .where('staged.importId', '=', importId)
        .where(sql`not exists (select 1 from products where products.sku = staged.sku)`)
        .orderBy('staged.line'),
    )
    .execute();
}

/** Deletes some of one import's rows, or of any that were staged before `staleBefore`. */
export async function dropSomeStaged(tx, importId, staleBefore) {
  const some = tx
    .selectFrom('stagedProducts')
    .select(['importId', 'line'])
    .where((eb) => eb.or([eb('importId', '=', importId), eb('stagedAt', '<', staleBefore)]))
    .limit(ROWS_PER_DELETE);
  const { numDeletedRows } = await tx
    .deleteFrom('stagedProducts')
    .where(sql`("importId", line)`, 'in', some)
    .executeTakeFirst();
  return { hasMore: Number(numDeletedRows) === ROWS_PER_DELETE };
}
