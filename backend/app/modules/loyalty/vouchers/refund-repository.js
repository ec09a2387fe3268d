/** The member's entries since `since` that gave a voucher's points back or let points expire. */
export const listPointsRefundsAndExpiries = (connection, memberId, since) =>
  connection
    .selectFrom('ledgerEntries')
    .select(['number', 'reason', 'amount', 'voucherId'])
    .where('memberId', '=', memberId)
    .where('createdAt', '>=', since)
    .where('wallet', '=', 'points')
    .where((eb) =>
      eb.or([
        eb('reason', '=', 'points_expired'),
        eb.and([eb('voucherId', 'is not', null), eb('amount', '>', 0)]),
      ]),
    )
    .execute();
