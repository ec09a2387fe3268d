export {
  /** `(club, signal?)`: in a large club, works out the reports that staff will open next. */
  prepareReports,
} from './reports.js';
export {
  /** `(api, club)`: adds the report routes. */
  reportRoutes,
} from './routes.js';
