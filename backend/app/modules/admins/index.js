export {
  /** `(club, email, password, role = 'owner')` → the administrator's row, or throws 409. */
  addAdmin,
  /** `(club, token)` → the administrator's row, or null. */
  findAdminByToken,
  /** `()` → a random password. */
  generatePassword,
  /** `(club, email)` → the row of the administrator, whose access has ended. */
  removeAdmin,
  /** `(club, email, password)` → the administrator's row. Ends their sign-ins. */
  setAdminPassword,
} from './admins.js';
export {
  /**
   * `(tx, club, admin, {points?, cashback?})`: counts a change of either sign against what that
   * person may adjust in 24 hours, or throws 403 `over_helpdesk_limit`. An owner has no limit.
   */
  countAgainstHelpdeskLimit,
} from './helpdesk-limit.js';
export {
  /** `(connection)` → the rows of current administrators. */
  listAdmins,
} from './repository.js';
export {
  /** `(api, club)`: adds the admin account routes. */
  adminAccountRoutes,
} from './routes.js';
export {
  /** `(api, club)`: adds the routes of the Staff page. */
  staffRoutes,
} from './staff-routes.js';
