import { cell, jsonRows } from '#platform/database/json-rows';
import { incrementRevision } from '#platform/database/revisions';
import { statement } from '#platform/database/statement';
import { fold } from '#shared/text';

export const CATALOGUE_REVISION = 'products';

/** Turns a product's fields, as far as they are given, into columns. */
export function toColumns({ imageUrls, requiresPrescription, rewards, active, ...fields }) {
  return {
    ...fields,
    ...(fields.name != null && { foldedName: fold(fields.name) }),
    ...(fields.activeIngredient != null && { foldedIngredient: fold(fields.activeIngredient) }),
    ...(imageUrls != null && { imageUrls: JSON.stringify(imageUrls) }),
    ...(requiresPrescription != null && { requiresPrescription: Number(requiresPrescription) }),
    ...(rewards != null && { rewards: Number(rewards) }),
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
  return async (connection, values) => {
    const rows = await query.all(connection, {
      values: JSON.stringify(values.map((value) => [value])),
    });
    return new Map(rows.map((row) => [row[column], row]));
  };
}

// Each gives a map by what was asked for. Deactivated products are included.
export const findProductsByIds = selectWhereIn('id');
export const findProductsBySkus = selectWhereIn('sku');
export const findNumbersBySkus = selectWhereIn('sku', ['sku', 'number']);

export const findProduct = async (connection, id) =>
  (await findProductsByIds(connection, [id])).get(id);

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
export async function listChangedProducts(connection, position, limit) {
  const rest = await restOfRevision.all(connection, { ...position, limit });
  const later = await laterRevisions.all(connection, { ...position, limit: limit - rest.length });
  return [...rest, ...later];
}

/** Every write starts here: writers then run one at a time, and every server learns of the change. */
export const startCatalogueChange = (tx) => incrementRevision(tx, CATALOGUE_REVISION);

export const insertProduct = (tx, columns) =>
  tx.insertInto('products').values(columns).returningAll().executeTakeFirst();

export const updateProductRow = (tx, id, columns) =>
  tx.updateTable('products').set(columns).where('id', '=', id).returningAll().executeTakeFirst();
