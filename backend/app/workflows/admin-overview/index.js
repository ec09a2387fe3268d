export {
  /** `(api, club)`: adds the admin overview routes. */
  adminOverviewRoutes,
} from './routes.js';
