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

export const eraseMember = async (tx, club, member) =>
  updateMember(tx, member.id, {
    ...ERASED,
    ...(await endSignIns(tx, club, member)),
    deletedAt: club.clock.now(),
  });
