import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { readAfterExpiry } from '../ledger/expiry.js';
import { withPointsRefunds } from './points-refunds.js';
import { presentVoucher } from './present.js';
import { findVoucher, listVouchers } from './repository.js';

export async function requireOwnVoucher(connection, member, id) {
  const voucher = await findVoucher(connection, member.id, id);
  if (!voucher) throw notFound('There is no such voucher.');
  return voucher;
}

const readVouchers = (club, member, find) =>
  readAfterExpiry(club, member, async (connection) =>
    withPointsRefunds(connection, await find(connection), club.clock.now()),
  );

export async function getVoucher(club, member, id) {
  const [voucher] = await readVouchers(club, member, async (connection) => [
    await requireOwnVoucher(connection, member, id),
  ]);
  return presentVoucher(voucher);
}

export async function getVouchers(club, member, query) {
  const vouchers = await readVouchers(club, member, (connection) =>
    listVouchers(connection, member.id, query),
  );
  return toPage(vouchers, query.limit, ({ createdAt, id }) => [createdAt, id], presentVoucher);
}
