import { forAdmin, forMember } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { retryHeaders } from '#backend/vouchers/schemas';
import { adjustBalance, requireLiving } from './adjust-balance.js';
import { monthPeriod } from './calendar.js';
import { expireAllDue, settleDueExpiry } from './expiry.js';
import { listWriteOffs, totalLiabilities } from './liabilities-repository.js';
import { readCashbackSummary, readOverview } from './overview.js';
import * as present from './present.js';
import { findHolder, listEntries } from './repository.js';
import * as schemas from './schemas.js';

export function ledgerRoutes(api, club) {
  const { db, settings } = club;
  const ledger = {
    querystring: schemas.ledgerQuery,
    response: { 200: pageAnswer(schemas.entryAnswer) },
  };

  async function readLedger(member, { month, ...query }) {
    await settleDueExpiry(club, member);
    const period = monthPeriod(month, settings.timeZone);
    const entries = await listEntries(db.read, member.id, { ...query, period });
    const positionOf = ({ createdAt, number }) => [createdAt, number];
    return toPage(entries, query.limit, positionOf, present.presentEntry);
  }

  api.get(
    '/me/wallet',
    forMember({
      summary: 'Balances, the latest earning, the next expiry and active vouchers, at one moment',
      response: { 200: schemas.overviewAnswer },
    }),
    async ({ member }) => present.presentOverview(await readOverview(club, member)),
  );

  api.get(
    '/me/cashback-summary',
    forMember({
      summary: 'How the cashback balance came about, and the last twelve months of earnings',
      response: { 200: schemas.cashbackSummaryAnswer },
    }),
    async ({ member }) => present.presentCashbackSummary(await readCashbackSummary(club, member)),
  );

  api.get(
    '/me/ledger',
    forMember({ summary: 'Every change to the balances, newest first', ...ledger }),
    ({ member, query }) => readLedger(member, query),
  );

  api.get(
    '/admin/members/:id/ledger',
    forAdmin({ summary: "A member's ledger, newest first", params: idParams, ...ledger }),
    async ({ params, query }) =>
      readLedger(requireLiving(await findHolder(db.read, params.id)), query),
  );

  api.post(
    '/admin/members/:id/adjustments',
    forAdmin({
      summary: "Add to a member's points or cashback, or take from them, with a reason",
      params: idParams,
      headers: retryHeaders,
      body: schemas.adjustment,
      response: { 200: schemas.balancesAnswer, 201: schemas.balancesAnswer },
    }),
    async ({ params, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      const { holder, wasRetry } = await adjustBalance(club, params.id, body, key);
      reply.code(wasRetry ? 200 : 201);
      return present.presentBalances(holder);
    },
  );

  api.get(
    '/admin/liabilities',
    forAdmin({
      summary: 'What the club owes its members, what it is owed, and what it has written off',
      response: { 200: schemas.liabilitiesAnswer },
    }),
    async () => {
      await expireAllDue(club);
      return present.presentLiabilities(await db.snapshot(totalLiabilities));
    },
  );

  api.get(
    '/admin/write-offs',
    forAdmin({
      summary: 'Debts lost to deleted accounts, newest first',
      querystring: schemas.writeOffsQuery,
      response: { 200: pageAnswer(schemas.writeOffAnswer) },
    }),
    async ({ query }) => {
      const writeOffs = await listWriteOffs(db.read, query);
      const positionOf = ({ createdAt, id }) => [createdAt, id];
      return toPage(writeOffs, query.limit, positionOf, present.presentWriteOff);
    },
  );
}
