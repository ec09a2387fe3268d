import { formatDecimal } from '@shared/utils/format';
import { describeWorth } from './voucher-text';

/** "Points: 107 more for $5.00 off", after the best that they buy now. `types` come cheapest first. */
export function describeNextReward(types, { pointsBalance, homeUnitId }, money) {
  const usable = types.filter(({ unitId }) => !unitId || unitId === homeUnitId);
  const best = usable.filter(({ pointsCost }) => pointsCost <= pointsBalance).at(-1);
  const next = usable.find(({ pointsCost }) => pointsCost > pointsBalance);
  const parts = [
    best && `enough for ${describeWorth(best, money)}`,
    next &&
      `${formatDecimal(next.pointsCost - pointsBalance)} more for ${describeWorth(next, money)}`,
  ].filter(Boolean);
  return parts.length > 0 ? `Points: ${parts.join(', or ')}` : null;
}
