import { refreshWalletAndDetails } from '@features/wallet/wallet-query';
import { api } from '@shared/api/client';
import { Button, ConfirmDialog, OfflineNotice, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useOnline } from '@shared/hooks/useOnline';
import { displayToast } from '@shared/utils/toast';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { voucherKey, voucherPath } from './voucher-queries';
import { describeExpectedRefund } from './voucher-outcome';

// After a lost reply the retry finds the voucher cancelled, which is what was asked for.
const ALREADY_ENDED_CODES = ['voucher_used', 'voucher_expired'];

export function CancelVoucher({ voucher }) {
  const queryClient = useQueryClient();
  const money = useMoney();
  const online = useOnline();
  const [confirming, setConfirming] = useState(false);
  // Points may have passed their date since this screen was opened.
  const recheck = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: voucherKey(voucher.id) }),
  });
  const cancel = useMutation({
    mutationFn: () => api.post(`${voucherPath(voucher.id)}/cancel`, {}),
    onSuccess(cancelled) {
      queryClient.setQueryData(voucherKey(voucher.id), cancelled);
      refreshWalletAndDetails(queryClient);
    },
    async onError({ status, code, message }) {
      if (ALREADY_ENDED_CODES.includes(code))
        displayToast(message, { tone: 'red', title: 'Not cancelled' });
      if (status === 409) await refreshWalletAndDetails(queryClient);
    },
  });

  function open() {
    setConfirming(true);
    if (voucher.source === 'points') recheck.mutate();
  }

  function close() {
    setConfirming(false);
    cancel.reset();
  }

  return (
    <>
      <Button label="Cancel voucher" variant="text" tone="red" onPress={open} />
      <ConfirmDialog
        visible={confirming}
        title="Cancel this voucher?"
        confirmLabel={cancel.isError ? 'Try again' : 'Yes, cancel it'}
        cancelLabel="Keep it"
        danger
        busy={cancel.isPending}
        confirmDisabled={recheck.isPending || (!online && cancel.isIdle)}
        error={cancel.error}
        onConfirm={cancel.mutate}
        onCancel={close}
      >
        <Text>Its code stops working. {describeExpectedRefund(voucher, money)}</Text>
        {recheck.isPending && (
          <Text variant="small" tone="muted">
            Checking that this is still so…
          </Text>
        )}
        {cancel.isIdle && <OfflineNotice>Cancelling needs a connection.</OfflineNotice>}
      </ConfirmDialog>
    </>
  );
}
