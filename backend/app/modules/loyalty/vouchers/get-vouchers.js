import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { applyDueExpiry } from '../ledger/expiry.js';
import { presentVoucher } from './present.js';
import { findVoucher, listVouchers } from './repository.js';

export async function requireOwnVoucher(connection, member, id) {
  const voucher = await findVoucher(connection, member.id, id);
  if (!voucher) throw notFound('There is no such voucher.');
  return voucher;
}

export async function getVoucher(club, member, id) {
  await applyDueExpiry(club, member);
  return presentVoucher(await requireOwnVoucher(club.db.read, member, id));
}

export async function getVouchers(club, member, query) {
  await applyDueExpiry(club, member);
  const vouchers = await listVouchers(club.db.read, member.id, query);
  return toPage(vouchers, query.limit, ({ createdAt, id }) => [createdAt, id], presentVoucher);
}
