import { Card } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDecimal } from '@shared/utils/format';
import { SumLine } from './SumLine';
import { isZero } from './wallet-text';

const EARNED = [
  { name: 'purchases', label: 'Earned on purchases', tone: 'green', always: true },
  { name: 'missedReceipts', label: 'Receipts that we added', tone: 'green' },
  { name: 'carriedOver', label: 'From your earlier card', tone: 'green' },
  { name: 'returns', label: 'Returns', note: 'What the returned goods had earned' },
  { name: 'voids', label: 'Cancelled sales', note: 'Rung up at the till, but never paid' },
];
const ADJUSTED = { name: 'adjusted', label: 'Adjusted by the club', signed: true };
const HELD = { name: 'held', label: 'In active vouchers' };

const CASHBACK_USED = [
  ADJUSTED,
  {
    name: 'withheld',
    label: 'Repaid from refunds',
    note: 'Kept from a refund, for cashback already spent',
    signed: true,
  },
  { name: 'spentEarlier', label: 'Spent with your earlier card' },
  { name: 'spent', label: 'Spent', note: 'At the till', always: true },
  { ...HELD, note: 'Comes back if unused' },
];
const POINTS_USED = [
  ADJUSTED,
  { name: 'spent', label: 'Spent on vouchers' },
  { name: 'expired', label: 'Expired' },
  HELD,
];

const moved = (lines, amounts) =>
  lines.filter(({ name, always }) => always || !isZero(amounts[name] ?? 0));

function Lines({ lines, amounts, format }) {
  return moved(lines, amounts).map(({ name, label, note, tone, signed }) => (
    <SumLine
      key={name}
      label={label}
      note={note}
      tone={tone}
      value={`${signed && amounts[name] > 0 ? '+' : ''}${format(amounts[name])}`}
    />
  ));
}

// A summary that an older app saved has no breakdown, and its `earned` is net of returns.
const savedAmounts = ({ adjusted, spent, held }) => ({
  adjusted,
  spent: isZero(spent) ? spent : `-${spent}`,
  held: `-${held}`,
});

export function CashbackBreakdown({ summary }) {
  const money = useMoney();
  const amounts = summary.breakdown?.cashback ?? savedAmounts(summary);
  const earned = summary.breakdown ? moved(EARNED, amounts) : [];
  const itemised = earned.length > 1;
  return (
    <Card testID="cashback-breakdown" className="gap-3">
      {itemised && <Lines lines={earned} amounts={amounts} format={money} />}
      <SumLine label="Total earned" value={money(summary.earned)} tone="green" total={itemised} />
      <Lines lines={CASHBACK_USED} amounts={amounts} format={money} />
      <SumLine label="Remaining" value={money(summary.balance)} tone="blue" total />
    </Card>
  );
}

/** `amounts` is missing from a summary that an older app saved. */
export function PointsBreakdown({ amounts, balance, note }) {
  return (
    <Card testID="points-breakdown" className="gap-3">
      {amounts && (
        <Lines lines={[...EARNED, ...POINTS_USED]} amounts={amounts} format={formatDecimal} />
      )}
      <SumLine
        label="To spend"
        note={note}
        value={formatDecimal(balance)}
        tone="blue"
        total={Boolean(amounts)}
      />
    </Card>
  );
}
