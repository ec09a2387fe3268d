import { createRoute, editRoute } from '#modules/admin-writes';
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
    createRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Add a voucher type',
        change: recordAdded('voucher-types', 'voucher type'),
        body: newVoucherType,
        response: voucherTypeResponse,
      },
      async (joined, { body }) => presentVoucherType(await addVoucherType(joined, body)),
    ),
  );

  api.patch(
    '/admin/voucher-types/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Change a voucher type. Vouchers already made keep their terms.',
        change: recordChanged('voucher-types', 'voucher type'),
        body: voucherTypeChanges,
        params: idParams,
        response: voucherTypeResponse,
      },
      {
        read: (joined, { params }) => getVoucherType(joined, params.id),
        save: async (joined, { params, body }) =>
          presentVoucherType(await editVoucherType(joined, params.id, body)),
      },
    ),
  );
}
