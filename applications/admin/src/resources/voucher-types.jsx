import { voucherTypeChanges } from '@pharmacy-club/shared/schemas/voucher-type';
import { Pill } from '../components/Pill.jsx';
import { choice, money, text, wholeNumber } from '../fields/plain-types.jsx';
import { oneOf, UNITS } from '../fields/record-picker.jsx';
import { formatMoney } from '../services/formats.js';

export const voucherTypes = {
  path: 'voucher-types',
  title: 'Voucher types',
  noun: 'voucher type',
  about: 'What members can get for their points. A change never touches vouchers that exist.',
  searchBy: 'title',
  deactivation: {
    effect: 'Members can no longer generate it. Vouchers that they hold stay valid.',
  },
  activeStatus: ({ unitClosed }) => (unitClosed ? <Pill tone="grey">Unit closed</Pill> : null),
  schema: voucherTypeChanges,
  fields: [
    { name: 'title', label: 'Title', type: text, column: 1 },
    {
      name: 'kind',
      label: 'Kind',
      type: choice({ percent: 'A percentage off', fixed: 'An amount off' }),
      dependsOn: ['value'],
      width: 4,
    },
    {
      name: 'value',
      label: 'Value',
      hint: 'The percentage, or the amount.',
      dependsOn: ['kind'],
      type: money,
      width: 4,
      column: 2,
      show: ({ kind, value }, club) =>
        kind === 'percent' ? `${Number(value)}%` : formatMoney(value, club),
    },
    {
      name: 'minPurchase',
      label: 'Minimum purchase',
      type: money,
      optional: true,
      width: 4,
      column: 4,
    },
    { name: 'pointsCost', label: 'Cost in points', type: wholeNumber, width: 4, column: 3 },
    { name: 'validityDays', label: 'Days valid', type: wholeNumber, width: 4, column: 5 },
    {
      name: 'unitId',
      label: 'Unit',
      hint: 'Left empty, its vouchers work at every unit.',
      type: oneOf(UNITS),
      optional: true,
      column: 6,
      toForm: ({ unitId, unitName }) => (unitId ? { id: unitId, name: unitName } : null),
      show: ({ unitName }) => unitName ?? 'All',
    },
  ],
};
