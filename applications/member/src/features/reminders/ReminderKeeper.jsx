import { router, useRootNavigationState } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshReminders } from './reminder-store';
import { onReminderTapped, showInForeground } from './system-notifications';

/** Mounted once, whoever is signed in: keeps the system's notifications in step with the list. */
export function ReminderKeeper() {
  const canNavigate = Boolean(useRootNavigationState()?.key);

  useEffect(() => {
    showInForeground();
    refreshReminders();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshReminders();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canNavigate) return undefined;
    return onReminderTapped(() => {
      refreshReminders();
      router.navigate('/reminders');
    });
  }, [canNavigate]);

  return null;
}
