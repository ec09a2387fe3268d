import { forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { getPurchase, getPurchases } from './get-purchases.js';
import { purchaseResponse, purchasesQuery } from './schemas.js';

export function purchaseRoutes(api, club) {
  api.get(
    '/me/purchases',
    forMember({
      summary: "The member's purchases, newest first",
      querystring: purchasesQuery,
      response: { 200: pageResponse(purchaseResponse) },
    }),
    ({ member, query }) => getPurchases(club, member, query),
  );

  api.get(
    '/me/purchases/:id',
    forMember({
      summary: 'One purchase, with its vouchers and returns',
      params: idParams,
      response: { 200: purchaseResponse },
    }),
    ({ member, params }) => getPurchase(club, member, params.id),
  );
}
