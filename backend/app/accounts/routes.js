import { z } from 'zod';
import { forAnyone, forMember } from '#backend/http/access';
import { noAnswer } from '#backend/http/answers';
import * as input from '#shared/schemas/account';
import { id } from '#shared/schemas/fields';
import { changePassword } from './change-password.js';
import { chooseHomeUnit } from './choose-home-unit.js';
import { deleteAccount } from './delete-account.js';
import { editProfile } from './edit-profile.js';
import { presentMember, presentSignedIn } from './present.js';
import { register } from './register.js';
import { requestResetCode, resetPassword } from './reset-password.js';
import { memberAnswer, resetCodeAnswer, signedInAnswer, tokenAnswer } from './schemas.js';
import { signIn } from './sign-in.js';

export function accountRoutes(api, club) {
  api.post(
    '/auth/register',
    forAnyone({
      summary: 'Join the club',
      body: input.registration,
      response: { 201: signedInAnswer },
    }),
    async ({ body, ip }, reply) => {
      const member = await register(club, body, ip);
      reply.code(201);
      return presentSignedIn(club, member);
    },
  );

  api.post(
    '/auth/sign-in',
    forAnyone({ summary: 'Sign in', body: input.credentials, response: { 200: signedInAnswer } }),
    async ({ body, ip }) => presentSignedIn(club, await signIn(club, body, ip)),
  );

  api.post(
    '/auth/password-reset-codes',
    forAnyone({
      summary: 'Ask for a code that resets a forgotten password',
      body: input.resetCodeRequest,
      response: { 202: resetCodeAnswer },
    }),
    ({ body, ip }, reply) => {
      reply.code(202);
      return requestResetCode(club, body.email, ip);
    },
  );

  api.post(
    '/auth/password-resets',
    forAnyone({
      summary: 'Choose a new password with a code, and sign out every other device',
      body: input.passwordReset,
      response: { 200: signedInAnswer },
    }),
    async ({ body, ip }) => presentSignedIn(club, await resetPassword(club, body, ip)),
  );

  api.get(
    '/me',
    forMember({ summary: 'The member, with balances', response: { 200: memberAnswer } }),
    ({ member }) => presentMember(club, member),
  );

  api.patch(
    '/me',
    forMember({
      summary: 'Change personal data. A new e-mail or tax ID needs the password.',
      body: input.profileChanges,
      response: { 200: memberAnswer },
    }),
    async ({ member, body, ip }) => presentMember(club, await editProfile(club, member, body, ip)),
  );

  api.delete(
    '/me',
    forMember({
      summary: 'Delete the account, and forfeit its balances',
      body: input.accountDeletion,
      response: { 204: noAnswer },
    }),
    async ({ member, body, ip }, reply) => {
      await deleteAccount(club, member, body.password, ip);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/home-unit',
    forMember({
      summary: 'Choose the home unit',
      body: z.object({ unitId: id }),
      response: { 200: memberAnswer },
    }),
    async ({ member, body }) =>
      presentMember(club, await chooseHomeUnit(club, member, body.unitId)),
  );

  api.put(
    '/me/password',
    forMember({
      summary: 'Change the password, and sign out every other device',
      body: input.passwordChange,
      response: { 200: tokenAnswer },
    }),
    async ({ member, body, ip }) => ({
      token: club.tokens.issue('member', await changePassword(club, member, body, ip)),
    }),
  );
}
