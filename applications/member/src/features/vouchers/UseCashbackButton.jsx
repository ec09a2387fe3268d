import { useWallet } from '@features/wallet/wallet-query';
import { Button } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmCashback } from './ConfirmCashback';
import { canUseCashback } from './voucher-rules';

/**
 * The first of two taps to a voucher for the whole balance. Where there can be no voucher, it leads
 * to the screen that says why; `withAmount`, it names the balance, and is left out instead.
 */
export function UseCashbackButton({ withAmount = false, ...button }) {
  const money = useMoney();
  const { data: wallet } = useWallet();
  // Fixed at the tap: after a lost reply the balance is 0.00, and the retry must ask for the same.
  const [amount, setAmount] = useState(null);

  const possible = Boolean(wallet) && canUseCashback(wallet);

  function leaveFor(route) {
    setAmount(null);
    router.push(route);
  }

  function begin() {
    if (possible) setAmount(wallet.cashbackBalance);
    else leaveFor('/use-cashback');
  }

  return (
    <>
      {(possible || !withAmount) && (
        <Button
          label={withAmount ? `Use ${money(wallet.cashbackBalance)} cashback` : 'Use cashback'}
          onPress={begin}
          {...button}
        />
      )}
      {amount && (
        <ConfirmCashback
          amount={amount}
          alternative={{ label: 'Choose another amount', onPress: () => leaveFor('/use-cashback') }}
          onClose={() => setAmount(null)}
          onMade={(voucher) => leaveFor(`/voucher/${voucher.id}`)}
        />
      )}
    </>
  );
}
