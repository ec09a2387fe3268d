import { forMember } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { settleDueExpiry } from '#backend/ledger/expiry';
import { cancelOwnVoucher, requireOwnVoucher } from './cancel-own-voucher.js';
import { createVoucher } from './create-voucher.js';
import { presentVoucher } from './present.js';
import { listVouchers } from './repository.js';
import { voucherAnswer, voucherRequest, retryHeaders, vouchersQuery } from './schemas.js';
import { voucherTypeRoutes } from './type-routes.js';

export function voucherRoutes(api, club) {
  const one = { params: idParams, response: { 200: voucherAnswer } };
  voucherTypeRoutes(api, club);

  api.get(
    '/me/vouchers',
    forMember({
      summary: "The member's vouchers, newest first",
      querystring: vouchersQuery,
      response: { 200: pageAnswer(voucherAnswer) },
    }),
    async ({ member, query }) => {
      await settleDueExpiry(club, member);
      const vouchers = await listVouchers(club.db.read, member.id, query);
      return toPage(vouchers, query.limit, ({ createdAt, id }) => [createdAt, id], presentVoucher);
    },
  );

  api.get(
    '/me/vouchers/:id',
    forMember({ summary: 'One voucher', ...one }),
    async ({ member, params }) => {
      await settleDueExpiry(club, member);
      return presentVoucher(await requireOwnVoucher(club.db.read, member, params.id));
    },
  );

  api.post(
    '/me/vouchers',
    forMember({
      summary: 'Turn points or cashback into a voucher. A retry with the same key costs nothing.',
      headers: retryHeaders,
      body: voucherRequest,
      response: { 201: voucherAnswer },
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
