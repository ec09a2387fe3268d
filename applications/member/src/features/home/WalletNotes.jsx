import { RevokedVouchersNotice } from '@features/vouchers/RevokedVouchersNotice';
import { useActiveVouchers } from '@features/vouchers/useActiveVouchers';
import { totalValue } from '@features/vouchers/voucher-rules';
import { VoucherTicket } from '@features/vouchers/VoucherTicket';
import { BelowZeroNotice } from '@features/wallet/BelowZeroNotice';
import { isZero } from '@features/wallet/wallet-text';
import { Notice, Row, RowGroup, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDay, formatPoints } from '@shared/utils/format';
import dayjs from 'dayjs';
import { router } from 'expo-router';

const SOON_DAYS = 30;

/** Names what the vouchers hold, so that nothing seems to have gone missing from the balance. */
export function HeldInVouchers() {
  const money = useMoney();
  const { ready } = useActiveVouchers();
  if (ready.length === 0) return null;
  const cashback = totalValue(ready.filter(({ source }) => source === 'cashback'));
  const points = ready.reduce((total, { pointsCost }) => total + pointsCost, 0);
  const held = [
    !isZero(cashback) && `${money(cashback)} of cashback`,
    points > 0 && formatPoints(points),
  ].filter(Boolean);
  return (
    <Section title="Ready to use" className="mt-2">
      <Text variant="small" tone="muted" className="-mt-2">
        Your active vouchers hold {held.join(' and ')}.
      </Text>
      {ready.map((voucher) => (
        <VoucherTicket key={voucher.id} voucher={voucher} />
      ))}
    </Section>
  );
}

/** Offline, an expired voucher's money is in neither the saved balance nor a voucher that works. */
function LapsedCashbackNotice() {
  const money = useMoney();
  const lapsed = useActiveVouchers().lapsed.filter(({ source }) => source === 'cashback');
  if (lapsed.length === 0) return null;
  return (
    <Notice title={lapsed[1] ? 'Cashback vouchers have expired' : 'A cashback voucher has expired'}>
      If unused, the {money(totalValue(lapsed))} shows in your balance again once you are connected.
    </Notice>
  );
}

/** Whatever needs explaining about the balances and vouchers. Usually shows nothing. */
export function WalletNotices({ wallet }) {
  return (
    <>
      <RevokedVouchersNotice wallet={wallet} />
      <BelowZeroNotice wallet={wallet} />
      <LapsedCashbackNotice />
    </>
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
