import { z } from 'zod';
import { forAdmin, forAnyone } from '#platform/http/access';
import { tokenResponse } from '#platform/http/responses';
import { credentials, passwordChange } from '#shared/schemas/account';
import { STAFF_ROLES } from '#shared/staff-roles';
import { changeOwnPassword, signInAdmin } from './admins.js';

export function adminAccountRoutes(api, club) {
  const tokenFor = (admin) => ({ token: club.tokens.issue('admin', admin) });

  api.post(
    '/admin/sign-in',
    forAnyone({
      summary: 'Sign in as an administrator',
      body: credentials,
      response: { 200: tokenResponse },
    }),
    async ({ body, ip }) => tokenFor(await signInAdmin(club, body, ip)),
  );

  api.get(
    '/admin/me',
    forAdmin({
      roles: STAFF_ROLES,
      summary: 'The signed-in administrator',
      response: { 200: z.object({ id: z.string(), email: z.string(), role: z.enum(STAFF_ROLES) }) },
    }),
    ({ admin }) => ({ id: admin.id, email: admin.email, role: admin.role }),
  );

  api.put(
    '/admin/password',
    forAdmin({
      roles: STAFF_ROLES,
      summary: 'Change own password',
      change: { resource: 'password', action: 'Changed their own password' },
      body: passwordChange,
      response: { 200: tokenResponse },
    }),
    async ({ admin, body, ip }) => tokenFor(await changeOwnPassword(club, admin, body, ip)),
  );
}
