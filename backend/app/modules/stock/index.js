export {
  /** The importer of stock files, for `runImport`. */
  stockImporter,
} from './importer.js';
export {
  /** `(now, settings)` → the instant before which a level reads as unknown. */
  trustedSince,
} from './levels.js';
export {
  /** `(club, ids, unitId)` → those on sale, in order, as `foundProductResponse`. */
  getProducts,
  /** `(club, rows, unitId)` → the products, as `foundProductResponse`. */
  withAvailability,
} from './product-availability.js';
export {
  /** `(connection, unitId)` → the number and revisions of the unit's stock, or throws 404. */
  requireShelf,
  /** `(club, product)` → `[{unitId, level, updatedAt}]` for every active unit. */
  stockAtEveryUnit,
} from './read-stock.js';
export {
  /** `(db, memberId)` → in one row, what checks the member's token, and the home unit's shelf. */
  findMemberWithHomeShelf,
} from './repository.js';
export {
  /** `(api, club)`: adds the stock routes. */
  stockRoutes,
} from './routes.js';
export {
  /** The query schema of an optional `unitId`. */
  atUnitQuery,
  /** The response schema of a stock level with its date. */
  availabilityResponse,
  /** The response schema of a product with its availability. */
  foundProductResponse,
} from './schemas.js';
export {
  /** One unit's stock in memory. `new Shelf().with(records)` makes one. */
  Shelf,
} from './shelf.js';
export {
  /** `(club)` → its stock in memory: `asOf(shelf)` reads a unit's, and `warm()` loads them all. */
  shelfCacheOf,
} from './shelf-cache.js';
export {
  /** `(club, unitId, items)` → `{updated, unknownSkus}`. */
  updateStock,
} from './update-stock.js';
