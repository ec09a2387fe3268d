import { retireMemberNumber } from './card-numbers.js';
import { updateMember } from './repository.js';
import { endSignIns } from './sign-in.js';

const ERASED = {
  memberNumber: null,
  name: null,
  email: null,
  passwordHash: null,
  birthDate: null,
  taxId: null,
  taxIdKey: null,
  homeUnitId: null,
  campaignPushOptIn: 0,
};

export async function eraseMember(tx, club, member) {
  await retireMemberNumber(tx, member.memberNumber);
  return updateMember(tx, member.id, {
    ...ERASED,
    ...(await endSignIns(tx, club, member)),
    deletedAt: club.clock.now(),
  });
}
