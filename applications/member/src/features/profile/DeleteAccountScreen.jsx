import { CurrentPasswordField } from '@features/auth/AccountFields';
import { describeValue } from '@features/vouchers/voucher-text';
import { walletDetailKey } from '@features/wallet/wallet-query';
import { accountDeletion } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { isInDoubt } from '@shared/api/errors';
import {
  Button,
  FormError,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { holdSession, useSession } from '@shared/session/store';
import { formatDecimal } from '@shared/utils/format';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { EraseRemindersChoice } from './EraseRemindersChoice';
import { leaveAccount } from './sign-out';

function Losses({ wallet }) {
  const money = useMoney();
  return (
    <Section title="What you will lose">
      <RowGroup>
        <Row icon="cash-refund" title="Cashback" value={money(wallet.cashbackBalance)} />
        <Row icon="star-outline" title="Points" value={formatDecimal(wallet.pointsBalance)} />
        {wallet.activeVouchers.map((voucher) => (
          <Row
            key={voucher.id}
            icon="ticket-percent-outline"
            title={voucher.title}
            subtitle="Active voucher"
            value={describeValue(voucher, money)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** When a reply was lost, the server's refusal of the token shows that the deletion happened. */
async function deleteAccount(data) {
  try {
    await api.delete('/me', { data });
  } catch (error) {
    if (!isInDoubt(error) && useSession.getState().unconfirmed !== 'deletion') throw error;
    const check = await api.get('/me').catch((failure) => failure);
    if (check.status !== 401) throw error;
  }
}

function Confirmation() {
  const [erasingReminders, setErasingReminders] = useState(false);
  const form = useSubmitForm({
    schema: accountDeletion,
    defaultValues: { password: '' },
    async onSubmit(data) {
      const leave = () => leaveAccount({ erasingReminders, message: 'Your account is deleted.' });
      await holdSession(deleteAccount(data).then(leave), 'deletion');
    },
  });
  return (
    <>
      <Text>Your personal data is erased. Your purchases are kept, without your name.</Text>
      <EraseRemindersChoice value={erasingReminders} onValueChange={setErasingReminders} />
      <CurrentPasswordField form={form} hint="Enter it to confirm." />
      <FormError form={form} />
      <Button
        label="Delete my account"
        variant="danger"
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  // Never from the cache: the member agrees to lose what they have now.
  const wallet = useQuery({
    queryKey: walletDetailKey('losses'),
    queryFn: ({ signal }) => api.get('/me/wallet', { signal }),
    gcTime: 0,
  });
  return (
    <Screen title="Delete account" back="/profile">
      <QueryView query={wallet}>
        {(current) => (
          <>
            <Notice tone="amber" title="This cannot be undone">
              You can register again later, but you will start from nothing.
            </Notice>
            <Losses wallet={current} />
            <Confirmation />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
