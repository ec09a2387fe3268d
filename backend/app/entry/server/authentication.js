import { findAdminByToken } from '#modules/admins';
import { findMemberByToken } from '#modules/members';
import { findTillByKey } from '#modules/till-keys';
import { ApiError } from '#platform/errors';
import { bearerToken } from '#platform/http/headers';

const ROLES = {
  member: { find: findMemberByToken, missing: 'Please sign in again.' },
  till: { find: findTillByKey, missing: 'This till has no valid key.' },
  admin: { find: findAdminByToken, missing: 'Please sign in again.' },
};

async function authenticationError(club, role, credential) {
  for (const { find } of credential ? Object.values(ROLES) : []) {
    if (await find(club, credential)) {
      return new ApiError(403, 'wrong_role', 'This sign-in or key cannot make that call.');
    }
  }
  return new ApiError(401, 'unauthenticated', ROLES[role].missing);
}

/** Closes every route of `api`: the server does not start with one that names no audience. */
export function guardRoutes(api, club) {
  for (const role of Object.keys(ROLES)) api.decorateRequest(role, null);

  api.addHook('onRoute', (route) => {
    const role = route.config?.access;
    if (role === 'anyone') return;
    if (!ROLES[role]) throw new Error(`${route.method} ${route.url} does not say who may call it.`);

    async function identify(request) {
      const credential = bearerToken(request);
      request[role] = credential && (await ROLES[role].find(club, credential));
      if (!request[role]) throw await authenticationError(club, role, credential);
    }
    route.onRequest = [identify, route.onRequest ?? []].flat();
  });
}
