export {
  /** `(api, club)`: adds the wallet overview routes. */
  walletOverviewRoutes,
} from './routes.js';
