const DAY_MS = 24 * 60 * 60_000;
const WARNING_DAYS = 7;

export const expiresSoon = (expiresAt, now) => expiresAt - now <= WARNING_DAYS * DAY_MS;

/** Snoozing the prompt lasts a day. Once the token has expired, the server's 401 takes over. */
export const shouldAskToSignIn = ({ expiresAt, snoozedAt, now }) =>
  expiresSoon(expiresAt, now) && now < expiresAt && (!snoozedAt || now - snoozedAt >= DAY_MS);
