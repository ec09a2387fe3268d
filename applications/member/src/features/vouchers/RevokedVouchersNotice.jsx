import { Notice } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { memberStorage } from '@shared/storage/member-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { describeCancellation } from './voucher-outcome';
import { describeWorth } from './voucher-text';

const SEEN = 'revoked-vouchers-seen';

/** Tells of vouchers that the club cancelled, until the member has read it. Usually shows nothing. */
export function RevokedVouchersNotice({ wallet: { revokedVouchers = [] } }) {
  const queryClient = useQueryClient();
  const money = useMoney();
  const { data: seen } = useQuery({
    queryKey: [SEEN],
    queryFn: async () => (await memberStorage.get(SEEN)) ?? [],
    staleTime: 'static',
  });
  const unseen = seen ? revokedVouchers.filter(({ id }) => !seen.includes(id)) : [];
  if (unseen.length === 0) return null;

  function dismiss() {
    const ids = revokedVouchers.map(({ id }) => id);
    queryClient.setQueryData([SEEN], ids);
    // If this cannot be saved, the notice only comes back at the next start.
    memberStorage.set(SEEN, ids).catch(() => {});
  }

  const describe = (voucher) =>
    `${describeWorth(voucher, money)}, code ${voucher.code}. ${describeCancellation(voucher, money)}`;
  return (
    <Notice
      role="alert"
      tone="amber"
      title={unseen[1] ? `${unseen.length} vouchers no longer work` : 'A voucher no longer works'}
      action={{ label: 'Got it', onPress: dismiss }}
    >
      {unseen.map(describe).join('\n\n')}
    </Notice>
  );
}
