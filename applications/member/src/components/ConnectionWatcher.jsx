import { watchNetwork } from '@shared/api/network';
import { refreshClub } from '@shared/hooks/useClub';
import { useOnline } from '@shared/hooks/useOnline';
import { watchAppState } from '@shared/utils/app-state';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

const PROBE_EVERY_MS = 3000;

// The client decides what is online, from what the server does; a browser's word is not enough.
onlineManager.setEventListener(() => undefined);

/** Keeps React Query told of the connection and of returns to the app, and the club's settings fresh. */
export function ConnectionWatcher() {
  const online = useOnline();
  // Any response brings the app back online, so this small public call is also the probe.
  const { refetch: probe } = useQuery({
    queryKey: ['club'],
    queryFn: refreshClub,
    refetchOnReconnect: false,
    refetchInterval: online ? false : PROBE_EVERY_MS,
    notifyOnChangeProps: [],
  });

  useEffect(
    () =>
      watchNetwork((connected) => {
        if (!connected) onlineManager.setOnline(false);
        else if (!onlineManager.isOnline()) probe();
      }),
    [probe],
  );

  useEffect(() => watchAppState((state) => focusManager.setFocused(state !== 'background')), []);

  return null;
}
