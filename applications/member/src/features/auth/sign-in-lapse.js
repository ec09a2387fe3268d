const DAY_MS = 24 * 60 * 60_000;
const WARNING_DAYS = 7;

export const lapsesSoon = (lapsesAt, now) => lapsesAt - now <= WARNING_DAYS * DAY_MS;

/** Putting the prompt off lasts a day. Once the token has lapsed, the server's 401 takes over. */
export const shouldAskToSignIn = ({ lapsesAt, putOffAt, now }) =>
  lapsesSoon(lapsesAt, now) && now < lapsesAt && (!putOffAt || now - putOffAt >= DAY_MS);
