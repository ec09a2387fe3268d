import { describeCashbackUse } from '@features/wallet/programme-text';
import { SumLine } from '@features/wallet/SumLine';
import { useProgramme } from '@features/wallet/useProgramme';
import { Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { pluralize } from '@shared/utils/format';
import { ConfirmVoucher } from './ConfirmVoucher';

export function ConfirmCashback({ amount, ...dialog }) {
  const money = useMoney();
  const programme = useProgramme();
  const days = programme.cashbackVoucherDays;
  return (
    <ConfirmVoucher
      title="Make a cashback voucher?"
      order={{ cashbackAmount: amount }}
      confirmLabel={`Use ${money(amount)}`}
      {...dialog}
    >
      <SumLine label="Amount" value={money(amount)} />
      {days ? <SumLine label="Valid for" value={pluralize(days, 'day')} /> : null}
      <Text variant="small">
        Whatever you do not spend comes back to your balance. {describeCashbackUse(programme)}
      </Text>
    </ConfirmVoucher>
  );
}
