import { ConfirmDialog } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { useOnline } from '@shared/hooks/useOnline';
import { useSession } from '@shared/session/store';
import { memberStorage } from '@shared/storage/member-storage';
import { formatDay } from '@shared/utils/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { shouldAskToSignIn } from './session-expiry';

const SNOOZED_AT_KEY = 'sign-in-put-off-at';

/** Asks for a new sign-in before the token expires: only on Home, never over a code at the till. */
export function SessionExpiryPrompt() {
  const expiresAt = useSession((session) => session.expiresAt);
  const now = useNow();
  const online = useOnline();
  const atHome = usePathname() === '/';
  const queryClient = useQueryClient();
  const { data: snoozedAt, isPending } = useQuery({
    queryKey: [SNOOZED_AT_KEY],
    queryFn: () => memberStorage.get(SNOOZED_AT_KEY),
  });

  function snooze() {
    queryClient.setQueryData([SNOOZED_AT_KEY], now);
    // Unsaved, the prompt simply comes again.
    memberStorage.set(SNOOZED_AT_KEY, now).catch(() => {});
  }

  return (
    <ConfirmDialog
      visible={online && atHome && !isPending && shouldAskToSignIn({ expiresAt, snoozedAt, now })}
      title="Stay signed in"
      confirmLabel="Sign in again"
      cancelLabel="Later"
      onConfirm={() => {
        snooze();
        router.push('/profile/sign-in-again');
      }}
      onCancel={snooze}
    >
      {`Your sign-in ends on ${formatDay(expiresAt)}. Enter your password once more, so that it does not stop you at the till.`}
    </ConfirmDialog>
  );
}
