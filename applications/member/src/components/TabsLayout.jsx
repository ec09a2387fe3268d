import { useRequiredRoute } from '@shared/session/required-route';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { AppTabBar, TABS } from './AppTabBar';

function MembersOnly({ needsHomeUnit, children }) {
  const requiredRoute = useRequiredRoute({ needsHomeUnit });
  return requiredRoute ? <Redirect href={requiredRoute} /> : children;
}

// Reminders belong to the phone, not to an account, so their tab is never closed.
// Vouchers are needed at the till, with or without a home unit.
const guardTab = ({ route, children }) =>
  route.name === 'reminders' ? (
    children
  ) : (
    <MembersOnly needsHomeUnit={route.name !== 'vouchers'}>{children}</MembersOnly>
  );

export function TabsLayout() {
  const homeIsClosed = Boolean(useRequiredRoute());
  return (
    <Tabs
      // Android's back button leads to Home, unless that would only bounce to sign-in or Choose unit.
      backBehavior={homeIsClosed ? 'none' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={guardTab}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
