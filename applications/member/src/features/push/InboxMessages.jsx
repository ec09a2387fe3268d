import { useStockWatches, WATCHES_KEY } from '@features/products/watches/queries';
import { useRequiredRoute } from '@shared/session/required-route';
import { useMember } from '@shared/session/member';
import { displayToast, toastsCleared } from '@shared/utils/toast';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { push } from './push';

// A message must not cover a code that the till is about to scan.
const AT_THE_TILL = /^\/(card$|voucher\/)/;

const subjectOf = ({ kind, campaignId, productId }) =>
  kind === 'back_in_stock'
    ? { queryKey: WATCHES_KEY, route: `/product/${productId}` }
    : { queryKey: ['campaigns'], route: `/campaigns/${campaignId}` };

/** Shows each message that arrives. Tapping it opens its campaign or product. */
export function InboxMessages() {
  const queryClient = useQueryClient();
  const optedIn = useMember()?.campaignPushOptIn;
  const { data: watching } = useStockWatches({ select: (watches) => watches.length > 0 });
  const requiredRoute = useRequiredRoute();
  const atTheTill = AT_THE_TILL.test(usePathname());
  const listening = (optedIn || watching) && !requiredRoute && !atTheTill;

  useEffect(() => {
    if (!listening) return undefined;
    return push.register(({ title, body, ...message }) => {
      const { queryKey, route } = subjectOf(message);
      queryClient.invalidateQueries({ queryKey });
      displayToast(body, {
        tone: 'blue',
        title,
        onPress: () => router.push(route),
      });
      return toastsCleared();
    });
  }, [listening, queryClient]);

  return null;
}
