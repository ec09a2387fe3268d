import { BASIS_POINTS, shareOf, sum } from '#platform/arithmetic';
import { fold } from '#shared/text';

// The programme's rules, as pure functions.

const NO_BOOST = { pointsMultiplier: 1, cashbackBasisPoints: 0, title: null };

/** What stood at one unit at one instant: the programme's version, and the campaigns' boosts. */
export const rulesAt = ({ versions, boosts }, unitId, instant) => ({
  programme: versions.findLast(({ startsAt }) => startsAt <= instant) ?? versions[0],
  boosts: boosts.filter(
    ({ startsAt, endsAt, unitIds }) =>
      startsAt <= instant && instant <= endsAt && (unitIds.size === 0 || unitIds.has(unitId)),
  ),
});

export const isOutsideRewards = ({ excludedKeys }, { rewards, category }) =>
  !rewards || (excludedKeys.size > 0 && excludedKeys.has(fold(category)));

const bestBy = (figure, boosts) =>
  boosts.reduce((best, boost) => (boost[figure] > best[figure] ? boost : best), NO_BOOST);

/**
 * The terms on which goods `{id, category, rewards, requiresPrescription}` are sold. Goods that do
 * not earn have a multiplier and a rate of 0. Campaigns do not stack: the best of each counts.
 */
export function termsOf({ programme, boosts }, goods) {
  const { id, requiresPrescription } = goods;
  const outsideRewards = isOutsideRewards(programme, goods);
  const earns = !outsideRewards && (!requiresPrescription || programme.prescriptionsEarn);
  const offered =
    earns && !requiresPrescription
      ? boosts.filter(({ productIds }) => productIds.size === 0 || productIds.has(id))
      : [];
  const points = bestBy('pointsMultiplier', offered);
  const cashback = bestBy('cashbackBasisPoints', offered);
  const raised = cashback.cashbackBasisPoints > programme.cashbackBasisPoints;
  return {
    outsideRewards,
    cashbackPays: !outsideRewards && (!requiresPrescription || programme.cashbackPaysPrescriptions),
    pointsMultiplier: earns ? points.pointsMultiplier : 0,
    cashbackBasisPoints: earns ? (raised ? cashback : programme).cashbackBasisPoints : 0,
    campaign: raised ? cashback.title : points.title,
  };
}

/** What lines with those terms earn, when `paid` says what is left to pay for each. */
export function earningsOn(lines, paid, { pointsPerHundredUnits }) {
  const weighted = (figure) => sum(lines.map((line, index) => paid[index] * line[figure]));
  const wholeUnits = shareOf(weighted('pointsMultiplier'), 1, 100);
  return {
    pointsEarned: shareOf(wholeUnits, pointsPerHundredUnits, 100),
    cashbackEarned: shareOf(weighted('cashbackBasisPoints'), 1, BASIS_POINTS),
  };
}
