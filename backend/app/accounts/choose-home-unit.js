import { conflict, notFound } from '#backend/http/refusal';
import { showUnit } from '#backend/units/show-unit';
import { updateMember } from './repository.js';
import { lockSignedIn } from './sign-in.js';

export async function chooseHomeUnit(club, member, unitId) {
  const unit = await showUnit(club, unitId);
  if (!unit) throw notFound('There is no such unit.');
  if (!unit.active) throw conflict('unit_closed', `${unit.name} has closed. Choose another unit.`);
  return club.db.write(async (tx) => {
    await lockSignedIn(tx, member);
    return updateMember(tx, member.id, { homeUnitId: unit.id });
  });
}
