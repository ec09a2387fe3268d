import { recordAdded, recordChanged } from '#modules/change-log';
import { forAdmin, forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { newVoucherType, voucherTypeChanges } from '#shared/schemas/voucher-type';
import { getVoucherType, getVoucherTypes, getVoucherTypesOnOffer } from './get-voucher-types.js';
import { presentVoucherType } from './present.js';
import { voucherTypeResponse, voucherTypesQuery } from './schemas.js';
import { addVoucherType, editVoucherType } from './voucher-types.js';

export function voucherTypeRoutes(api, club) {
  const list = {
    querystring: voucherTypesQuery,
    response: { 200: pageResponse(voucherTypeResponse) },
  };
  const one = { params: idParams, response: { 200: voucherTypeResponse } };

  api.get(
    '/voucher-types',
    forMember({ summary: 'The vouchers that points can buy, cheapest first', ...list }),
    ({ query }) => getVoucherTypesOnOffer(club, query),
  );

  api.get(
    '/admin/voucher-types',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Every voucher type, cheapest first',
      ...list,
    }),
    ({ query }) => getVoucherTypes(club, query),
  );

  api.get(
    '/admin/voucher-types/:id',
    forAdmin({ roles: ['owner', 'marketing'], summary: 'One voucher type', ...one }),
    ({ params }) => getVoucherType(club, params.id),
  );

  api.post(
    '/admin/voucher-types',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Add a voucher type',
      change: recordAdded('voucher-types', 'voucher type'),
      body: newVoucherType,
      response: { 201: voucherTypeResponse },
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
      roles: ['owner', 'marketing'],
      summary: 'Change a voucher type. Vouchers already made keep their terms.',
      change: recordChanged('voucher-types', 'voucher type'),
      body: voucherTypeChanges,
      ...one,
    }),
    async ({ params, body }) => presentVoucherType(await editVoucherType(club, params.id, body)),
  );
}
