import { useWallet } from '@features/wallet/wallet-query';
import { useNow } from '@shared/hooks/useNow';

/**
 * The wallet's vouchers: those that are `ready`, and those that have `lapsed` since the server last
 * spoke. One that the server called active after its time stays ready: the phone's clock is ahead.
 */
export function useActiveVouchers() {
  const { data: wallet, dataUpdatedAt } = useWallet();
  const now = useNow();
  const hasLapsed = ({ expiresAt }) =>
    dataUpdatedAt < Date.parse(expiresAt) && Date.parse(expiresAt) <= now;
  const vouchers = wallet?.activeVouchers ?? [];
  return {
    ready: vouchers.filter((voucher) => !hasLapsed(voucher)),
    lapsed: vouchers.filter(hasLapsed),
  };
}
