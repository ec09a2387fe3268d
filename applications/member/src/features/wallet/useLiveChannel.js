import { unitsKey } from '@features/units/useUnits';
import { socketUrl } from '@shared/api/address';
import { useOnline } from '@shared/hooks/useOnline';
import { refreshMember } from '@shared/session/member';
import { useSession } from '@shared/session/store';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { openLiveChannel } from './live-channel';
import { refreshWallet, walletKey } from './wallet-query';

/** The revision that the server last told of, or null while there is no connection to it. */
export const useLiveRevision = create(() => null);

const isInFront = () => focusManager.isFocused();

/** Refreshes the wallet whenever the server tells of a revision other than the one shown. */
export function useLiveChannel() {
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const online = useOnline();
  const inFront = useSyncExternalStore(focusManager.subscribe, isInFront);

  useEffect(() => {
    if (!token || !online || !inFront) return undefined;
    return openLiveChannel({
      url: socketUrl('/live'),
      token,
      onRevision(revision) {
        useLiveRevision.setState(revision, true);
        if (revision !== null) catchUp(queryClient, revision);
      },
      onHomeUnitChanged() {
        refreshMember();
        queryClient.invalidateQueries({ queryKey: unitsKey });
      },
      // The call's own 401 leads to Sign in, as it does anywhere else.
      onUnauthorized: () => refreshWallet(queryClient),
    });
  }, [queryClient, token, online, inFront]);
}

async function catchUp(queryClient, revision) {
  const shown = () => queryClient.getQueryData(walletKey);
  // The first figures are never held up by starting over: they may well be these.
  if (!shown()) await queryClient.refetchQueries({ queryKey: walletKey }, { cancelRefetch: false });
  if (shown()?.revision !== revision) await refreshWallet(queryClient);
}
