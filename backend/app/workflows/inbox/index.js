export {
  /** `(api, club)`: adds the routes of the member's inbox. */
  inboxRoutes,
} from './routes.js';
