import { memberAnswer } from '#backend/accounts/schemas';
import { forAdmin } from '#backend/http/access';
import { idParams, pageAnswer } from '#backend/http/paging';
import { findMembers } from './find-members.js';
import { issueCodeToMember, releaseTaxId, showMember } from './help-member.js';
import { foundMemberAnswer, issuedCodeAnswer, memberSearch } from './schemas.js';

export function adminMemberRoutes(api, club) {
  api.get(
    '/admin/members',
    forAdmin({
      summary: 'Find members by name, e-mail address, member number or tax ID',
      querystring: memberSearch,
      response: { 200: pageAnswer(foundMemberAnswer) },
    }),
    ({ query }) => findMembers(club, query),
  );

  api.get(
    '/admin/members/:id',
    forAdmin({ summary: 'One member', params: idParams, response: { 200: memberAnswer } }),
    ({ params }) => showMember(club, params.id),
  );

  api.post(
    '/admin/members/:id/reset-codes',
    forAdmin({
      summary: 'Issue a code with which a member chooses a new password',
      params: idParams,
      response: { 201: issuedCodeAnswer },
    }),
    async ({ params }, reply) => {
      const issued = await issueCodeToMember(club, params.id);
      return reply.code(201).send(issued);
    },
  );

  api.delete(
    '/admin/members/:id/tax-id',
    forAdmin({
      summary: "Release a member's tax ID, so that someone else can register with it",
      params: idParams,
      response: { 200: memberAnswer },
    }),
    ({ params }) => releaseTaxId(club, params.id),
  );
}
