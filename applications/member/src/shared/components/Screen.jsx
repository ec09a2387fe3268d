import { palette } from '@pharmacy-club/shared/palette';
import { useRef } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { AppHeader } from './AppHeader';
import { ErrorScrollContext, useErrorScroll } from './form/error-scroll';

function ScrollingBody({ onRefresh, children }) {
  const pull = usePullToRefresh(onRefresh);
  const scrollView = useRef(null);
  const reveal = useErrorScroll(scrollView);
  return (
    <ScrollView
      ref={scrollView}
      testID="screen-scroll"
      // Lets a keyboard scroll a page that has nothing else to focus.
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 p-4 pb-6"
      refreshControl={
        onRefresh && (
          <RefreshControl {...pull} tintColor={palette.skyDeep} colors={[palette.skyDeep]} />
        )
      }
    >
      <ErrorScrollContext value={reveal}>{children}</ErrorScrollContext>
    </ScrollView>
  );
}

/** The frame of every screen. What it does not name itself goes to the top bar. */
export function Screen({ scroll = true, onRefresh, footer, children, ...bar }) {
  const insets = useSafeAreaInsets();
  const homeBar = bar.tab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so it needs the same padding for the keyboard as iOS.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose room would otherwise stay empty above it.
      keyboardVerticalOffset={-homeBar}
      style={{ flex: 1, backgroundColor: palette.page }}
    >
      <AppHeader {...bar} />
      <View
        role="main"
        className={`flex-1 ${footer ? 'bg-white' : ''}`}
        style={{ paddingBottom: homeBar }}
      >
        <View className="flex-1 bg-page">
          {scroll ? <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody> : children}
        </View>
        {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
