import { createRoute } from '#modules/admin-writes';
import { recordAdded } from '#modules/change-log';
import { forAdmin, forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { createUnit } from './create-unit.js';
import { getUnitDirectory, searchUnits } from './directory.js';
import { getMostVisitedUnit, getUnitForAdmin } from './get-unit.js';
import { presentUnitToAdmin } from './present.js';
import {
  adminUnitResponse,
  mostVisitedResponse,
  newUnit,
  unitResponse,
  unitSearch,
} from './schemas.js';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

export function unitRoutes(api, club) {
  api.get(
    '/units',
    forMember({
      summary: 'Every active unit, alphabetically. Send the ETag as If-None-Match to get a 304.',
      response: { 200: pageResponse(unitResponse), 304: noContent },
    }),
    async ({ headers }, reply) => {
      const { json, gzipped, etag } = await getUnitDirectory(club);
      reply.header('etag', etag).header('vary', 'accept-encoding');
      if (headers['if-none-match']?.includes(etag.replace('W/', ''))) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      if (!ACCEPTS_GZIP.test(headers['accept-encoding'])) return reply.send(json);
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  );

  api.get(
    '/me/most-visited-unit',
    forMember({
      summary: 'The open unit where the member has bought most often',
      response: { 200: mostVisitedResponse },
    }),
    ({ member }) => getMostVisitedUnit(club, member.id),
  );

  api.get(
    '/admin/units',
    forAdmin({
      roles: ['owner', 'marketing', 'helpdesk'],
      summary: 'Search the units, closed ones too, by name, address, city, postcode or code',
      querystring: unitSearch,
      response: { 200: pageResponse(adminUnitResponse) },
    }),
    ({ query }) => searchUnits(club, query),
  );

  api.get(
    '/admin/units/:id',
    forAdmin({
      roles: ['owner', 'marketing', 'helpdesk'],
      summary: 'One unit',
      params: idParams,
      response: { 200: adminUnitResponse },
    }),
    ({ params }) => getUnitForAdmin(club, params.id),
  );

  api.post(
    '/admin/units',
    createRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Add a unit',
        change: recordAdded('units', 'unit'),
        body: newUnit,
        response: adminUnitResponse,
      },
      async (joined, { body }) => presentUnitToAdmin(await createUnit(joined, body), club.settings),
    ),
  );
}
