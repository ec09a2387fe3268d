export {
  /** `(connection)` → `{version, text}`. */
  findLatestTerms,
} from './repository.js';
export {
  /** `(api, club)`: adds the terms routes. */
  termsRoutes,
} from './routes.js';
export {
  /** `(tx, now)`: stores the first terms, if the club has none. */
  ensureTerms,
} from './terms.js';
