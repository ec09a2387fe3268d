/** Both ends count: a campaign still runs at the very instant of `endsAt`. */
export function stageOf({ active, startsAt, endsAt }, now) {
  if (!active) return 'inactive';
  if (now < startsAt) return 'scheduled';
  return now > endsAt ? 'ended' : 'running';
}

export const isMembersFirst = ({ earlyAccessUntil }, now) =>
  earlyAccessUntil !== null && now < earlyAccessUntil;

/** Asked on every read, because a product can come to need a prescription after it was linked. */
export const mayBePromoted = ({ active, requiresPrescription }) =>
  Boolean(active) && !requiresPrescription;
