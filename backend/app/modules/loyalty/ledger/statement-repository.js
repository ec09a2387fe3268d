import { jsonList } from '#platform/database/json-rows';
import { totalOfColumn } from '#platform/database/query-helpers';

/** `[{wallet, balance}]` once the entry had been made. */
export const totalUpToEntry = (connection, { memberId, createdAt, number }) =>
  connection
    .selectFrom('ledgerEntries')
    .select(['wallet', totalOfColumn('amount').as('balance')])
    .where('memberId', '=', memberId)
    .where((eb) => eb(eb.refTuple('createdAt', 'number'), '<=', eb.tuple(createdAt, number)))
    .groupBy('wallet')
    .execute();

export const findReceipts = (connection, purchaseIds) =>
  connection
    .selectFrom('purchases')
    .select(['id', 'receiptId', 'voidedAt'])
    .where('id', 'in', jsonList(connection, JSON.stringify(purchaseIds), 'text'))
    .execute();
