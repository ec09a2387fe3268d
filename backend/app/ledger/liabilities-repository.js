import { sql } from 'kysely';
import { newId } from '#backend/db/ids';
import { isActive } from '#backend/vouchers/repository';
import { newestFirst, totalOf, totalOfColumn } from './sql.js';

export async function recordWriteOff(tx, writeOff) {
  if (writeOff.points === 0 && writeOff.cashback === 0) return;
  await tx
    .insertInto('writeOffs')
    .values({ id: newId(), ...writeOff })
    .execute();
}

export const listWriteOffs = (session, page) =>
  newestFirst(session.selectFrom('writeOffs').selectAll(), ['createdAt', 'id'], page);

const credit = (column) =>
  totalOf(sql`case when ${sql.ref(column)} > 0 then ${sql.ref(column)} end`);
const debt = (column) =>
  totalOf(sql`case when ${sql.ref(column)} < 0 then -${sql.ref(column)} end`);

export async function totalLiabilities(session) {
  const balances = await session
    .selectFrom('members')
    .select([
      credit('pointsBalance').as('points'),
      credit('cashbackBalance').as('cashback'),
      debt('pointsBalance').as('pointsDebt'),
      debt('cashbackBalance').as('cashbackDebt'),
    ])
    .executeTakeFirst();
  const held = await session
    .selectFrom('vouchers')
    .select([
      totalOfColumn('pointsCost').as('pointsHeld'),
      totalOf(sql`case when source = 'cashback' then value end`).as('cashbackHeld'),
    ])
    .where(isActive)
    .executeTakeFirst();
  const writtenOff = await session
    .selectFrom('writeOffs')
    .select([
      totalOfColumn('points').as('pointsWrittenOff'),
      totalOfColumn('cashback').as('cashbackWrittenOff'),
    ])
    .executeTakeFirst();
  return { ...balances, ...held, ...writtenOff };
}
