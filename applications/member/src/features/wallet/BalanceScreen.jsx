import { Button, Card, QueryView, Screen, Section, Text } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDecimal } from '@shared/utils/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { BelowZeroNotice } from './BelowZeroNotice';
import { MonthChart } from './MonthChart';
import { SumLine } from './SumLine';
import { cashbackSummaryQuery, refreshWalletAndDetails, useWallet } from './wallet-query';
import { asDeduction, describeExpiry, describeRates, isZero } from './wallet-text';

function CashbackSum({ summary: { earned, adjusted, spent, held, balance } }) {
  const money = useMoney();
  return (
    <Card className="gap-3">
      <SumLine label="Earned" note="On all your purchases" value={money(earned)} tone="green" />
      {!isZero(adjusted) && (
        <SumLine label="Adjusted by the club" value={money(adjusted, { signed: true })} />
      )}
      <SumLine label="Spent" note="At the till" value={asDeduction(spent, money)} />
      {!isZero(held) && (
        <SumLine
          label="In active vouchers"
          note="Comes back if unused"
          value={asDeduction(held, money)}
        />
      )}
      <SumLine label="Remaining" value={money(balance)} tone="blue" total />
    </Card>
  );
}

function PointsSum({ wallet: { pointsBalance, pointsHeld, nextExpiry } }) {
  return (
    <Section title="Points">
      <Card className="gap-3">
        <SumLine
          label="To spend"
          note={nextExpiry && describeExpiry(nextExpiry)}
          value={formatDecimal(pointsBalance)}
          tone="blue"
        />
        {pointsHeld > 0 && <SumLine label="In active vouchers" value={formatDecimal(pointsHeld)} />}
      </Card>
    </Section>
  );
}

export function BalanceScreen() {
  const queryClient = useQueryClient();
  const { data: wallet } = useWallet();
  const rates = describeRates(useClub(), useMoney());
  const query = useQuery(cashbackSummaryQuery);
  return (
    <Screen title="Your balance" onRefresh={() => refreshWalletAndDetails(queryClient)}>
      {wallet && <BelowZeroNotice wallet={wallet} />}
      <QueryView query={query}>
        {(summary) => (
          <>
            <Section title="Cashback">
              <CashbackSum summary={summary} />
            </Section>
            <Section title="Earned by month">
              <MonthChart months={summary.months} />
            </Section>
          </>
        )}
      </QueryView>
      {wallet && <PointsSum wallet={wallet} />}
      <Text variant="small" tone="muted">
        {rates && `You earn ${rates}, on what you pay after vouchers. `}
        Points last 12 months, and the oldest are spent first. Cashback does not expire.
      </Text>
      <Button
        label="See every transaction"
        variant="outlined"
        icon="history"
        onPress={() => router.push('/history?show=ledger')}
      />
    </Screen>
  );
}
