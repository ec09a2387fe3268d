import { cashbackSummaryQuery } from '@features/wallet/wallet-query';
import { isZero } from '@features/wallet/wallet-text';
import { itemsOf } from '@shared/api/lists';
import {
  Chip,
  ChipRow,
  EmptyState,
  List,
  QueryView,
  Screen,
  Segments,
  Text,
} from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useMoney } from '@shared/hooks/useMoney';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useMember } from '@shared/session/member';
import { formatMonth } from '@shared/utils/format';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useHistory } from './history-queries';
import { EntryRow, PurchaseRow } from './HistoryRows';
import { monthsOfMembership } from './months';

const SEGMENTS = [
  { value: 'purchases', label: 'Purchases' },
  { value: 'ledger', label: 'Points/Cashback' },
];
const LISTS = {
  purchases: { Row: PurchaseRow, icon: 'receipt-text-outline', nothing: 'No purchases' },
  ledger: { Row: EntryRow, icon: 'swap-vertical', nothing: 'No transactions' },
};

function MonthFilter({ month, onChange }) {
  const { createdAt } = useMember();
  const timeZone = useClub((club) => club.timeZone);
  return (
    <ChipRow className="my-3">
      {[null, ...monthsOfMembership(createdAt, Date.now(), timeZone)].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={option ? formatMonth(option) : 'All months'}
          selected={option === month}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

/** The part of the total earned that no purchase in the list accounts for. */
function CarriedOver() {
  const money = useMoney();
  const amount = useQuery(cashbackSummaryQuery).data?.breakdown?.cashback.carriedOver;
  if (!amount || isZero(amount)) return null;
  return <Footnote>Your total earned includes {money(amount)} from your earlier card.</Footnote>;
}

function Footnote({ children }) {
  return (
    <Text variant="small" tone="muted" className="p-3 text-center">
      {children}
    </Text>
  );
}

function HistoryList({ list, month, onClearMonth }) {
  const { Row, icon, nothing } = LISTS[list];
  const query = useHistory(list, month);
  const pull = usePullToRefresh(query.refetch);
  const empty = month ? (
    <EmptyState
      icon={icon}
      title={`${nothing} in ${formatMonth(month)}`}
      action={{ label: 'Show all months', onPress: onClearMonth }}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={`${nothing} yet`}
      message="Show your member card when you pay, and what you earn appears here."
      action={{ label: 'Show my card', onPress: () => router.push('/card') }}
    />
  );

  const footer = query.incomplete ? (
    <Footnote>This is what was saved. Connect to see the whole month.</Footnote>
  ) : (
    list === 'purchases' && !month && <CarriedOver />
  );

  return (
    <QueryView query={query} inset>
      {(data) => (
        <List
          {...pull}
          data={itemsOf(data)}
          renderItem={({ item }) => <Row item={item} />}
          contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
          paging={query}
          ListEmptyComponent={empty}
          ListFooterComponent={footer || null}
        />
      )}
    </QueryView>
  );
}

export function HistoryScreen() {
  const { show } = useLocalSearchParams();
  const [list, setList] = useState(show === 'ledger' ? 'ledger' : 'purchases');
  const [month, setMonth] = useState(null);
  return (
    <Screen title="History" scroll={false}>
      <Segments
        label="History"
        options={SEGMENTS}
        value={list}
        onChange={setList}
        className="mx-4 mt-4"
      />
      <MonthFilter month={month} onChange={setMonth} />
      <HistoryList
        key={`${list} ${month}`}
        list={list}
        month={month}
        onClearMonth={() => setMonth(null)}
      />
    </Screen>
  );
}
