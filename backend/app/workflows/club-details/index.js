export {
  /** `(api, club)`: adds the club routes. */
  clubRoutes,
} from './routes.js';
