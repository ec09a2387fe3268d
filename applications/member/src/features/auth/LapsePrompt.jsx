import { ConfirmDialog } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { useOnline } from '@shared/hooks/useOnline';
import { useSession } from '@shared/session/store';
import { memberStorage } from '@shared/storage/member-storage';
import { formatDate } from '@shared/utils/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { shouldAskToSignIn } from './sign-in-lapse';

const PUT_OFF = 'sign-in-put-off-at';

/** Asks for a new sign-in before the token lapses: only on Home, never over a code at the till. */
export function LapsePrompt() {
  const lapsesAt = useSession((session) => session.lapsesAt);
  const now = useNow(60_000);
  const online = useOnline();
  const atHome = usePathname() === '/';
  const queryClient = useQueryClient();
  const { data: putOffAt, isPending } = useQuery({
    queryKey: [PUT_OFF],
    queryFn: () => memberStorage.get(PUT_OFF),
  });

  function putOff() {
    queryClient.setQueryData([PUT_OFF], now);
    // Unsaved, the question simply comes again.
    memberStorage.set(PUT_OFF, now).catch(() => {});
  }

  return (
    <ConfirmDialog
      visible={online && atHome && !isPending && shouldAskToSignIn({ lapsesAt, putOffAt, now })}
      title="Stay signed in"
      confirmLabel="Sign in again"
      cancelLabel="Later"
      onConfirm={() => {
        putOff();
        router.push('/profile/sign-in-again');
      }}
      onCancel={putOff}
    >
      {`Your sign-in ends on ${formatDate(lapsesAt)}. Enter your password once more, so that it does not stop you at the till.`}
    </ConfirmDialog>
  );
}
