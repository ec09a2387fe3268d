import { z } from 'zod';
import { keepFields } from '#modules/change-log';
import { cancelVouchersForMember, voucherResponse } from '#modules/loyalty';
import { purchaseResponse } from '#modules/sales';
import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { id } from '#shared/schemas/fields';
import { exportResponse } from '#workflows/member-export';
import {
  exportMemberForStaff,
  getActiveVouchersForStaff,
  getPurchaseForStaff,
} from './read-member.js';

const aboutMember = { roles: ['owner', 'helpdesk'], params: idParams };

export function helpdeskRoutes(api, club) {
  api.get(
    '/admin/members/:id/purchases/:purchaseId',
    forAdmin({
      ...aboutMember,
      summary: "A member's receipt, with its prescription lines unnamed",
      params: idParams.extend({ purchaseId: id }),
      response: { 200: purchaseResponse },
    }),
    ({ params }) => getPurchaseForStaff(club, params.id, params.purchaseId),
  );

  api.get(
    '/admin/members/:id/vouchers',
    forAdmin({
      ...aboutMember,
      summary: "A member's active vouchers, without their codes",
      response: { 200: pageResponse(voucherResponse.omit({ code: true })) },
    }),
    ({ params }) => getActiveVouchersForStaff(club, params.id),
  );

  api.post(
    '/admin/members/:id/voucher-cancellations',
    forAdmin({
      ...aboutMember,
      summary: 'Cancel and refund those of the named vouchers that are still active',
      change: {
        resource: 'members',
        action: "Cancelled a member's vouchers",
        describe: keepFields('cancelled'),
        madeChange: ({ result }) => result.cancelled > 0,
      },
      body: z.object({ voucherIds: z.array(id).max(100, 'Name at most 100 vouchers.') }),
      response: { 200: z.object({ cancelled: z.int() }) },
    }),
    ({ params, body }) => cancelVouchersForMember(club, params.id, body.voucherIds),
  );

  api.post(
    '/admin/members/:id/exports',
    forAdmin({
      ...aboutMember,
      summary: "A member's data, without voucher codes or the names of prescription items",
      change: { resource: 'members', action: "Exported a member's data" },
      response: { 200: exportResponse },
    }),
    ({ params }) => exportMemberForStaff(club, params.id),
  );
}
