import { isOutsideRewards } from '#modules/programme';

/** Both ends count: a campaign still runs at the very instant of `endsAt`. */
export function stageOf({ active, startsAt, endsAt }, now) {
  if (!active) return 'inactive';
  if (now < startsAt) return 'scheduled';
  return now > endsAt ? 'ended' : 'running';
}

export const isMembersFirst = ({ earlyAccessUntil }, now) =>
  earlyAccessUntil !== null && now < earlyAccessUntil;

/** Asked on every read, because a product can change after it was linked, and so can the programme. */
export const mayBePromoted = (product, programme) =>
  Boolean(product.active) && !product.requiresPrescription && !isOutsideRewards(programme, product);
