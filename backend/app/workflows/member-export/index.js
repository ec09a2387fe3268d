export {
  /** `(club, member)` → everything held about the member, as `exportResponse`. */
  exportMember,
} from './export-member.js';
export {
  /** `(api, club)`: adds the route of a member's own export. */
  memberExportRoutes,
} from './routes.js';
export {
  /** The response schema of an export. */
  exportResponse,
} from './schemas.js';
