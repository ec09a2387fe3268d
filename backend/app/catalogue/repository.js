import { sql } from 'kysely';
import { cell, jsonRows } from '#backend/db/json-rows';
import { raiseRevision } from '#backend/db/revisions';
import { statement } from '#backend/db/statement';
import { fold } from '#shared/text';

export const CATALOGUE_REVISION = 'products';

/** Turns a product's fields, as far as they are given, into columns. */
export function toColumns({ imageUrls, requiresPrescription, active, ...fields }) {
  return {
    ...fields,
    ...(fields.name != null && { foldedName: fold(fields.name) }),
    ...(fields.activeIngredient != null && { foldedIngredient: fold(fields.activeIngredient) }),
    ...(imageUrls != null && { imageUrls: JSON.stringify(imageUrls) }),
    ...(requiresPrescription != null && { requiresPrescription: Number(requiresPrescription) }),
    ...(active != null && { active: Number(active) }),
  };
}

// A join, because for `in` SQLite builds a table first, which costs a sale more than its look-ups.
function selectWhereIn(column, columns) {
  const query = statement((db, { values }) =>
    db
      .selectFrom(jsonRows(db, values))
      .crossJoin('products')
      .where(`products.${column}`, '=', cell(0, 'text'))
      .$call((from) =>
        columns
          ? from.select(columns.map((name) => `products.${name}`))
          : from.selectAll('products'),
      ),
  );
  return async (session, values) => {
    const rows = await query.all(session, {
      values: JSON.stringify(values.map((value) => [value])),
    });
    return new Map(rows.map((row) => [row[column], row]));
  };
}

// Each gives a map by what was asked for. Deactivated products are included.
export const findProductsByIds = selectWhereIn('id');
export const findProductsBySkus = selectWhereIn('sku');
export const findSaleFactsBySkus = selectWhereIn('sku', [
  'id',
  'sku',
  'name',
  'requiresPrescription',
]);
export const findNumbersBySkus = selectWhereIn('sku', ['sku', 'number']);

export const findProduct = async (session, id) => (await findProductsByIds(session, [id])).get(id);

const inOrderOfChange = (db, limit) =>
  db.selectFrom('products').selectAll().orderBy('revision').orderBy('number').limit(limit);

// Two queries, because SQLite answers `(revision, number) > (...)` by scanning the whole revision.
const restOfRevision = statement((db, { revision, number, limit }) =>
  inOrderOfChange(db, limit).where('revision', '=', revision).where('number', '>', number),
);
const laterRevisions = statement((db, { revision, limit }) =>
  inOrderOfChange(db, limit).where('revision', '>', revision),
);

/** Products in the order in which they last changed, from just after `position`. */
export async function listChangedProducts(session, position, limit) {
  const rest = await restOfRevision.all(session, { ...position, limit });
  const later = await laterRevisions.all(session, { ...position, limit: limit - rest.length });
  return [...rest, ...later];
}

/** Every write starts here: writers then take turns, and every server learns of the change. */
export const startCatalogueChange = (tx) => raiseRevision(tx, CATALOGUE_REVISION);

export const insertProduct = (tx, columns) =>
  tx.insertInto('products').values(columns).returningAll().executeTakeFirst();

export const updateProductRow = (tx, id, columns) =>
  tx.updateTable('products').set(columns).where('id', '=', id).returningAll().executeTakeFirst();

const holdsWord = (word) =>
  sql`("foldedName" || ' ' || "foldedIngredient" || ' ' || lower(sku) || ' ' || lower(barcode))
    like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;

/** The back-office's plain search: each word is part of the name, ingredient, SKU or barcode. */
export function listProducts(session, { q, category, active, cursor, limit }) {
  let query = session.selectFrom('products').selectAll();
  for (const word of fold(q).split(/\s+/).filter(Boolean)) {
    query = query.where(holdsWord(word));
  }
  if (category) query = query.where('category', '=', category);
  if (active !== undefined) query = query.where('active', '=', Number(active));
  if (cursor) {
    const last = sql`(select "foldedName", number from products where number = ${cursor})`;
    query = query.where(sql`("foldedName", number)`, '>', last);
  }
  return query
    .orderBy('foldedName')
    .orderBy('number')
    .limit(limit + 1)
    .execute();
}
