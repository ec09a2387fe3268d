import { forAdmin, forMember } from '#backend/http/access';
import { noAnswer } from '#backend/http/answers';
import { idParams, pageAnswer } from '#backend/http/paging';
import { createUnit } from './create-unit.js';
import { createUnitDirectory } from './directory.js';
import { presentUnitToAdmin } from './present.js';
import { adminUnitAnswer, newUnit, unitAnswer, unitChanges, unitSearch } from './schemas.js';
import { requireUnit, updateUnit } from './update-unit.js';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

export function unitRoutes(api, club) {
  const directory = createUnitDirectory(club);
  const present = (unit) => presentUnitToAdmin(unit, club.settings);

  api.get(
    '/units',
    forMember({
      summary: 'Every active unit, alphabetically. Send the ETag as If-None-Match to get a 304.',
      response: { 200: pageAnswer(unitAnswer), 304: noAnswer },
    }),
    async ({ headers }, reply) => {
      const { json, gzipped, etag } = await directory.memberList();
      reply.header('etag', etag).header('vary', 'accept-encoding');
      if (headers['if-none-match']?.includes(etag.replace('W/', ''))) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      if (!ACCEPTS_GZIP.test(headers['accept-encoding'])) return reply.send(json);
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  );

  api.get(
    '/admin/units',
    forAdmin({
      summary: 'Search the units, closed ones too, by name, address, city or code',
      querystring: unitSearch,
      response: { 200: pageAnswer(adminUnitAnswer) },
    }),
    ({ query }) => directory.search(query),
  );

  api.get(
    '/admin/units/:id',
    forAdmin({ summary: 'One unit', params: idParams, response: { 200: adminUnitAnswer } }),
    async ({ params }) => present(await requireUnit(club.db.read, params.id)),
  );

  api.post(
    '/admin/units',
    forAdmin({ summary: 'Add a unit', body: newUnit, response: { 201: adminUnitAnswer } }),
    async ({ body }, reply) => {
      const unit = await createUnit(club, body);
      return reply.code(201).send(present(unit));
    },
  );

  api.patch(
    '/admin/units/:id',
    forAdmin({
      summary: 'Change a unit. Closing it, with `active: false`, refunds the vouchers tied to it.',
      params: idParams,
      body: unitChanges,
      response: { 200: adminUnitAnswer },
    }),
    async ({ params, body }) => present(await updateUnit(club, params.id, body)),
  );
}
