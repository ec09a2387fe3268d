import { SumLine } from '@features/wallet/SumLine';
import { useClubDates } from '@features/wallet/useClubDates';
import { asDeduction, isZero } from '@features/wallet/wallet-text';
import { Card, Section } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDecimal, formatPoints } from '@shared/utils/format';

export function PurchaseReturn({ returned }) {
  const money = useMoney();
  const dates = useClubDates();
  const { date, unitName, items, refund, withheld = '0.00', cashbackRestored } = returned;
  const { cashbackReversed, pointsReversed, pointsExpired } = returned;
  return (
    <Section title={`Returned on ${dates.day(date)}`}>
      <Card className="gap-3">
        {items.map(({ name, qty }, line) => (
          <SumLine key={line} label={name} value={`× ${formatDecimal(qty)}`} />
        ))}
        {!isZero(withheld) && (
          <SumLine
            label="Kept from the refund"
            note="You had already spent the cashback that these goods earned"
            value={asDeduction(withheld, money)}
          />
        )}
        <SumLine label="Refund" note={`At ${unitName}`} value={money(refund)} total />
        {!isZero(cashbackRestored) && (
          <SumLine label="Cashback given back" value={money(cashbackRestored, { signed: true })} />
        )}
        <SumLine label="Cashback taken back" value={money(cashbackReversed)} />
        <SumLine
          label="Points taken back"
          note={pointsExpired > 0 && `Another ${formatPoints(pointsExpired)} had already expired`}
          value={formatDecimal(pointsReversed)}
        />
      </Card>
    </Section>
  );
}
