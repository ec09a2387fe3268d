import { inboxPush } from './inbox-push';

/**
 * The app's push interface. To use a push vendor, put another object with these calls here.
 *
 * - `register(receive)` registers the device for the signed-in member, and returns a function that
 *   undoes it. `receive({ id, kind, title, body })` is called once for each message, with its
 *   `campaignId` or `productId`. It returns a promise, and the next message waits for it.
 * - `setOptIn(optedIn)` records the member's choice.
 */
export const push = inboxPush;
