import { SumLine } from '@features/wallet/SumLine';
import { asDeduction, isZero } from '@features/wallet/wallet-text';
import { Card, QueryView, Row, RowGroup, Screen, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDay, formatTimestamp, formatDecimal } from '@shared/utils/format';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { usePurchase } from './history-queries';
import { ReturnedBadge } from './HistoryRows';

function Receipt({ purchase: { items, subtotal, discount, cashbackUsed, total } }) {
  const money = useMoney();
  return (
    <Card className="gap-3">
      {items.map(({ name, qty, unitPrice }, line) => (
        <SumLine
          key={line}
          label={name}
          value={qty > 1 ? `${formatDecimal(qty)} × ${money(unitPrice)}` : money(unitPrice)}
        />
      ))}
      {subtotal !== total && <SumLine label="Subtotal" value={money(subtotal)} total />}
      {!isZero(discount) && <SumLine label="Discount" value={asDeduction(discount, money)} />}
      {!isZero(cashbackUsed) && (
        <SumLine label="Cashback used" value={asDeduction(cashbackUsed, money)} />
      )}
      <SumLine label="Total paid" value={money(total)} total />
    </Card>
  );
}

function Return({ returned }) {
  const money = useMoney();
  const { date, unitName, items, refund, pointsReversed, cashbackReversed, cashbackRestored } =
    returned;
  return (
    <Section title={`Returned on ${formatDay(date)}`}>
      <Card className="gap-3">
        {items.map(({ name, qty }, line) => (
          <SumLine key={line} label={name} value={`× ${formatDecimal(qty)}`} />
        ))}
        <SumLine label="Refund" note={`At ${unitName}`} value={money(refund)} total />
        {!isZero(cashbackRestored) && (
          <SumLine label="Cashback given back" value={money(cashbackRestored, { signed: true })} />
        )}
        <SumLine label="Cashback taken back" value={money(cashbackReversed)} />
        <SumLine label="Points taken back" value={formatDecimal(pointsReversed)} />
      </Card>
    </Section>
  );
}

function Purchase({ purchase }) {
  const money = useMoney();
  const { unitName, date, receiptId, vouchers = [], returns = [] } = purchase;
  return (
    <>
      <View className="gap-1">
        <Text variant="heading">{unitName}</Text>
        <Text variant="small" tone="muted">
          {formatTimestamp(date)} · Receipt {receiptId}
        </Text>
        <ReturnedBadge purchase={purchase} />
      </View>
      <Receipt purchase={purchase} />
      <Section title="You earned">
        <Card className="gap-3">
          <SumLine label="Cashback" value={money(purchase.cashbackEarned)} tone="green" />
          <SumLine label="Points" value={formatDecimal(purchase.pointsEarned)} tone="green" />
        </Card>
      </Section>
      {vouchers.length > 0 && (
        <Section title="Vouchers used">
          <RowGroup>
            {vouchers.map(({ id, title }) => (
              <Row
                key={id}
                icon="ticket-percent-outline"
                title={title}
                onPress={() => router.push(`/voucher/${id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {returns.map((returned) => (
        <Return key={returned.id} returned={returned} />
      ))}
    </>
  );
}

export function PurchaseScreen() {
  const query = usePurchase(useLocalSearchParams().id);
  return (
    <Screen title="Purchase" back="/history" onRefresh={query.refetch}>
      <QueryView query={query}>{(purchase) => <Purchase purchase={purchase} />}</QueryView>
    </Screen>
  );
}
