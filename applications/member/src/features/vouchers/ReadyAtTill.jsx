import { Button } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { router } from 'expo-router';
import { useActiveVouchers } from './useActiveVouchers';
import { totalValue } from './voucher-rules';

/** The cashback that has left the balance for vouchers. It opens the voucher, or the list of them. */
export function ReadyAtTill(button) {
  const money = useMoney();
  const vouchers = useActiveVouchers().ready.filter(({ source }) => source === 'cashback');
  if (vouchers.length === 0) return null;
  return (
    <Button
      label={`${money(totalValue(vouchers))} ready at the till`}
      icon="ticket-confirmation-outline"
      onPress={() => router.navigate(vouchers[1] ? '/vouchers' : `/voucher/${vouchers[0].id}`)}
      {...button}
    />
  );
}
