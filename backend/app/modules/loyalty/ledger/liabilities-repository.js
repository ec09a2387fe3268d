import { sql } from 'kysely';
import { newId } from '#platform/database/ids';
import { newestFirst, totalOf, totalOfColumn } from '#platform/database/query-helpers';
import { isActive } from '../vouchers/repository.js';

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

export async function totalLiabilities(connection) {
  const balances = await connection
    .selectFrom('members')
    .select([
      credit('pointsBalance').as('points'),
      credit('cashbackBalance').as('cashback'),
      debt('pointsBalance').as('pointsDebt'),
      debt('cashbackBalance').as('cashbackDebt'),
    ])
    .executeTakeFirst();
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
