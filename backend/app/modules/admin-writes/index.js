export {
  /**
   * `(club, options, create)` → a route, with its handler, that honours `Idempotency-Key`.
   * `options` are `forAdmin`'s, with one schema as `response`. `create(club, request)` returns the
   * record as the API shows it, and runs inside a transaction through the club that it is handed.
   */
  createRoute,
} from './create-route.js';
export {
  /**
   * `(club, options, {read, save})` → a route, with its handler, that refuses a stale save and gives
   * the record of changes the values before. `options` are `forAdmin`'s, with one schema as
   * `response`. `read` and `save` are like `createRoute`'s `create`.
   */
  editRoute,
} from './edit-route.js';
