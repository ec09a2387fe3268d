import { sql } from 'kysely';
import { CATALOGUE_REVISION } from '#modules/catalogue';
import { cell, jsonList, jsonRows } from '#platform/database/json-rows';
import { statement } from '#platform/database/statement';

const LIVE_BATCH = 0;

const isVisible = (table) =>
  sql`(${sql.ref(`${table}.batch`)} = ${sql.lit(LIVE_BATCH)} or ${sql.ref(`${table}.batch`)} in
    (select number from "stockBatches" where state = 'published'))`;

/** In this order, so that of two rows from one moment the one that was written later comes last. */
const visibleRows = (db, shelf) =>
  db
    .selectFrom('stock')
    .select(['product', 'level', 'updatedAt'])
    .where('shelf', '=', shelf)
    .where(isVisible('stock'))
    .orderBy('product')
    .orderBy('batch');

const shelvesOfUnits = (db) =>
  db
    .selectFrom('units')
    .leftJoin('shelves', 'shelves.unitId', 'units.id')
    .select(['units.id as unitId', 'shelves.number', 'shelves.revision', 'importedRevision']);

const withCatalogueRevision = (query) =>
  query
    .leftJoin('revisions', (join) => join.on('revisions.name', '=', sql.lit(CATALOGUE_REVISION)))
    .select('revisions.value as catalogueRevision');

const shelfOfUnit = statement((db, { unitId }) =>
  shelvesOfUnits(db).$call(withCatalogueRevision).where('units.id', '=', unitId),
);

const memberWithShelf = statement((db, { id }) =>
  db
    .selectFrom('members')
    .leftJoin('shelves', 'shelves.unitId', 'members.homeUnitId')
    .select(['members.id', 'homeUnitId', 'tokenVersion', 'tokenExceptions'])
    .select(['shelves.number', 'shelves.revision', 'importedRevision'])
    .$call(withCatalogueRevision)
    .where('members.id', '=', id)
    .where('members.deletedAt', 'is', null),
);

export const findMemberWithHomeShelf = (db, id) => memberWithShelf.first(db.read, { id });

/**
 * Undefined for an unknown unit. `number` is null until the unit first reports stock. The
 * catalogue's revision comes along, so that one query tells a search whether its memory is current.
 */
export const findShelf = (connection, unitId) => shelfOfUnit.first(connection, { unitId });

export const listShelves = (connection) =>
  shelvesOfUnits(connection).where('shelves.number', 'is not', null).execute();

const incrementShelfRevision = statement((db, { unitId }) =>
  db
    .insertInto('shelves')
    .values({ unitId, revision: 1 })
    .onConflict((conflict) =>
      conflict.column('unitId').doUpdateSet({ revision: sql`shelves.revision + 1` }),
    )
    .returningAll(),
);

/** Locks the unit's shelf until commit, and gives it with its next revision. */
export const startShelfChange = (tx, unitId) => incrementShelfRevision.first(tx, { unitId });

const ofProducts = statement((db, { shelf, products }) =>
  visibleRows(db, shelf).where('product', 'in', jsonList(db, products, 'bigint')),
);
export const listRowsOfProducts = (connection, shelf, products) =>
  ofProducts.all(connection, { shelf, products: JSON.stringify(products) });

const fromProduct = statement((db, { shelf, product, limit }) =>
  visibleRows(db, shelf).where('product', '>=', product).limit(limit),
);
export const listRowsFrom = (connection, shelf, product, limit) =>
  fromProduct.all(connection, { shelf, product, limit });

const sinceRevision = statement((db, { shelf, revision }) =>
  db
    .selectFrom('stock')
    .select(['product', 'level', 'updatedAt'])
    .where('shelf', '=', shelf)
    .where('revision', '>', revision),
);
/** What tills and administrators wrote after `revision`, in any order. */
export const listRowsSince = (connection, shelf, revision) =>
  sinceRevision.all(connection, { shelf, revision });

const acrossUnits = statement((db, { product }) =>
  db
    .selectFrom('units')
    .leftJoin('shelves', 'shelves.unitId', 'units.id')
    .leftJoin('stock', (join) =>
      join
        .onRef('stock.shelf', '=', 'shelves.number')
        .on('stock.product', '=', product)
        .on(isVisible('stock')),
    )
    .select(['units.id as unitId', 'stock.level', 'stock.updatedAt'])
    .where('units.active', '=', 1)
    .orderBy('units.id')
    .orderBy('stock.batch'),
);
/** Every active unit has at least one row, with a null level if it never reported the product. */
export const listRowsAcrossUnits = (connection, product) =>
  acrossUnits.all(connection, { product });

const upsert = statement((db, { shelf, batch, revision, rows }) =>
  db
    .insertInto('stock')
    .columns(['shelf', 'batch', 'revision', 'product', 'level', 'updatedAt'])
    .expression(
      db
        .selectFrom(jsonRows(db, rows))
        .select([shelf, batch, revision].map((value) => sql`cast(${value} as bigint)`.as('fixed')))
        .select([cell(0, 'bigint').as('a'), cell(1, 'text').as('b'), cell(2, 'bigint').as('c')])
        // SQLite would read the "on" of "on conflict" as the start of a join.
        .where(sql.lit(true)),
    )
    .onConflict((conflict) =>
      conflict.columns(['shelf', 'product', 'batch']).doUpdateSet((eb) => ({
        level: eb.ref('excluded.level'),
        updatedAt: eb.ref('excluded.updatedAt'),
        revision: eb.ref('excluded.revision'),
      })),
    ),
);

export const writeRows = (tx, { shelf, batch, revision }, records) =>
  upsert.run(tx, {
    shelf,
    batch,
    revision,
    rows: JSON.stringify(records.map((row) => [row.product, row.level, row.updatedAt])),
  });

const importedRows = statement((db, { shelf, products }) =>
  db
    .deleteFrom('stock')
    .where('shelf', '=', shelf)
    .where('product', 'in', jsonList(db, products, 'bigint'))
    .where('batch', '<>', LIVE_BATCH)
    .where(isVisible('stock')),
);

/** Makes `records` the only visible rows of their products. */
export async function replaceRows(tx, { number: shelf, revision }, records) {
  const products = JSON.stringify(records.map(({ product }) => product));
  await importedRows.run(tx, { shelf, products });
  await writeRows(tx, { shelf, batch: LIVE_BATCH, revision }, records);
}

const superseded = statement((db, { shelf, first, last }) =>
  db
    .deleteFrom('stock')
    .where('shelf', '=', shelf)
    .where('product', '>=', first)
    .where('product', '<=', last)
    .where(isVisible('stock')).where(sql`exists (
      select 1 from stock as newer
      where newer.shelf = stock.shelf and newer.product = stock.product and ${isVisible('newer')}
        and (newer."updatedAt", newer.batch) > (stock."updatedAt", stock.batch))`),
);

/** Frees the rows, among products `first` to `last`, that a newer visible row hides for good. */
export const deleteSuperseded = (tx, range) => superseded.run(tx, range);
