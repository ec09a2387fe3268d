import { itemsOf } from '@shared/api/lists';
import { Card, ErrorState, LoadMore, Section, Segments, Spinner, Text } from '@shared/components';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveVouchers } from './useActiveVouchers';
import { endedVouchersQuery, usedVouchersQuery } from './voucher-queries';
import { VoucherTicket } from './VoucherTicket';

const GROUPS = [
  { value: 'active', label: 'Active' },
  { value: 'used', label: 'Used' },
  { value: 'expired', label: 'Expired' },
];

function TicketList({ vouchers, whenEmpty }) {
  if (vouchers.length > 0) {
    return vouchers.map((voucher) => <VoucherTicket key={voucher.id} voucher={voucher} />);
  }
  return (
    <Card>
      <Text tone="muted" className="text-center">
        {whenEmpty}
      </Text>
    </Card>
  );
}

function PastTicketList({ list, lapsed = [], whenEmpty }) {
  const query = useInfiniteQuery(list);
  if (!query.data) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />;
  }
  const past = itemsOf(query.data).filter(({ id }) => !lapsed.some((each) => each.id === id));
  return (
    <>
      <TicketList vouchers={[...lapsed, ...past]} whenEmpty={whenEmpty} />
      <LoadMore query={query} />
    </>
  );
}

export function MyVouchers() {
  const { ready, lapsed } = useActiveVouchers();
  const [group, setGroup] = useState('active');
  return (
    <Section title="My vouchers">
      <Segments label="My vouchers" options={GROUPS} value={group} onChange={setGroup} />
      {group === 'active' && (
        <TicketList
          vouchers={ready}
          whenEmpty="No active vouchers. Use cashback or spend points."
        />
      )}
      {group === 'used' && (
        <PastTicketList list={usedVouchersQuery} whenEmpty="No used vouchers yet." />
      )}
      {group === 'expired' && (
        <PastTicketList
          list={endedVouchersQuery}
          lapsed={lapsed}
          whenEmpty="No expired or cancelled vouchers."
        />
      )}
    </Section>
  );
}
