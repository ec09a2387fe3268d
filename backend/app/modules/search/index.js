export {
  /** `(club)`: forgets the searches that found nothing and that nobody has made for 90 days. */
  deleteOldEmptySearches,
  /** `(club)` → its count of searches that found nothing. `flush()` stores those that are due. */
  emptySearchesOf,
} from './empty-searches/record.js';
export {
  /** `(club)` → its search index and word list. `refresh()` brings them up to date. */
  searchIndexOf,
} from './live-index.js';
export {
  /** `(api, club)`: adds the search routes. */
  searchRoutes,
} from './routes.js';
export {
  /** `(tx, [[productId, unitsSold]])`: replaces the sales by which equal matches are ranked. */
  replaceProductSales,
} from './sales-rank/repository.js';
