import { palette } from '@pharmacy-club/shared/palette';
import { Icon, Pressable, Text } from '@shared/components';
import { useFontScale } from '@shared/hooks/useFontScale';
import { BottomNavigation } from 'react-native-paper';

export const TABS = {
  index: { title: 'Home', icon: 'home-outline', activeIcon: 'home' },
  vouchers: { title: 'Vouchers', icon: 'ticket-percent-outline', activeIcon: 'ticket-percent' },
  search: { title: 'Search', icon: 'magnify', activeIcon: 'magnify' },
  reminders: { title: 'Reminders', icon: 'bell-outline', activeIcon: 'bell' },
};

// Four labels share the width of a small phone, so they grow only this far.
const MAX_LABEL_SCALE = 1.15;

function renderTab({ key, route, accessibilityState, onPress, style, children }) {
  return (
    <Pressable
      key={key}
      role="tab"
      aria-label={TABS[route.name].title}
      aria-selected={accessibilityState.selected}
      onPress={onPress}
      style={style}
    >
      {children}
    </Pressable>
  );
}

function renderIcon({ route, focused }) {
  const { icon, activeIcon } = TABS[route.name];
  return <Icon name={focused ? activeIcon : icon} tone={focused ? 'ink' : 'blue'} />;
}

export function AppTabBar({ state, navigation, insets }) {
  const fontSize = 12 * Math.min(Math.max(useFontScale(), 1), MAX_LABEL_SCALE);

  function open({ route }) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <BottomNavigation.Bar
      navigationState={state}
      onTabPress={open}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      style={{ backgroundColor: palette.white, borderTopWidth: 1, borderTopColor: palette.line }}
      renderTouchable={renderTab}
      renderIcon={renderIcon}
      renderLabel={({ route, focused }) => (
        <Text
          aria-hidden
          variant="caption"
          tone={focused ? 'ink' : 'blue'}
          allowFontScaling={false}
          className="text-center"
          style={{ fontSize, lineHeight: 18 }}
        >
          {TABS[route.name].title}
        </Text>
      )}
    />
  );
}
