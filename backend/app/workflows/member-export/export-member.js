import { listStoredMessages } from '#modules/campaigns';
import { getVouchers, listLots, readLedger } from '#modules/loyalty';
import { getPurchases, getVoidedSales } from '#modules/sales';
import { listWatchesOf } from '#modules/stock-watches';
import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';
import { loadProfile } from '#workflows/account';
import { listFavourites, listStaffActions } from './repository.js';

// Far beyond what anyone buys in a lifetime, so one page is the whole list.
const EVERYTHING = { limit: 1_000_000 };

const withInstant = (name) => (row) => ({ ...row, [name]: toInstant(row[name]) });

const presentLot = ({ points, expiresAt, purchaseId }) => ({
  points,
  expiresAt: toInstant(expiresAt),
  purchaseId,
});

export async function exportMember(club, member) {
  const { read } = club.db;
  return {
    exportedAt: toInstant(club.clock.now()),
    currency: club.settings.currency,
    member: await loadProfile(club, member),
    consent: member.termsVersion
      ? { termsVersion: member.termsVersion, acceptedAt: toInstant(member.termsAcceptedAt) }
      : null,
    cashbackEarnedInEarlierScheme: toDecimal(member.cashbackEarnedCarried),
    purchases: (await getPurchases(club, member, EVERYTHING)).items,
    voidedSales: await getVoidedSales(club, member),
    pointLots: (await listLots(read, { memberId: member.id })).map(presentLot),
    ledger: (await readLedger(club, member, EVERYTHING)).items,
    vouchers: (await getVouchers(club, member, EVERYTHING)).items,
    favourites: (await listFavourites(read, member.id)).map(withInstant('createdAt')),
    stockWatches: await listWatchesOf(read, member.id),
    messages: (await listStoredMessages(read, member.id)).map(withInstant('sentAt')),
    staffActions: (await listStaffActions(read, member.id)).map(withInstant('createdAt')),
  };
}
