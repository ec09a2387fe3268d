import { forMember } from '#platform/http/access';
import { readCashbackSummary, readOverview } from './overview.js';
import { presentCashbackSummary, presentOverview } from './present.js';
import { cashbackSummaryResponse, overviewResponse } from './schemas.js';

export function walletOverviewRoutes(api, club) {
  api.get(
    '/me/wallet',
    forMember({
      summary: 'Balances, the latest change, the next expiry and vouchers, at one moment',
      response: { 200: overviewResponse },
    }),
    async ({ member }) => presentOverview(await readOverview(club, member)),
  );

  api.get(
    '/me/cashback-summary',
    forMember({
      summary: 'How the balances came about, and the last twelve months of earnings',
      response: { 200: cashbackSummaryResponse },
    }),
    async ({ member }) => presentCashbackSummary(await readCashbackSummary(club, member)),
  );
}
