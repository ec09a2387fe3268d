export {
  /** `(club, fields)` → the partner, as the API shows it. */
  createPartner,
} from './partners.js';
export {
  /** `(api, club)`: adds the partner routes. */
  partnerRoutes,
} from './routes.js';
