import { formatDecimal, formatPoints } from '@shared/utils/format';

// Every sentence that states a rate or an exclusion. A programme that an older app saved has only
// the rates, and one that has never loaded has nothing, so nothing is said of it.

const isKnown = (programme) => programme.cashbackPercent !== undefined;

/** "3% cashback, and 1 point for every $1.00", or null when nothing is earned. */
export const describeRates = ({ cashbackPercent, pointsPerUnit }, money) =>
  [
    cashbackPercent > 0 && `${formatDecimal(cashbackPercent)}% cashback`,
    pointsPerUnit > 0 && `${formatPoints(pointsPerUnit)} for every ${money('1.00')}`,
  ]
    .filter(Boolean)
    .join(', and ') || null;

/** "prescriptions, Infant formula or anything marked as outside rewards" */
function listExclusions({ excludedCategories = [] }, { prescriptions }) {
  const named = [...(prescriptions ? ['prescriptions'] : []), ...excludedCategories].join(', ');
  return `${named ? `${named} or ` : ''}anything marked as outside rewards`;
}

export function describeEarning(programme, money) {
  const rates = describeRates(programme, money);
  if (!rates) return '';
  const prescriptions = programme.prescriptionsEarn === false;
  return `You earn ${rates}, on what you pay after vouchers. Nothing is earned on ${listExclusions(programme, { prescriptions })}.`;
}

export function describeCashbackUse(programme) {
  if (!isKnown(programme)) return '';
  const prescriptions = programme.cashbackPaysPrescriptions === false;
  const exclusions = listExclusions(programme, { prescriptions });
  return prescriptions
    ? `Cashback does not pay for ${exclusions}.`
    : `Cashback pays for prescriptions too, but not for ${exclusions}.`;
}

export const describeDiscountUse = (programme) =>
  `It does not apply to ${listExclusions(programme, { prescriptions: true })}.`;

/** The headline for someone who has not joined yet. */
export function describeCashbackOffer({ cashbackPercent, prescriptionsEarn, excludedCategories }) {
  if (!(cashbackPercent > 0)) return 'Benefits when you shop';
  const exceptions = prescriptionsEarn === false || excludedCategories?.length > 0;
  return `${formatDecimal(cashbackPercent)}% cashback on ${exceptions ? 'eligible products' : 'your shopping'}`;
}
