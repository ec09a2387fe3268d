import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';
import { isClaimed } from './consent.js';

export const presentMember = (member, homeUnit) => ({
  id: member.id,
  authUserId: member.id,
  memberNumber: member.memberNumber,
  name: member.name,
  email: member.email,
  birthDate: member.birthDate,
  taxId: member.taxId,
  claimed: isClaimed(member),
  homeUnitId: member.homeUnitId,
  homeUnit,
  pointsBalance: member.pointsBalance,
  cashbackBalance: toDecimal(member.cashbackBalance),
  cashbackEarnedTotal: toDecimal(member.cashbackEarnedTotal),
  campaignPushOptIn: member.campaignPushOptIn === 1,
  revision: member.revision,
  createdAt: toInstant(member.createdAt),
});
