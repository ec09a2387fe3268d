import { Notice } from '@shared/components';
import { isFull, MOST_ACTIVE_VOUCHERS } from './voucher-rules';

export function FullNotice({ wallet }) {
  if (!isFull(wallet)) return null;
  return (
    <Notice title={`You have ${MOST_ACTIVE_VOUCHERS} active vouchers`}>
      That is the most you can hold at once. Use or cancel one to make another.
    </Notice>
  );
}
