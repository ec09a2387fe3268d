import { createRoute, editRoute } from '#modules/admin-writes';
import { recordAdded, recordChanged } from '#modules/change-log';
import { forAdmin, forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { newPartner, partnerChanges } from '#shared/schemas/partner';
import { createPartner, editPartner, getPartner, getPartners } from './partners.js';
import { partnerPage, partnerResponse, partnerSearch } from './schemas.js';

const one = { params: idParams, response: { 200: partnerResponse } };
const many = { response: { 200: pageResponse(partnerResponse) } };

export function partnerRoutes(api, club) {
  api.get(
    '/partners',
    forMember({ summary: 'Active partners, by name', querystring: partnerPage, ...many }),
    ({ query }) => getPartners(club, { ...query, active: true }),
  );

  api.get('/partners/:id', forMember({ summary: 'An active partner', ...one }), ({ params }) =>
    getPartner(club, params.id),
  );

  api.get(
    '/admin/partners',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Search every partner by name',
      querystring: partnerSearch,
      ...many,
    }),
    ({ query }) => getPartners(club, query),
  );

  api.get(
    '/admin/partners/:id',
    forAdmin({ roles: ['owner', 'marketing'], summary: 'One partner', ...one }),
    ({ params }) => getPartner(club, params.id, { inactiveToo: true }),
  );

  api.post(
    '/admin/partners',
    createRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Add a partner',
        change: recordAdded('partners', 'partner'),
        body: newPartner,
        response: partnerResponse,
      },
      (joined, { body }) => createPartner(joined, body),
    ),
  );

  api.patch(
    '/admin/partners/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Change a partner',
        change: recordChanged('partners', 'partner'),
        body: partnerChanges,
        params: idParams,
        response: partnerResponse,
      },
      {
        read: (joined, { params }) => getPartner(joined, params.id, { inactiveToo: true }),
        save: (joined, { params, body }) => editPartner(joined, params.id, body),
      },
    ),
  );
}
