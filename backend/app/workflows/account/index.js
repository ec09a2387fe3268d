export {
  /** `(api, club)`: adds the admin member routes. */
  adminMemberRoutes,
} from './admin-routes.js';
export {
  /** `(api, club)`: adds the account routes. */
  accountRoutes,
} from './routes.js';
