import { applyDueExpiry } from '#modules/loyalty';
import { presentMember } from '#modules/members';
import { getUnit } from '#modules/units';

/** The member as the API shows them: with expiry that is due applied, and with their home unit. */
export async function loadProfile(club, row) {
  const member = await applyDueExpiry(club, row);
  return presentMember(member, member.homeUnitId && (await getUnit(club, member.homeUnitId)));
}

export const startSession = async (club, member) => ({
  token: club.tokens.issue('member', member),
  member: await loadProfile(club, member),
});
