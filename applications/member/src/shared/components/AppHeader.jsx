import { IconButton } from './Icon';
import { Text } from './Text';
import { useUpdateRequired } from '../hooks/useUpdateRequired';
import { useSignedIn } from '../session/store';
import { goBack } from '../utils/navigation';
import { useHeaderHeight } from '../utils/toast';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function AccountButton() {
  const signedIn = useSignedIn();
  if (useUpdateRequired()) return null;
  return (
    <IconButton
      icon={signedIn ? 'account-circle' : 'login'}
      label={signedIn ? 'Profile' : 'Sign in'}
      size={30}
      onPress={() => router.push(signedIn ? '/profile' : '/sign-in')}
    />
  );
}

/** Returns the bar's `onLayout`. Screens behind stay mounted, so only the one in front reports. */
function useReportedHeight() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (height > 0) useHeaderHeight.setState(height, true);
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

/** `back` is false for no arrow, or the route to fall back on when there is nothing behind. */
export function AppHeader({ title, tab = false, back = !tab, actions, search }) {
  const { top } = useSafeAreaInsets();
  const measure = useReportedHeight();
  return (
    <View role="banner" className="bg-sky" style={{ paddingTop: top }} onLayout={measure}>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${back ? 'pl-1' : 'pl-4'}`}>
        {back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={() => goBack(back === true ? '/' : back)}
          />
        )}
        <Text variant="heading" aria-level={1} numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {actions}
        {tab && <AccountButton />}
      </View>
      {search && <View className="px-4 pb-3">{search}</View>}
    </View>
  );
}
