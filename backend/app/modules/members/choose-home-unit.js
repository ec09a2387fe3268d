import { getUnit, NO_SUCH_UNIT } from '#modules/units';
import { conflict, notFound } from '#platform/errors';
import { updateMember } from './repository.js';
import { lockSignedIn } from './sign-in.js';

export async function chooseHomeUnit(club, member, unitId) {
  const unit = await getUnit(club, unitId);
  if (!unit) throw notFound(NO_SUCH_UNIT);
  if (!unit.active)
    throw conflict('unit_closed', `${unit.displayName} has closed. Choose another unit.`);
  return club.db.write(async (tx) => {
    await lockSignedIn(tx, member);
    return updateMember(tx, member.id, { homeUnitId: unit.id });
  });
}
