import { readClubSettings } from '#modules/club-settings';
import { DAY_MS } from '#platform/calendar';
import { newId } from '#platform/database/ids';
import { advisoryLock } from '#platform/database/statement';
import { ApiError } from '#platform/errors';
import { formatMoney } from '#platform/format-money';
import { insertHelpdeskAdjustment, totalHelpdeskAdjustments } from './repository.js';

const overLimit = (left) =>
  new ApiError(
    403,
    'over_helpdesk_limit',
    `That is over your limit for 24 hours, of which ${left} is left. Ask an owner.`,
  );

/** The limit is a sum for each person, so many small adjustments cannot add up to a large one. */
export async function countAgainstHelpdeskLimit(tx, club, admin, { points = 0, cashback = 0 }) {
  if (admin.role === 'owner') return;
  await advisoryLock(tx, `helpdesk limit ${admin.id}`);
  const now = club.clock.now();
  const limits = await readClubSettings(tx);
  const used = await totalHelpdeskAdjustments(tx, admin.id, now - DAY_MS);
  const wanted = { points: Math.abs(points), cashback: Math.abs(cashback) };

  const pointsLeft = Math.max(0, limits.helpdeskPointsLimit - used.points);
  const cashbackLeft = Math.max(0, limits.helpdeskCashbackLimit - used.cashback);
  if (wanted.points > pointsLeft) throw overLimit(`${pointsLeft} in points`);
  if (wanted.cashback > cashbackLeft) {
    throw overLimit(`${formatMoney(cashbackLeft, club.settings)} in cashback`);
  }
  await insertHelpdeskAdjustment(tx, { id: newId(), adminId: admin.id, ...wanted, createdAt: now });
}
