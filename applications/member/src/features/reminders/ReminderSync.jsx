import { onReturnToApp } from '@shared/utils/app-state';
import { router, useRootNavigationState } from 'expo-router';
import { useEffect } from 'react';

import { refreshReminders } from './reminder-store';
import { onReminderTapped, showInForeground } from './system-notifications';

/** Mounted once, whoever is signed in: keeps the system's notifications in step with the list. */
export function ReminderSync() {
  const canNavigate = Boolean(useRootNavigationState()?.key);

  useEffect(() => {
    showInForeground();
    refreshReminders();
    return onReturnToApp(refreshReminders);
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
