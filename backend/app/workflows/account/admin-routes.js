import {
  foundMemberResponse,
  getMember,
  issueCodeToMember,
  issuedCodeResponse,
  memberResponse,
  memberSearch,
  releaseTaxId,
  searchMembers,
} from '#modules/members';
import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { loadProfile } from './profile.js';

export function adminMemberRoutes(api, club) {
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
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: "Release a member's tax ID, so that someone else can register with it",
      change: { resource: 'members', action: 'Released a tax ID' },
      params: idParams,
      response: { 200: memberResponse },
    }),
    async ({ params }) => loadProfile(club, await releaseTaxId(club, params.id)),
  );
}
