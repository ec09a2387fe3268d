export {
  /** `(connection)` → the number of members who take campaign messages. */
  countOptedIn,
  /** `(connection, memberId)` → `[{title, sentAt}]`, everything in the member's inbox. */
  listStoredMessages,
} from './inbox-repository.js';
export {
  /** `(club, member, campaignId)`: takes the campaign's message out of the member's inbox. */
  acknowledgeCampaignMessage,
  /** `(club)`: empties every inbox of campaigns that have ended. */
  deleteEndedMessages,
  /** `(tx, memberId)`: deletes the member's messages. */
  deleteInboxOf,
  /** `(club, member)` → the member's messages, as `campaignMessageResponse`, oldest first. */
  readCampaignMessages,
} from './inbox.js';
export {
  /** `(api, club)`: adds the campaign routes. */
  campaignRoutes,
} from './routes.js';
export {
  /** `(club, fields)` → the stored campaign. */
  createCampaign,
} from './save-campaign.js';
export {
  /** The response schema of a campaign's message. */
  campaignMessageResponse,
} from './schemas.js';
