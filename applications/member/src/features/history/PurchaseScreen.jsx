import { describeUse } from '@features/vouchers/voucher-outcome';
import { SumLine } from '@features/wallet/SumLine';
import { useClubDates } from '@features/wallet/useClubDates';
import { asDeduction, isZero } from '@features/wallet/wallet-text';
import {
  Badge,
  Card,
  EmptyState,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDecimal } from '@shared/utils/format';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { usePurchase } from './history-queries';
import { ReturnedBadge } from './HistoryRows';
import { PurchaseEarnings } from './PurchaseEarnings';
import { PurchaseReturn } from './PurchaseReturn';

function Line({ item: { name, qty, unitPrice, discount = '0.00' } }) {
  const money = useMoney();
  return (
    <>
      <SumLine
        label={name}
        value={qty > 1 ? `${formatDecimal(qty)} × ${money(unitPrice)}` : money(unitPrice)}
      />
      {!isZero(discount) && <SumLine label="Reduced by" value={asDeduction(discount, money)} />}
    </>
  );
}

function Receipt({ purchase: { items, subtotal, discount, cashbackUsed, total } }) {
  const money = useMoney();
  return (
    <Card className="gap-3">
      {items.map((item, line) => (
        <Line key={line} item={item} />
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

function Purchase({ purchase }) {
  const money = useMoney();
  const dates = useClubDates();
  const { unitName, date, receiptId, vouchers = [], returns = [] } = purchase;
  return (
    <>
      <View className="gap-1">
        <Text variant="heading">{unitName}</Text>
        <Text variant="small" tone="muted">
          {dates.timestamp(date)} · Receipt {receiptId}
        </Text>
        {purchase.addedByStaff && <Badge label="Added by our staff" icon="account-check-outline" />}
        <ReturnedBadge purchase={purchase} />
      </View>
      <Receipt purchase={purchase} />
      <PurchaseEarnings purchase={purchase} />
      {vouchers.length > 0 && (
        <Section title="Vouchers used">
          <RowGroup>
            {vouchers.map((voucher) => (
              <Row
                key={voucher.id}
                icon="ticket-percent-outline"
                title={voucher.title}
                subtitle={describeUse(voucher, money)}
                onPress={() => router.push(`/voucher/${voucher.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {returns.map((returned) => (
        <PurchaseReturn key={returned.id} returned={returned} />
      ))}
    </>
  );
}

export function PurchaseScreen() {
  const query = usePurchase(useLocalSearchParams().id);
  return (
    <Screen title="Purchase" back="/history" onRefresh={query.refetch}>
      {query.error?.status === 404 && query.data ? (
        <EmptyState
          icon="receipt-text-remove-outline"
          title="This sale was cancelled"
          message="The till cancelled it, so what it earned was taken back."
        />
      ) : (
        <QueryView query={query}>{(purchase) => <Purchase purchase={purchase} />}</QueryView>
      )}
    </Screen>
  );
}
