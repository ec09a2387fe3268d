import { useRequiredRoute } from '@shared/session/required-route';
import { onReturnToApp } from '@shared/utils/app-state';
import { router, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { refreshReminders } from './reminder-store';
import { onReminderTapped, showInForeground } from './system-notifications';

/** Mounted once, whoever is signed in: keeps the system's notifications in step with the list. */
export function ReminderSync() {
  const requiredRoute = useRequiredRoute();
  // Home is about to give way to Welcome or the like, which would also replace Reminders.
  const redirecting = usePathname() === '/' && requiredRoute !== null;
  const inTabs = useSegments()[0] === '(tabs)';

  useEffect(() => {
    showInForeground();
    refreshReminders();
    return onReturnToApp(refreshReminders);
  }, []);

  useEffect(() => {
    if (redirecting) return undefined;
    return onReminderTapped(() => {
      refreshReminders();
      // From a screen above the tabs, navigating would stack a second set on top of it.
      if (!inTabs && router.canDismiss()) router.dismissTo('/reminders');
      else router.navigate('/reminders');
    });
  }, [redirecting, inTabs]);

  return null;
}
