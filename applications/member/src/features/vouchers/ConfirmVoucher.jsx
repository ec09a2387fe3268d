import { refreshWallet, useWallet } from '@features/wallet/wallet-query';
import { Button, ConfirmDialog, Notice, OfflineNotice } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useOnline } from '@shared/hooks/useOnline';
import { formatPoints } from '@shared/utils/format';
import { displayToast } from '@shared/utils/toast';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { requestVoucher } from './request-voucher';
import { voucherKey, voucherTypesKey } from './voucher-queries';

const balanceFor = (order, wallet, money) =>
  order.typeId ? formatPoints(wallet.pointsBalance) : money(wallet.cashbackBalance);

function Conflict({ error, before, now }) {
  return (
    <Notice
      role="alert"
      tone="amber"
      title={before !== now && `Your balance changed from ${before} to ${now}`}
    >
      {error.message} Nothing was taken for this request.
    </Notice>
  );
}

/**
 * One confirmation of `order`, the body of the request. The children state the cost and terms.
 * `alternative` is a button that leads elsewhere, until a request has been sent.
 */
export function ConfirmVoucher({
  title,
  order,
  confirmLabel,
  alternative,
  children,
  onMade,
  onClose,
}) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { data: wallet } = useWallet();
  const [walletBefore] = useState(wallet);
  const money = useMoney();
  const tries = useRef(0);
  const sending = useRef(false);

  const request = useMutation({
    mutationFn: () => requestVoucher(order, { isRetry: tries.current++ > 0 }),
    onSuccess(voucher) {
      queryClient.setQueryData(voucherKey(voucher.id), voucher);
      refreshWallet(queryClient);
    },
    async onError({ status }) {
      if (status !== 409) return;
      await Promise.all([
        refreshWallet(queryClient),
        queryClient.invalidateQueries({ queryKey: voucherTypesKey }),
      ]);
    },
    onSettled: () => (sending.current = false),
  });

  function show(voucher) {
    if (walletBefore.activeVouchers.some(({ id }) => id === voucher.id)) {
      displayToast('You were not charged again.', { title: 'This voucher was already made' });
    }
    onMade(voucher);
  }

  function confirm() {
    // A double tap is quicker than the button's change to busy.
    if (sending.current) return;
    sending.current = true;
    request.mutate(undefined, { onSuccess: show });
  }

  const { error } = request;
  const conflict = error?.status === 409;
  const unconfirmed = ['offline', 'timeout', 'server'].includes(error?.kind);
  return (
    <ConfirmDialog
      visible
      title={conflict ? 'No voucher was made' : title}
      confirmLabel={unconfirmed ? 'Try again' : confirmLabel}
      cancelLabel={error ? 'Close' : 'Not now'}
      busy={request.isPending}
      confirmDisabled={conflict || (!online && request.isIdle)}
      error={conflict || unconfirmed ? null : error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {conflict ? (
        <Conflict
          error={error}
          before={balanceFor(order, walletBefore, money)}
          now={balanceFor(order, wallet, money)}
        />
      ) : (
        children
      )}
      {request.isIdle && alternative && (
        <Button variant="text" compact className="-mx-4 self-start" {...alternative} />
      )}
      {request.isIdle && <OfflineNotice>Making a voucher needs a connection.</OfflineNotice>}
      {unconfirmed && (
        <Notice role="alert" tone="amber" title="Not confirmed yet">
          {error.message} You will never be charged twice.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
