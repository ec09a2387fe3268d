// Which of an account's tokens stand. A token stands while it carries the account's `tokenVersion`,
// and `tokenExceptions` lists single tokens that were ended, or kept from an older version. Both are
// on the row that every request reads anyway. Raising the version drops the exceptions too.

// Beyond this many, signing out ends every token, so that the row cannot grow without end.
const MAX_ENDED = 100;

/** Tokens of version 1.0 have no id of their own. */
const idOf = ({ jti, iat }) => jti ?? String(iat);

function exceptionsOf({ tokenVersion, tokenExceptions }) {
  const stored = tokenExceptions && JSON.parse(tokenExceptions);
  return stored?.version === tokenVersion ? stored : { version: tokenVersion, ended: [] };
}

/** Whether the token with these claims still signs in `account`, a member's or administrator's row. */
export function isTokenValid(account, claims) {
  const { kept, ended } = exceptionsOf(account);
  const id = idOf(claims);
  const current =
    claims.version === account.tokenVersion || (kept?.id === id && kept.version === claims.version);
  return current && !ended.some((token) => token.id === id);
}

/** The columns to save on the locked `account`, so that this one token stops working. */
export function revokeToken(account, claims, now) {
  const exceptions = exceptionsOf(account);
  const ended = exceptions.ended.filter(({ exp }) => exp * 1000 > now);
  if (ended.length >= MAX_ENDED) return { tokenVersion: account.tokenVersion + 1 };
  ended.push({ id: idOf(claims), exp: claims.exp });
  return { tokenExceptions: JSON.stringify({ ...exceptions, ended }) };
}

/** The columns to save on the locked `account`, so that every token but this one stops working. */
export function revokeOtherTokens(account, claims) {
  const version = account.tokenVersion + 1;
  const kept = { id: idOf(claims), version: claims.version };
  return { tokenVersion: version, tokenExceptions: JSON.stringify({ version, kept, ended: [] }) };
}
