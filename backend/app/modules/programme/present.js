import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';

export const presentProgramme = (version) => ({
  pointsPerUnit: version.pointsPerHundredUnits / 100,
  cashbackPercent: version.cashbackBasisPoints / 100,
  prescriptionsEarn: version.prescriptionsEarn,
  cashbackPaysPrescriptions: version.cashbackPaysPrescriptions,
  excludedCategories: version.excludedCategories,
});

export const presentVersion = (version) => ({
  id: String(version.number),
  ...presentProgramme(version),
  startsAt: toInstant(version.startsAt || null),
  changedBy: version.changedBy,
});

function noEarningReason({ outsideRewards, pointsMultiplier, paid }) {
  if (outsideRewards) return 'outside_rewards';
  if (pointsMultiplier === 0) return 'prescription';
  return paid === 0 ? 'nothing_to_pay' : null;
}

export const presentEarning = (line, { pointsPerHundredUnits }) => ({
  points: line.pointsEarned,
  cashback: toDecimal(line.cashbackEarned),
  pointsPerUnit: (pointsPerHundredUnits * line.pointsMultiplier) / 100,
  pointsMultiplier: line.pointsMultiplier,
  cashbackPercent: line.cashbackBasisPoints / 100,
  campaign: line.campaign,
  noEarningReason: noEarningReason(line),
  cashbackPays: line.cashbackPays,
});
