import { useCallback } from 'react';
import { formatMoney } from '../utils/format';
import { useClub } from './useClub';

/** Returns `money('3.60')`, in the club's currency and the phone's locale. */
export function useMoney() {
  const currency = useClub((club) => club.currency);
  return useCallback((amount, options) => formatMoney(amount, currency, options), [currency]);
}
