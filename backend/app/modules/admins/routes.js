import { z } from 'zod';
import { forAdmin, forAnyone } from '#platform/http/access';
import { tokenResponse } from '#platform/http/responses';
import { credentials, passwordChange } from '#shared/schemas/account';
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
      summary: 'The signed-in administrator',
      response: { 200: z.object({ id: z.string(), email: z.string() }) },
    }),
    ({ admin }) => ({ id: admin.id, email: admin.email }),
  );

  api.put(
    '/admin/password',
    forAdmin({
      summary: 'Change own password',
      change: { resource: 'password', action: 'Changed their own password' },
      body: passwordChange,
      response: { 200: tokenResponse },
    }),
    async ({ admin, body, ip }) => tokenFor(await changeOwnPassword(club, admin, body, ip)),
  );
}
