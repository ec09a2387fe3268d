import { z } from 'zod';
import { editRoute } from '#modules/admin-writes';
import {
  foundMemberResponse,
  getMember,
  issueCodeToMember,
  issuedCodeResponse,
  memberResponse,
  memberSearch,
  releaseTaxId,
  replaceCard,
  searchMembers,
  setMemberEmail,
  signOutEverywhere,
} from '#modules/members';
import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { email } from '#shared/schemas/account';
import { text } from '#shared/schemas/fields';
import { deleteAccountFor } from './delete-account.js';
import { loadProfile } from './profile.js';

/** The entry says that it happened, and holds no value. With a `field`, only if that changed. */
const memberChange = (action, field) => ({
  resource: 'members',
  action,
  madeChange: ({ before, result }) => !field || before[field] !== result[field],
});

const forHelpdesk = (action, { changes, ...options }) =>
  forAdmin({
    roles: ['owner', 'helpdesk'],
    change: memberChange(action, changes),
    params: idParams,
    response: { 200: memberResponse },
    ...options,
  });

export function adminMemberRoutes(api, club) {
  const changing = (change) => async (request) => {
    request.recordBefore = await getMember(club, request.params.id);
    return loadProfile(club, await change(request));
  };

  api.get(
    '/admin/members',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: 'Find members by name, e-mail address, member number or tax ID',
      querystring: memberSearch,
      response: { 200: pageResponse(foundMemberResponse) },
    }),
    ({ query }) => searchMembers(club, query),
  );

  api.get(
    '/admin/members/:id',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: 'One member',
      params: idParams,
      response: { 200: memberResponse },
    }),
    async ({ params }) => loadProfile(club, await getMember(club, params.id)),
  );

  api.post(
    '/admin/members/:id/reset-codes',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: 'Issue a code with which a member chooses a new password',
      change: { resource: 'members', action: 'Issued a password reset code' },
      params: idParams,
      response: { 201: issuedCodeResponse },
    }),
    async ({ params }, reply) => {
      const issued = await issueCodeToMember(club, params.id);
      return reply.code(201).send(issued);
    },
  );

  api.delete(
    '/admin/members/:id/tax-id',
    forHelpdesk('Released a tax ID', {
      summary: "Release a member's tax ID, so that someone else can register with it",
      changes: 'taxId',
    }),
    changing(({ params }) => releaseTaxId(club, params.id)),
  );

  api.delete(
    '/admin/members/:id/sign-ins',
    forHelpdesk("Ended a member's sign-ins", { summary: 'Sign a member out of every device' }),
    changing(({ params }) => signOutEverywhere(club, params.id)),
  );

  api.post(
    '/admin/members/:id/card-replacements',
    forHelpdesk('Replaced a card number', {
      summary: 'Replace the card number that the body names. The old one never works again.',
      body: z.object({ memberNumber: text(32, 'Give the present card number.') }),
      changes: 'memberNumber',
    }),
    changing(({ params, body }) => replaceCard(club, params.id, body.memberNumber)),
  );

  api.patch(
    '/admin/members/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'helpdesk'],
        summary: "Correct or add a member's e-mail address, which ends their sign-ins",
        change: memberChange("Changed a member's e-mail address", 'email'),
        params: idParams,
        body: z.object({ email }),
        response: memberResponse,
      },
      {
        read: async (joined, { params }) => loadProfile(joined, await getMember(joined, params.id)),
        save: async (joined, { params, body }) =>
          loadProfile(joined, await setMemberEmail(joined, params.id, body.email)),
      },
    ),
  );

  api.delete(
    '/admin/members/:id',
    forHelpdesk('Deleted an account', {
      summary: "Delete an account at its member's request, and forfeit its balances",
      response: { 204: noContent },
    }),
    async ({ params }, reply) => {
      await deleteAccountFor(club, params.id);
      return reply.code(204).send();
    },
  );
}
