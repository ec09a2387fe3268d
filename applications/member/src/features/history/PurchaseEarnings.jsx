import { SumLine } from '@features/wallet/SumLine';
import { Card, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDecimal } from '@shared/utils/format';
import { View } from 'react-native';
import { describeAmounts, describeLineRates } from './purchase-text';

function LineEarning({ item }) {
  const money = useMoney();
  const { cashback, points, noEarningReason } = item.earning;
  return (
    <View accessible>
      <Text>{item.name}</Text>
      <Text variant="small" weight="medium" tone={noEarningReason ? 'ink' : 'green'}>
        {noEarningReason ? 'Earned nothing' : describeAmounts(cashback, points, money)}
      </Text>
      <Text variant="small" tone="muted">
        {describeLineRates(item, money)}
      </Text>
    </View>
  );
}

/** A purchase that an older app saved has no earnings by line, and does not say what was kept. */
export function PurchaseEarnings({ purchase }) {
  const money = useMoney();
  const { cashbackEarned, pointsEarned, cashbackKept, pointsKept, returned } = purchase;
  const items = purchase.items.filter(({ earning }) => earning);
  const reduced = returned !== 'none' && cashbackKept !== undefined;
  const earned = { tone: reduced ? 'ink' : 'green', strong: !reduced };
  return (
    <Section title="You earned">
      <Card className="gap-3">
        {items.length === 1 ? (
          <Text variant="small" tone="muted">
            {describeLineRates(items[0], money)}
          </Text>
        ) : (
          items.map((item, line) => <LineEarning key={line} item={item} />)
        )}
        <SumLine
          label="Cashback"
          value={money(cashbackEarned)}
          total={items.length > 0}
          {...earned}
        />
        <SumLine label="Points" value={formatDecimal(pointsEarned)} {...earned} />
        {reduced && (
          <>
            <SumLine
              label="Cashback kept"
              note="After returns"
              value={money(cashbackKept)}
              tone="green"
              total
            />
            <SumLine label="Points kept" value={formatDecimal(pointsKept)} tone="green" strong />
          </>
        )}
      </Card>
    </Section>
  );
}
