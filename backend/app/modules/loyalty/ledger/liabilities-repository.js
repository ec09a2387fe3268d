import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { newId } from '#platform/database/ids';
import { newestFirst, totalOf, totalOfColumn } from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';
import { isActive } from '../vouchers/repository.js';

const MEMBERS_AT_A_TIME = 10_000;

export async function recordWriteOff(tx, writeOff) {
  if (writeOff.points === 0 && writeOff.cashback === 0) return;
  await tx
    .insertInto('writeOffs')
    .values({ id: newId(), ...writeOff })
    .execute();
}

export const listWriteOffs = (connection, page) =>
  newestFirst(connection.selectFrom('writeOffs').selectAll(), ['createdAt', 'id'], page);

const credit = (column) =>
  totalOf(sql`case when ${sql.ref(column)} > 0 then ${sql.ref(column)} end`);
const debt = (column) =>
  totalOf(sql`case when ${sql.ref(column)} < 0 then -${sql.ref(column)} end`);

const totalSomeBalances = statement((db, { after }) =>
  db
    .selectFrom(
      db
        .selectFrom('members')
        .select(['id', 'pointsBalance', 'cashbackBalance'])
        .where('id', '>', after)
        .orderBy('id')
        .limit(MEMBERS_AT_A_TIME)
        .as('some'),
    )
    .select((eb) => [
      eb.fn.max('id').as('last'),
      credit('pointsBalance').as('points'),
      credit('cashbackBalance').as('cashback'),
      debt('pointsBalance').as('pointsDebt'),
      debt('cashbackBalance').as('cashbackDebt'),
    ]),
).first;

/** In steps, because SQLite holds up every other request for as long as a query runs. */
async function totalBalances(connection) {
  const totals = {};
  for (let after = ''; after !== null; await setImmediate()) {
    const { last, ...figures } = await totalSomeBalances(connection, { after });
    for (const [name, figure] of Object.entries(figures))
      totals[name] = (totals[name] ?? 0) + figure;
    after = last;
  }
  return totals;
}

/** `connection` must be a snapshot. */
export async function totalLiabilities(connection) {
  const balances = await totalBalances(connection);
  const held = await connection
    .selectFrom('vouchers')
    .select([
      totalOfColumn('pointsCost').as('pointsHeld'),
      totalOf(sql`case when source = 'cashback' then value end`).as('cashbackHeld'),
    ])
    .where(isActive)
    .executeTakeFirst();
  const writtenOff = await connection
    .selectFrom('writeOffs')
    .select([
      totalOfColumn('points').as('pointsWrittenOff'),
      totalOfColumn('cashback').as('cashbackWrittenOff'),
    ])
    .executeTakeFirst();
  return { ...balances, ...held, ...writtenOff };
}
