import { BelowZeroNotice } from '@features/wallet/BelowZeroNotice';
import { ClubPanel } from '@features/wallet/ClubPanel';
import { Figure } from '@features/wallet/Figure';
import { describeCashbackUse } from '@features/wallet/programme-text';
import { useProgramme } from '@features/wallet/useProgramme';
import { useWallet } from '@features/wallet/wallet-query';
import { isBelowZero } from '@features/wallet/wallet-text';
import { toCents } from '@pharmacy-club/shared/money';
import {
  Button,
  Chip,
  Notice,
  OfflineNotice,
  QueryView,
  Screen,
  Text,
  TextField,
} from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ConfirmCashback } from './ConfirmCashback';
import { ReadyAtTill } from './ReadyAtTill';
import { VoucherLimitNotice } from './VoucherLimitNotice';
import { canUseCashback, cashbackForm, hasCashbackToUse, MIN_CASHBACK } from './voucher-rules';

const ROUND_AMOUNTS = ['5.00', '10.00', '20.00'];

function AmountField({ form, balance }) {
  const money = useMoney();
  const typed = form.watch('amount');
  const offered = [...ROUND_AMOUNTS.filter((round) => toCents(round) < toCents(balance)), balance];
  return (
    <View className="gap-3">
      <TextField
        form={form}
        name="amount"
        label="Amount"
        hint={`From ${money(MIN_CASHBACK)} up to your balance.`}
        inputMode="decimal"
        maxLength={15}
        last
      />
      <View className="flex-row flex-wrap gap-2">
        {offered.map((amount) => (
          <Chip
            key={amount}
            label={amount === balance ? `All ${money(amount)}` : money(amount)}
            selected={amount === typed}
            onPress={() => form.setValue('amount', amount, { shouldValidate: true })}
          />
        ))}
      </View>
    </View>
  );
}

function CashbackForm({ wallet }) {
  const money = useMoney();
  const programme = useProgramme();
  const balance = wallet.cashbackBalance;
  const [confirming, setConfirming] = useState(null);
  const form = useSubmitForm({
    schema: cashbackForm(balance, money),
    defaultValues: { amount: '' },
    onSubmit({ amount }) {
      Keyboard.dismiss();
      setConfirming(amount);
    },
  });
  const possible = canUseCashback(wallet);
  return (
    <Screen
      title="Use cashback"
      footer={possible && <Button label="Continue" onPress={form.submit} />}
    >
      <OfflineNotice>Making a voucher needs a connection.</OfflineNotice>
      <ClubPanel className="rounded-3xl p-5">
        <Text weight="medium" tone="white">
          Available to use
        </Text>
        <Figure>{money(balance)}</Figure>
        <ReadyAtTill variant="light" compact className="mt-2" />
      </ClubPanel>
      {possible && <AmountField form={form} balance={balance} />}
      <VoucherLimitNotice wallet={wallet} />
      {isBelowZero(balance) && <BelowZeroNotice wallet={wallet} />}
      {!isBelowZero(balance) && !hasCashbackToUse(wallet) && (
        <Notice
          title={`You can use cashback from ${money(MIN_CASHBACK)}`}
          action={{ label: 'Show my card', onPress: () => router.replace('/card') }}
        >
          Show your member card each time you pay, and it will build up.
        </Notice>
      )}
      <Text variant="small" tone="muted">
        You get a voucher to show at the till, and whatever your purchase does not need goes back to
        your balance. {describeCashbackUse(programme)}
      </Text>
      {confirming && (
        <ConfirmCashback
          amount={confirming}
          onClose={() => setConfirming(null)}
          onMade={(voucher) => router.replace(`/voucher/${voucher.id}`)}
        />
      )}
    </Screen>
  );
}

export function CashbackScreen() {
  const query = useWallet();
  if (query.data) return <CashbackForm wallet={query.data} />;
  return (
    <Screen title="Use cashback">
      <QueryView query={query} />
    </Screen>
  );
}
