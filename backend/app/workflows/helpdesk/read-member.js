import { getVouchers } from '#modules/loyalty';
import { getMember } from '#modules/members';
import { getPurchase } from '#modules/sales';
import { exportMember } from '#workflows/member-export';
import { presentExportToStaff, presentPurchaseToStaff, presentVoucherToStaff } from './present.js';
import { findPrescriptionSkus } from './repository.js';

export const getPurchaseForStaff = async (club, memberId, id) =>
  presentPurchaseToStaff(await getPurchase(club, await getMember(club, memberId), id));

export async function getActiveVouchersForStaff(club, memberId) {
  const member = await getMember(club, memberId);
  const page = await getVouchers(club, member, { status: ['active'], limit: 100 });
  return { ...page, items: page.items.map(presentVoucherToStaff) };
}

export async function exportMemberForStaff(club, memberId) {
  const data = await exportMember(club, await getMember(club, memberId));
  const skus = [...data.favourites, ...data.stockWatches].map(({ sku }) => sku);
  return presentExportToStaff(data, await findPrescriptionSkus(club.db.read, skus));
}
