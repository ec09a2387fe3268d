import { sql } from 'kysely';
import { totalOf, totalOfColumn } from '#platform/database/query-helpers';

const within =
  (column, { start, end }) =>
  (eb) =>
    eb(column, '>=', start).and(column, '<', end);

const totalWhere = (condition, value) => totalOf(sql`case when ${condition} then ${value} end`);

const totalsOf = (columns) => columns.map((column) => totalOfColumn(column).as(column));

const EARNED_AND_SPENT = ['pointsEarned', 'cashbackEarned', 'cashbackUsed', 'discount'];

const BY_WALLET = ['points', 'cashback'].map((wallet) =>
  totalWhere(sql`wallet = ${sql.lit(wallet)}`, sql`amount`).as(wallet),
);

const salesIn = (connection, period) =>
  connection.selectFrom('purchases').where(within('soldAt', period)).where('voidedAt', 'is', null);

export const totalLedgerBefore = (connection, instant) =>
  connection
    .selectFrom('ledgerEntries')
    .select(BY_WALLET)
    .where('createdAt', '<', instant)
    .executeTakeFirst();

export async function totalMovements(connection, period) {
  const entries = connection.selectFrom('ledgerEntries').where(within('createdAt', period));
  // Most entries are earnings. They are summed apart, because SQLite sorts every row that it groups.
  const earned = await entries
    .select(BY_WALLET)
    .where('reason', '=', 'purchase')
    .executeTakeFirst();
  const others = await entries
    .select(['wallet', 'reason', totalOfColumn('amount').as('amount')])
    .where('reason', '!=', 'purchase')
    .groupBy(['wallet', 'reason'])
    .execute();
  const earnings = Object.entries(earned).filter(([, amount]) => amount !== 0);
  return [
    ...earnings.map(([wallet, amount]) => ({ wallet, reason: 'purchase', amount })),
    ...others,
  ];
}

/** What the vouchers that were active just before `instant` had cost. */
export function totalHeldBefore(connection, instant) {
  // A voucher does not store when it was cancelled, but its refund is in the ledger.
  const refundedLater = (eb) =>
    eb
      .selectFrom('ledgerEntries as entry')
      .select('entry.number')
      .whereRef('entry.memberId', '=', 'vouchers.memberId')
      .where('entry.createdAt', '>=', instant)
      .whereRef('entry.voucherId', '=', 'vouchers.id');
  return connection
    .selectFrom('vouchers')
    .select([
      totalOfColumn('pointsCost').as('points'),
      totalWhere(sql`source = 'cashback'`, sql`value`).as('cashback'),
    ])
    .where('createdAt', '<', instant)
    .where('expiresAt', '>=', instant)
    .where((eb) =>
      eb.or([
        eb('status', 'in', ['active', 'expired']),
        eb('usedAt', '>=', instant),
        eb('status', '=', 'cancelled').and(eb.exists(refundedLater(eb))),
      ]),
    )
    .executeTakeFirst();
}

export const totalSalesByUnit = (connection, period) =>
  salesIn(connection, period)
    .select((eb) => ['unitId', eb.fn.countAll().as('sales')])
    .select(totalsOf(['total', ...EARNED_AND_SPENT]))
    .groupBy('unitId')
    .execute();

/** By the unit that handed the money back. */
export const totalRefundsByUnit = (connection, period) =>
  connection
    .selectFrom('returns')
    .select(['unitId', totalOfColumn('refund').as('refunds')])
    .where(within('createdAt', period))
    .groupBy('unitId')
    .execute();

/** One row for each of the adjoining `months` that has sales, with its `index` among them. */
export function totalSalesByMonth(connection, months) {
  const cases = months.map(
    ({ end }, index) => sql`when "soldAt" < ${sql.lit(end)} then ${sql.lit(index)}`,
  );
  return salesIn(connection, { start: months[0].start, end: months.at(-1).end })
    .select(sql`case ${sql.join(cases, sql` `)} end`.as('index'))
    .select(totalsOf(EARNED_AND_SPENT))
    .groupBy('index')
    .execute();
}

/** The number of members at the end of each month, under the month's name. */
export const countMembersByMonth = (connection, months) =>
  connection
    .selectFrom('members')
    .select(
      months.map(({ month, end }) =>
        totalWhere(
          sql`"createdAt" < ${end} and ("deletedAt" is null or "deletedAt" >= ${end})`,
          sql`1`,
        ).as(month),
      ),
    )
    .executeTakeFirst();

export const hasMoreMembersThan = async (connection, count) =>
  Boolean(
    await connection.selectFrom('members').select('id').limit(1).offset(count).executeTakeFirst(),
  );

export async function findStoredReport(connection, name) {
  const row = await connection
    .selectFrom('storedReports')
    .select('report')
    .where('name', '=', name)
    .executeTakeFirst();
  return row && JSON.parse(row.report);
}

export const saveStoredReport = (tx, name, report) =>
  tx
    .insertInto('storedReports')
    .values({ name, report: JSON.stringify(report) })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ report: eb.ref('excluded.report') })),
    )
    .execute();
