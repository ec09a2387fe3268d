export {
  /** `(connection)` → the number of members who take campaign messages. */
  countOptedIn,
} from './inbox-repository.js';
export {
  /** `(club)`: empties every inbox of campaigns that have ended. */
  deleteEndedMessages,
  /** `(tx, memberId)`: deletes the member's messages. */
  deleteInboxOf,
} from './inbox.js';
export {
  /** `(api, club)`: adds the campaign routes. */
  campaignRoutes,
} from './routes.js';
export {
  /** `(club, fields)` → the stored campaign. */
  createCampaign,
} from './save-campaign.js';
