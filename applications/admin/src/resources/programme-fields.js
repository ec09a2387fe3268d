import { categories } from '../fields/categories.jsx';
import { rate, yesNo } from '../fields/plain-types.jsx';

const shownYesNo = { ...yesNo, show: (value) => (value ? 'Yes' : 'No') };

export const PROGRAMME_FIELDS = [
  {
    name: 'pointsPerUnit',
    label: 'Points rate',
    hint: 'Points for each whole unit of currency paid.',
    type: rate,
    width: 6,
  },
  {
    name: 'cashbackPercent',
    label: 'Cashback %',
    hint: 'Of what is paid, rounded down.',
    type: rate,
    width: 6,
  },
  {
    name: 'prescriptionsEarn',
    label: 'Prescriptions earn',
    hint: 'Campaigns and points vouchers never apply to them.',
    type: shownYesNo,
  },
  { name: 'cashbackPaysPrescriptions', label: 'Cashback pays for prescriptions', type: shownYesNo },
  {
    name: 'excludedCategories',
    label: 'Categories outside rewards',
    hint: 'Their products earn nothing, take no voucher, and are never shown in a campaign.',
    type: categories,
    optional: true,
  },
];
