import { Button, QueryView, Screen, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { BelowZeroNotice } from './BelowZeroNotice';
import { CashbackBreakdown, PointsBreakdown } from './Breakdown';
import { MonthChart } from './MonthChart';
import { describeCashbackUse, describeEarning } from './programme-text';
import { useProgramme } from './useProgramme';
import { cashbackSummaryQuery, refreshWalletAndDetails, useWallet } from './wallet-query';
import { describeExpiry } from './wallet-text';

export function BalanceScreen() {
  const queryClient = useQueryClient();
  const { data: wallet } = useWallet();
  const money = useMoney();
  const programme = useProgramme();
  const query = useQuery(cashbackSummaryQuery);
  const points = query.data?.breakdown?.points;
  return (
    <Screen title="Your balance" onRefresh={() => refreshWalletAndDetails(queryClient)}>
      {wallet && <BelowZeroNotice wallet={wallet} />}
      <QueryView query={query}>
        {(summary) => (
          <>
            <Section title="Cashback">
              <CashbackBreakdown summary={summary} />
            </Section>
            <Section title="Earned by month">
              <MonthChart months={summary.months} />
            </Section>
          </>
        )}
      </QueryView>
      {wallet && (
        <Section title="Points">
          <PointsBreakdown
            amounts={points}
            balance={points?.balance ?? wallet.pointsBalance}
            note={wallet.nextExpiry && describeExpiry(wallet.nextExpiry)}
          />
        </Section>
      )}
      <Text variant="small" tone="muted">
        {`${describeEarning(programme, money)} ${describeCashbackUse(programme)}`.trim()}
      </Text>
      <Text variant="small" tone="muted">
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
