import { itemsOf } from '@shared/api/lists';
import { Card, ErrorState, LoadMore, Section, Segments, Spinner, Text } from '@shared/components';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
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

function PastTicketList({ list, whenEmpty }) {
  const query = useInfiniteQuery(list);
  if (!query.data) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />;
  }
  return (
    <>
      <TicketList vouchers={itemsOf(query.data)} whenEmpty={whenEmpty} />
      <LoadMore query={query} />
    </>
  );
}

export function MyVouchers({ active }) {
  const [group, setGroup] = useState('active');
  return (
    <Section title="My vouchers">
      <Segments label="My vouchers" options={GROUPS} value={group} onChange={setGroup} />
      {group === 'active' && (
        <TicketList
          vouchers={active}
          whenEmpty="No active vouchers. Use cashback or spend points."
        />
      )}
      {group === 'used' && (
        <PastTicketList list={usedVouchersQuery} whenEmpty="No used vouchers yet." />
      )}
      {group === 'expired' && (
        <PastTicketList list={endedVouchersQuery} whenEmpty="No expired or cancelled vouchers." />
      )}
    </Section>
  );
}
