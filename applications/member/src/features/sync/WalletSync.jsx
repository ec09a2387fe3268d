import { useActiveVouchers } from '@features/vouchers/useActiveVouchers';
import { useVoucherTypes } from '@features/vouchers/voucher-queries';
import { useMoney } from '@shared/hooks/useMoney';
import { refreshMember, useMemberQuery } from '@shared/session/member';
import { announce } from '@shared/utils/announce';
import { displayToast } from '@shared/utils/toast';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLiveRevision, useLiveChannel } from '@features/wallet/useLiveChannel';
import { useOfflinePrefetch } from './useOfflinePrefetch';
import { refreshWallet, refreshWalletDetails, useWallet } from '@features/wallet/wallet-query';
import { describeChange } from '@features/wallet/wallet-text';

// For a network that lets no WebSocket through.
const POLL_EVERY_MS = 30_000;

/** Keeps the wallet current on every screen, and tells the member when it changes. */
export function WalletSync() {
  useLiveChannel();
  // Saved for a first visit to the Vouchers tab that happens offline.
  useVoucherTypes();
  const queryClient = useQueryClient();
  const money = useMoney();
  const connected = useLiveRevision((revision) => revision !== null);
  const polling = { refetchInterval: connected ? false : POLL_EVERY_MS };
  const { data: wallet } = useWallet(polling);
  // The member holds the home unit, which can close.
  useMemberQuery(polling);
  useOfflinePrefetch({ enabled: Boolean(wallet) });
  const last = useRef(wallet);

  // The server expires a voucher when it is next asked, and tells of nothing before then.
  const hasLapsed = useActiveVouchers().lapsed.length > 0;
  useEffect(() => {
    if (hasLapsed) refreshWallet(queryClient);
  }, [hasLapsed, queryClient]);

  useEffect(() => {
    const before = last.current;
    last.current = wallet;
    if (!before || !wallet || before.revision === wallet.revision) return;
    refreshWalletDetails(queryClient);
    refreshMember();
    const change = describeChange(before, wallet, money);
    // A toast is read out as well as shown.
    if (change?.title) displayToast(change.message, { title: change.title });
    else if (change) announce(change.message);
  }, [wallet, queryClient, money]);

  return null;
}
