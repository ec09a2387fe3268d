import { VoucherTicket } from '@features/vouchers/VoucherTicket';
import { isZero } from '@features/wallet/wallet-text';
import { Row, RowGroup, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDay, formatPoints } from '@shared/utils/format';
import dayjs from 'dayjs';
import { router } from 'expo-router';

const SOON_DAYS = 30;

/** Names what the vouchers hold, so that nothing seems to have gone missing from the balance. */
export function HeldInVouchers({ wallet: { activeVouchers, cashbackHeld, pointsHeld } }) {
  const money = useMoney();
  if (activeVouchers.length === 0) return null;
  const held = [
    !isZero(cashbackHeld) && `${money(cashbackHeld)} of cashback`,
    pointsHeld > 0 && formatPoints(pointsHeld),
  ].filter(Boolean);
  return (
    <Section title="Ready to use" className="mt-2">
      <Text variant="small" tone="muted" className="-mt-2">
        Your active vouchers hold {held.join(' and ')}.
      </Text>
      {activeVouchers.map((voucher) => (
        <VoucherTicket key={voucher.id} voucher={voucher} />
      ))}
    </Section>
  );
}

export function NextExpiry({ expiry }) {
  if (!expiry) return null;
  const soon = dayjs(expiry.expiresAt).diff(Date.now(), 'day') < SOON_DAYS;
  return (
    <RowGroup>
      <Row
        icon="timer-sand"
        tone={soon ? 'amber' : undefined}
        title={`Next to expire: ${formatPoints(expiry.points)}`}
        subtitle={`On ${formatDay(expiry.expiresAt)}`}
        onPress={() => router.navigate('/vouchers')}
      />
    </RowGroup>
  );
}
