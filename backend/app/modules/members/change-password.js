import { confirmPassword, hashPassword } from '#platform/passwords';
import { updateMember } from './repository.js';
import { endSignIns, lockSignedIn } from './sign-in.js';

export const savePassword = async (tx, club, member, passwordHash) =>
  updateMember(tx, member.id, { passwordHash, ...(await endSignIns(tx, club, member)) });

export async function changePassword(club, member, { currentPassword, password }, address) {
  await confirmPassword(club, member, {
    password: currentPassword,
    address,
    field: 'currentPassword',
  });
  const passwordHash = await hashPassword(password);
  return club.db.write(async (tx) =>
    savePassword(tx, club, await lockSignedIn(tx, member), passwordHash),
  );
}
