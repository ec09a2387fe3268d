import '../../global.css';
import { Deferred } from '@shared/components';
import { restoreClub } from '@shared/hooks/useClub';
import { restoreSession, useSession } from '@shared/session/store';
import { LateFonts, useFontsReady } from '@shared/theme/useFontsReady';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { BackgroundWork } from './BackgroundWork';
import { SavedDataFirst } from './SavedDataFirst';
import { Screens } from './Screens';
import { ToastHost } from './ToastHost';

SplashScreen.preventAutoHideAsync();

/** The splash stays until the first screen can be drawn whole, from disk. */
function useStarted() {
  const fontsReady = useFontsReady();
  const [restored, setRestored] = useState(false);
  const started = restored && fontsReady;
  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreClub()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (started) SplashScreen.hideAsync();
  }, [started]);
  return started;
}

export function RootLayout() {
  const started = useStarted();
  const queryClient = useSession((session) => session.queryClient);
  const memberId = useSession((session) => session.memberId);
  if (!started) return null;
  return (
    <>
      <StatusBar style="dark" />
      <View className="flex-1 items-center bg-line">
        <View className="w-full flex-1 web:max-w-[520px]">
          <SavedDataFirst>
            {/* The key drops every screen's state along with the account. */}
            <QueryClientProvider key={memberId} client={queryClient}>
              <Screens />
              <Deferred>
                <LateFonts />
                <BackgroundWork />
              </Deferred>
            </QueryClientProvider>
          </SavedDataFirst>
          <ToastHost />
        </View>
      </View>
    </>
  );
}
