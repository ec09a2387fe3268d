export {
  /** `(...names)` → a `describe` that keeps those fields of the route's result. */
  keepFields,
  /** `(resource, noun)` → the `change` of a route that adds a record. */
  recordAdded,
  /** `(resource, noun)` → the `change` of a route that edits a record. */
  recordChanged,
} from './entries.js';
export {
  /**
   * `(api, club)`: records the calls of every administrator's route added afterwards. Each route
   * that is not a GET declares `change: {resource, action, describe?, madeChange?}`.
   * `describe({body, result})` returns `{recordId?, label?, details}`, and nothing else is stored,
   * so it must leave out secrets and members' details. `madeChange({status, result})` returns
   * false for a call that changed nothing.
   */
  recordChanges,
} from './record-changes.js';
export {
  /** `(api, club)`: adds the change log routes. */
  changeLogRoutes,
} from './routes.js';
