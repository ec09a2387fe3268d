import { forAdmin, forMember } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { newVoucherType, voucherTypeChanges } from '#shared/schemas/voucher-type';
import { fold } from '#shared/text';
import { presentVoucherType } from './present.js';
import { voucherTypeAnswer, voucherTypesQuery } from './schemas.js';
import { listVoucherTypes } from './type-repository.js';
import { addVoucherType, editVoucherType, isOnOffer, requireVoucherType } from './voucher-types.js';

const positionOf = ({ pointsCost, id }) => [pointsCost, id];

const comesAfter = (type, [pointsCost, id]) =>
  type.pointsCost === pointsCost ? type.id > id : type.pointsCost > pointsCost;

function pageOfTypes(types, { q, active, cursor, limit }) {
  const found = types
    .filter((type) => fold(type.title).includes(fold(q)))
    .filter((type) => active === undefined || type.active === Number(active))
    .filter((type) => !cursor || comesAfter(type, cursor));
  return toPage(found, limit, positionOf, presentVoucherType);
}

export function voucherTypeRoutes(api, club) {
  const list = { querystring: voucherTypesQuery, response: { 200: pageAnswer(voucherTypeAnswer) } };
  const one = { params: idParams, response: { 200: voucherTypeAnswer } };

  api.get(
    '/voucher-types',
    forMember({ summary: 'The vouchers that points can buy, cheapest first', ...list }),
    async ({ query }) =>
      pageOfTypes((await listVoucherTypes(club.db.read)).filter(isOnOffer), query),
  );

  api.get(
    '/admin/voucher-types',
    forAdmin({ summary: 'Every voucher type, cheapest first', ...list }),
    async ({ query }) => pageOfTypes(await listVoucherTypes(club.db.read), query),
  );

  api.get(
    '/admin/voucher-types/:id',
    forAdmin({ summary: 'One voucher type', ...one }),
    async ({ params }) => presentVoucherType(await requireVoucherType(club.db.read, params.id)),
  );

  api.post(
    '/admin/voucher-types',
    forAdmin({
      summary: 'Add a voucher type',
      body: newVoucherType,
      response: { 201: voucherTypeAnswer },
    }),
    async ({ body }, reply) => {
      const type = await addVoucherType(club, body);
      reply.code(201);
      return presentVoucherType(type);
    },
  );

  api.patch(
    '/admin/voucher-types/:id',
    forAdmin({
      summary: 'Change a voucher type. Vouchers already made keep their terms.',
      body: voucherTypeChanges,
      ...one,
    }),
    async ({ params, body }) => presentVoucherType(await editVoucherType(club, params.id, body)),
  );
}
