import { forMember } from '#platform/http/access';
import { idempotencyHeaders } from '#platform/http/headers';
import { idParams, pageResponse } from '#platform/http/paging';
import { cancelOwnVoucher } from './cancel-own-voucher.js';
import { createVoucher } from './create-voucher.js';
import { getVoucher, getVouchers } from './get-vouchers.js';
import { presentVoucher } from './present.js';
import { voucherRequest, voucherResponse, vouchersQuery } from './schemas.js';
import { voucherTypeRoutes } from './type-routes.js';

export function voucherRoutes(api, club) {
  const one = { params: idParams, response: { 200: voucherResponse } };
  voucherTypeRoutes(api, club);

  api.get(
    '/me/vouchers',
    forMember({
      summary: "The member's vouchers, newest first",
      querystring: vouchersQuery,
      response: { 200: pageResponse(voucherResponse) },
    }),
    ({ member, query }) => getVouchers(club, member, query),
  );

  api.get('/me/vouchers/:id', forMember({ summary: 'One voucher', ...one }), ({ member, params }) =>
    getVoucher(club, member, params.id),
  );

  api.post(
    '/me/vouchers',
    forMember({
      summary: 'Turn points or cashback into a voucher. A retry with the same key costs nothing.',
      headers: idempotencyHeaders,
      body: voucherRequest,
      response: { 201: voucherResponse },
    }),
    async ({ member, body, headers }, reply) => {
      const voucher = await createVoucher(club, member, body, headers['idempotency-key']);
      reply.code(201);
      return presentVoucher(voucher);
    },
  );

  api.post(
    '/me/vouchers/:id/cancel',
    forMember({ summary: 'Cancel an active voucher, and get back what it cost', ...one }),
    async ({ member, params }) => presentVoucher(await cancelOwnVoucher(club, member, params.id)),
  );
}
