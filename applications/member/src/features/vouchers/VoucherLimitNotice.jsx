import { MAX_ACTIVE_VOUCHERS } from '@pharmacy-club/shared/voucher-limits';
import { Notice } from '@shared/components';
import { isAtVoucherLimit } from './voucher-rules';

export function VoucherLimitNotice({ wallet }) {
  if (!isAtVoucherLimit(wallet)) return null;
  return (
    <Notice title={`You have ${MAX_ACTIVE_VOUCHERS} active vouchers`}>
      That is the most you can hold at once. Use or cancel one to make another.
    </Notice>
  );
}
