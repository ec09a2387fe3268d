export {
  /** `(api, club)`: adds the routes by which staff read a member's receipts, vouchers and data. */
  helpdeskRoutes,
} from './routes.js';
