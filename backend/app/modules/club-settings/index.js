export {
  /** `(api, club)`: adds the routes of the Settings page. */
  clubSettingsRoutes,
} from './routes.js';
export {
  /** The response schema of the settings that anyone may read. */
  publicSettingsResponse,
} from './schemas.js';
export {
  /** `(club, changes)` → the settings, as an owner reads them. */
  editSettings,
  /** `(club)` → the settings that anyone may read, as `publicSettingsResponse`. */
  getPublicSettings,
  /** `(connection)` → every setting that an owner edits, as it stands now. Money is in cents. */
  readClubSettings,
} from './settings.js';
