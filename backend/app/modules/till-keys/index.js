export {
  /** `(club, unitId, label?)` → the stored record, with the `key` itself. */
  addTillKey,
  /** `(club, key)` → `{id, unitId}`, or undefined. */
  findTillByKey,
  /** `(connection, unitId?)` → every key, revoked ones too, newest first. */
  listAllTillKeys,
  /** `(club, idOrKey)` → the revoked record. */
  revokeTillKey,
} from './keys.js';
export {
  /** `(api, club)`: adds the till key routes. */
  tillKeyRoutes,
} from './routes.js';
export {
  /** The request schema of a new till key. */
  newTillKey,
} from './schemas.js';
