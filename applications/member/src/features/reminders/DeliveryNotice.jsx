import { Notice } from '@shared/components';

import { allowNotifications, refreshReminders, useReminders } from './reminder-store';
import { openNotificationSettings } from './system-notifications';

const NOT_ALLOWED = {
  title: 'Notifications are off',
  children: 'Your reminders are saved, but will not ring until you allow notifications.',
};

const PROBLEMS = {
  unsupported: {
    title: 'This browser cannot notify you',
    children: 'Reminders are saved here, but only the phone app can ring at their times.',
  },
  denied: {
    ...NOT_ALLOWED,
    action: { label: 'Open settings', onPress: () => openNotificationSettings() },
  },
  askable: {
    ...NOT_ALLOWED,
    action: { label: 'Allow notifications', onPress: allowNotifications },
  },
  failed: {
    title: 'Reminders could not be scheduled',
    children: 'They are saved, but your phone did not answer.',
    action: { label: 'Try again', onPress: refreshReminders },
  },
};

/** Says what keeps reminders from ringing, and offers the way past it. */
export function DeliveryNotice() {
  const { permission, coverage, reminders } = useReminders();
  const problem = PROBLEMS[coverage ? permission : 'failed'];
  // The prompt comes with the first reminder, when the member can see what it is for.
  if (!problem || (permission === 'askable' && reminders.length === 0)) return null;
  return <Notice tone="amber" icon="bell-off-outline" {...problem} />;
}
