import { useEntrance } from '@shared/session/entrance';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { BottomBar, TABS } from './BottomBar';

function MembersOnly({ children }) {
  const entrance = useEntrance();
  return entrance ? <Redirect href={entrance} /> : children;
}

// Reminders belong to the phone, not to an account, so their tab is never closed.
const guardTab = ({ route, children }) =>
  route.name === 'reminders' ? children : <MembersOnly>{children}</MembersOnly>;

export function TabsLayout() {
  const homeIsClosed = Boolean(useEntrance());
  return (
    <Tabs
      // Android's back button leads to Home, unless that would only bounce to the entrance.
      backBehavior={homeIsClosed ? 'none' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={guardTab}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
