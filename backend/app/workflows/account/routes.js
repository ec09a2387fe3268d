import { z } from 'zod';
import {
  changePassword,
  chooseHomeUnit,
  editProfile,
  memberResponse,
  register,
  requestResetCode,
  resetCodeResponse,
  resetPassword,
  signedInResponse,
  signIn,
  signOut,
} from '#modules/members';
import { forAnyone, forMember } from '#platform/http/access';
import { bearerToken } from '#platform/http/headers';
import { noContent, tokenResponse } from '#platform/http/responses';
import * as input from '#shared/schemas/account';
import { id } from '#shared/schemas/fields';
import { deleteAccount } from './delete-account.js';
import { loadProfile, startSession } from './profile.js';

export function accountRoutes(api, club) {
  const now = () => club.clock.now();

  api.post(
    '/auth/register',
    forAnyone({
      summary: 'Join the club. `taxId` is required while `GET /club` says `taxIdRequired`.',
      body: input.registration(now, { taxIdRequired: false }),
      response: { 201: signedInResponse },
    }),
    async ({ body, ip }, reply) => {
      const member = await register(club, body, ip);
      reply.code(201);
      return startSession(club, member);
    },
  );

  api.post(
    '/auth/sign-in',
    forAnyone({ summary: 'Sign in', body: input.credentials, response: { 200: signedInResponse } }),
    async ({ body, ip }) => startSession(club, await signIn(club, body, ip)),
  );

  api.post(
    '/auth/sign-out',
    forMember({ summary: 'End this token', response: { 204: noContent } }),
    async (request, reply) => {
      await signOut(club, request.member, bearerToken(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/password-reset-codes',
    forAnyone({
      summary: 'Ask for a code that resets a forgotten password',
      body: input.resetCodeRequest,
      response: { 202: resetCodeResponse },
    }),
    ({ body, ip }, reply) => {
      reply.code(202);
      return requestResetCode(club, body.email, ip);
    },
  );

  api.post(
    '/auth/password-resets',
    forAnyone({
      summary:
        'Choose a password with a code, and sign out every other device. Claims an imported account.',
      body: input.passwordReset,
      response: { 200: signedInResponse },
    }),
    async ({ body, ip }) => startSession(club, await resetPassword(club, body, ip)),
  );

  api.get(
    '/me',
    forMember({ summary: 'The member, with balances', response: { 200: memberResponse } }),
    ({ member }) => loadProfile(club, member),
  );

  api.patch(
    '/me',
    forMember({
      summary:
        'Change personal data. A new e-mail or tax ID needs the password, and a new e-mail signs out every other device.',
      body: input.profileChanges(now),
      response: { 200: memberResponse },
    }),
    async (request) => {
      const caller = { address: request.ip, token: bearerToken(request) };
      return loadProfile(club, await editProfile(club, request.member, request.body, caller));
    },
  );

  api.delete(
    '/me',
    forMember({
      summary: 'Delete the account, and forfeit its balances',
      body: input.accountDeletion,
      response: { 204: noContent },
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
      response: { 200: memberResponse },
    }),
    async ({ member, body }) => loadProfile(club, await chooseHomeUnit(club, member, body.unitId)),
  );

  api.put(
    '/me/password',
    forMember({
      summary: 'Change the password, and sign out every other device',
      body: input.passwordChange,
      response: { 200: tokenResponse },
    }),
    async ({ member, body, ip }) => ({
      token: club.tokens.issue('member', await changePassword(club, member, body, ip)),
    }),
  );
}
