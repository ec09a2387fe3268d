import { isOutsideRewards } from '#modules/programme';

/** Both ends count: a campaign still runs at the very instant of `endsAt`. */
export function stageOf({ active, startsAt, endsAt, unitIds }, now, closedUnitIds) {
  if (!active) return 'inactive';
  if (now > endsAt) return 'ended';
  if (unitIds.length > 0 && unitIds.every((id) => closedUnitIds.has(id))) return 'units_closed';
  return now < startsAt ? 'scheduled' : 'running';
}

export const isMembersFirst = ({ earlyAccessUntil }, now) =>
  earlyAccessUntil !== null && now < earlyAccessUntil;

/** Asked on every read, because a product can change after it was linked, and so can the programme. */
export const mayBePromoted = (product, programme) =>
  Boolean(product.active) && !product.requiresPrescription && !isOutsideRewards(programme, product);
