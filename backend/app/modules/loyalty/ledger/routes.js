import { forAdmin, forMember } from '#platform/http/access';
import { idempotencyHeaders } from '#platform/http/headers';
import { idParams, pageResponse } from '#platform/http/paging';
import { toDecimal } from '#shared/money';
import { adjustBalance } from './adjust-balance.js';
import { getLiabilities, getWriteOffs } from './liabilities.js';
import { presentBalances } from './present.js';
import { readLedger } from './read-ledger.js';
import * as schemas from './schemas.js';
import { readStatement } from './statement.js';

// The typed reason may name the member, so it stays in the ledger.
const adjustmentChange = {
  resource: 'members',
  action: 'Adjusted a balance',
  // A retry gets 200.
  madeChange: ({ status }) => status === 201,
  describe: ({ body: { wallet, amount } }) => ({
    details: { wallet, amount: wallet === 'cashback' ? toDecimal(amount) : amount },
  }),
};

export function ledgerRoutes(api, club) {
  const ledger = {
    querystring: schemas.ledgerQuery,
    response: { 200: pageResponse(schemas.entryResponse) },
  };

  api.get(
    '/me/ledger',
    forMember({ summary: 'Every change to the balances, newest first', ...ledger }),
    ({ member, query }) => readLedger(club, member, query),
  );

  api.get(
    '/admin/members/:id/ledger',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: "A member's ledger, newest first",
      params: idParams,
      ...ledger,
      response: { 200: pageResponse(schemas.statementLineResponse) },
    }),
    ({ params, query }) => readStatement(club, params.id, query),
  );

  api.post(
    '/admin/members/:id/adjustments',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: "Add to a member's points or cashback, or take from them, with a reason",
      change: adjustmentChange,
      params: idParams,
      headers: idempotencyHeaders,
      body: schemas.adjustment,
      response: { 200: schemas.balancesResponse, 201: schemas.balancesResponse },
    }),
    async ({ admin, params, body, headers }, reply) => {
      const sender = { admin, idempotencyKey: headers['idempotency-key'] };
      const { account, wasRetry } = await adjustBalance(club, params.id, body, sender);
      reply.code(wasRetry ? 200 : 201);
      return presentBalances(account);
    },
  );

  api.get(
    '/admin/liabilities',
    forAdmin({
      roles: ['owner', 'finance'],
      summary: 'What the club owes its members, what it is owed, and what it has written off',
      response: { 200: schemas.liabilitiesResponse },
    }),
    () => getLiabilities(club),
  );

  api.get(
    '/admin/write-offs',
    forAdmin({
      roles: ['owner', 'finance'],
      summary: 'Debts lost to deleted accounts, newest first',
      querystring: schemas.writeOffsQuery,
      response: { 200: pageResponse(schemas.writeOffResponse) },
    }),
    ({ query }) => getWriteOffs(club, query),
  );
}
