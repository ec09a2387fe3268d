export {
  /** `(api, club)`: adds the admin member routes. */
  adminMemberRoutes,
} from './admin-routes.js';
export {
  /** `(api, club)`: adds the account routes. */
  accountRoutes,
} from './routes.js';
export {
  /** `(club, row)` → the member as `memberResponse`, with expiry that is due applied. */
  loadProfile,
} from './profile.js';
