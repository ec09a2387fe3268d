import { useRequiredRoute } from '@shared/session/required-route';
import { useMember } from '@shared/session/member';
import { displayToast, toastsCleared } from '@shared/utils/toast';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { push } from './push';

// A message must not cover a code that the till is about to scan.
const AT_THE_TILL = /^\/(card$|voucher\/)/;

/** Shows each campaign message that arrives. Tapping it opens the campaign. */
export function CampaignMessages() {
  const queryClient = useQueryClient();
  const optedIn = useMember()?.campaignPushOptIn;
  const requiredRoute = useRequiredRoute();
  const atTheTill = AT_THE_TILL.test(usePathname());
  const listening = optedIn && !requiredRoute && !atTheTill;

  useEffect(() => {
    if (!listening) return undefined;
    return push.register(({ campaignId, title, body }) => {
      queryClient.invalidateQueries({ queryKey: ['campaigns'] });
      displayToast(body, {
        tone: 'blue',
        title,
        onPress: () => router.push(`/campaigns/${campaignId}`),
      });
      return toastsCleared();
    });
  }, [listening, queryClient]);

  return null;
}
