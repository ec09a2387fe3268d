import { z } from 'zod';
import { forAdmin, forAnyone } from '#backend/http/access';
import { credentials, passwordChange } from '#shared/schemas/account';
import { setAdminPassword, signInAdmin } from './admins.js';
import { confirmPassword } from './passwords.js';
import { tokenAnswer } from './schemas.js';

export function adminAccountRoutes(api, club) {
  const tokenFor = (admin) => ({ token: club.tokens.issue('admin', admin) });

  api.post(
    '/admin/sign-in',
    forAnyone({
      summary: 'Sign in as an administrator',
      body: credentials,
      response: { 200: tokenAnswer },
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
      body: passwordChange,
      response: { 200: tokenAnswer },
    }),
    async ({ admin, body, ip }) => {
      const given = { password: body.currentPassword, address: ip, field: 'currentPassword' };
      await confirmPassword(club, admin, given);
      return tokenFor(await setAdminPassword(club, admin.email, body.password));
    },
  );
}
