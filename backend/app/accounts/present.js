import { toInstant } from '#backend/http/answers';
import { settleDueExpiry } from '#backend/ledger/expiry';
import { showUnit } from '#backend/units/show-unit';
import { toDecimal } from '#shared/money';

export async function presentMember(club, row) {
  const member = await settleDueExpiry(club, row);
  return {
    id: member.id,
    authUserId: member.id,
    memberNumber: member.memberNumber,
    name: member.name,
    email: member.email,
    birthDate: member.birthDate,
    taxId: member.taxId,
    homeUnitId: member.homeUnitId,
    homeUnit: member.homeUnitId && (await showUnit(club, member.homeUnitId)),
    pointsBalance: member.pointsBalance,
    cashbackBalance: toDecimal(member.cashbackBalance),
    cashbackEarnedTotal: toDecimal(member.cashbackEarnedTotal),
    campaignPushOptIn: member.campaignPushOptIn === 1,
    revision: member.revision,
    createdAt: toInstant(member.createdAt),
  };
}

export const presentSignedIn = async (club, member) => ({
  token: club.tokens.issue('member', member),
  member: await presentMember(club, member),
});
