import { z } from 'zod';
import { forAdmin, forAnyone } from '#platform/http/access';
import { bearerToken } from '#platform/http/headers';
import { noContent, tokenResponse } from '#platform/http/responses';
import { credentials, passwordChange } from '#shared/schemas/account';
import { STAFF_ROLES } from '#shared/staff-roles';
import { changeOwnPassword, signInAdmin, signOutAdmin } from './admins.js';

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

  api.post(
    '/admin/sign-out',
    forAdmin({
      roles: STAFF_ROLES,
      summary: 'End this token',
      change: { resource: 'sign-ins', action: 'Signed out', madeChange: () => false },
      response: { 204: noContent },
    }),
    async (request, reply) => {
      await signOutAdmin(club, request.admin, bearerToken(request));
      return reply.code(204).send();
    },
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
