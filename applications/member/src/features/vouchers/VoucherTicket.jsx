import { useClubDates } from '@features/wallet/useClubDates';
import { Badge } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useNow } from '@shared/hooks/useNow';
import { formatDay } from '@shared/utils/format';
import { router } from 'expo-router';
import { Ticket, TicketNote } from './Ticket';
import { describeEnd } from './voucher-outcome';
import { describeConditions, describeTimeLeft, endsSoon } from './voucher-text';

function ActiveNotes({ voucher }) {
  const money = useMoney();
  const now = useNow();
  return (
    <>
      {describeConditions(voucher, money).map((condition) => (
        <TicketNote key={condition}>{condition}</TicketNote>
      ))}
      <TicketNote>Until {formatDay(voucher.expiresAt)}</TicketNote>
      <TicketNote weight="medium" tone={endsSoon(voucher.expiresAt, now) ? 'amber' : 'green'}>
        {describeTimeLeft(voucher.expiresAt, now)}
      </TicketNote>
    </>
  );
}

function EndBadge({ voucher }) {
  const { label, when, tone } = describeEnd(voucher, useMoney(), useClubDates());
  return <Badge label={when ? `${label} ${when}` : label} tone={tone} />;
}

export function VoucherTicket({ voucher }) {
  const active = voucher.status === 'active';
  return (
    <Ticket offer={voucher} faded={!active} onPress={() => router.push(`/voucher/${voucher.id}`)}>
      {active ? <ActiveNotes voucher={voucher} /> : <EndBadge voucher={voucher} />}
    </Ticket>
  );
}
