export {
  /** `(resource, action)` → the `change` of an `editRoute`, which keeps what differs. */
  fieldsChanged,
  /** `(...names)` → a `describe` that keeps those fields of the route's result. */
  keepFields,
  /** `(resource, noun)` → the `change` of a route that adds a record. */
  recordAdded,
  /** `(resource, noun)` → the `change` of an `editRoute` that edits one record of many. */
  recordChanged,
} from './entries.js';
export {
  /**
   * `(api, club)`: records the calls of every administrator's route added afterwards. Each route
   * that is not a GET declares `change: {resource, action, describe?, madeChange?}`.
   * Both functions get `{body, status, result, before}`, where `before` is what the handler left in
   * `request.recordBefore`. `describe` returns `{recordId?, label?, details, before?}`, and nothing
   * else is stored, so it must leave out secrets and members' details. `madeChange` returns false
   * for a call that changed nothing.
   */
  recordChanges,
} from './record-changes.js';
export {
  /** `(api, club)`: adds the change log routes. */
  changeLogRoutes,
} from './routes.js';
