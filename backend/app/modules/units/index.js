export {
  /** `(club, fields)` → the stored unit. */
  createUnit,
} from './create-unit.js';
export {
  /** The message for a unit id that is unknown. */
  NO_SUCH_UNIT,
  /** `(club, id)` → the unit as `unitResponse`, open or closed, or null. Cached. */
  getUnit,
  /** `(club, id)` → the unit as `adminUnitResponse`, or throws 404. */
  getUnitForAdmin,
  /** `()` → the 404 error `unit_not_found`. */
  unitNotFound,
} from './get-unit.js';
export {
  /** `(onClose)` → an importer that calls `onClose(club, tx, unitIds)` for units that it closes. */
  createUnitsImporter,
} from './importer.js';
export {
  /** `(unit, settings)` → the unit, as `unitResponse`. */
  presentUnit,
  /** `(unit, settings)` → the unit, as `adminUnitResponse`. */
  presentUnitToAdmin,
} from './present.js';
export {
  /** `(connection, id)` → the stored unit, or undefined. */
  findUnit,
  /** `(connection, code)` → the stored unit, or undefined. */
  findUnitByCode,
  /** `(connection)` → every stored unit, closed ones too. */
  listUnits,
} from './repository.js';
export {
  /** `(api, club)`: adds the unit routes. */
  unitRoutes,
} from './routes.js';
export {
  /** The event that follows any change to units. */
  UNITS_CHANGED,
} from './save-units.js';
export {
  /** The response schema of a unit in the back-office. */
  adminUnitResponse,
  /** The request schema of an edit to a unit. */
  unitChanges,
  /** The response schema of a unit. */
  unitResponse,
} from './schemas.js';
export {
  /**
   * `(club, id, fields, onClose)` → the stored unit. Calls `onClose(club, tx, [id])` if it closes.
   */
  updateUnit,
} from './update-unit.js';
