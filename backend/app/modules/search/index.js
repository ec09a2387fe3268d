export {
  /** `(club)` → its search index: `get()` returns it, and `refresh()` brings it up to date. */
  searchIndexOf,
} from './live-index.js';
export {
  /** `(api, club)`: adds the search routes. */
  searchRoutes,
} from './routes.js';
