export {
  /** The importer of unit files, for `runImport`. */
  unitsImporter,
} from './close-unit.js';
export {
  /** `(api, club)`: adds the unit change routes. */
  unitChangeRoutes,
} from './routes.js';
