import { forAdmin, forMember } from '#backend/http/access';
import { idParams, pageAnswer } from '#backend/http/paging';
import { newPartner, partnerChanges } from '#shared/schemas/partner';
import { createPartner, editPartner, showPartner, showPartners } from './partners.js';
import { partnerAnswer, partnerPage, partnerSearch } from './schemas.js';

const one = { params: idParams, response: { 200: partnerAnswer } };
const many = { response: { 200: pageAnswer(partnerAnswer) } };

export function partnerRoutes(api, club) {
  api.get(
    '/partners',
    forMember({ summary: 'Active partners, by name', querystring: partnerPage, ...many }),
    ({ query }) => showPartners(club, { ...query, active: true }),
  );

  api.get('/partners/:id', forMember({ summary: 'An active partner', ...one }), ({ params }) =>
    showPartner(club, params.id),
  );

  api.get(
    '/admin/partners',
    forAdmin({ summary: 'Search every partner by name', querystring: partnerSearch, ...many }),
    ({ query }) => showPartners(club, query),
  );

  api.get('/admin/partners/:id', forAdmin({ summary: 'One partner', ...one }), ({ params }) =>
    showPartner(club, params.id, { inactiveToo: true }),
  );

  api.post(
    '/admin/partners',
    forAdmin({ summary: 'Add a partner', body: newPartner, response: { 201: partnerAnswer } }),
    async ({ body }, reply) => {
      const partner = await createPartner(club, body);
      return reply.code(201).send(partner);
    },
  );

  api.patch(
    '/admin/partners/:id',
    forAdmin({ summary: 'Change a partner', body: partnerChanges, ...one }),
    ({ params, body }) => editPartner(club, params.id, body),
  );
}
