import { Button, EmptyState, Screen, SkeletonList } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { router } from 'expo-router';

import { AndroidSettings } from './AndroidSettings';
import { DeliveryNotice } from './DeliveryNotice';
import { byNextDose } from './doses';
import { readClock } from './phone-clock';
import { useReminders } from './reminder-store';
import { ReminderCard } from './ReminderCard';
import { UnreadableReminders } from './UnreadableReminders';

const ADD = { label: 'Add reminder', icon: 'plus', onPress: () => router.push('/reminder/new') };

function ReminderList({ reminders }) {
  useNow();
  const clock = readClock();
  if (reminders.length === 0) {
    return (
      <EmptyState
        icon="bell-outline"
        title="No reminders yet"
        message="Add a medication and its times. Reminders stay on this phone and work offline."
        action={ADD}
      />
    );
  }
  return (
    <>
      {byNextDose(reminders, clock).map(({ reminder }) => (
        <ReminderCard key={reminder.id} reminder={reminder} clock={clock} />
      ))}
      <AndroidSettings />
    </>
  );
}

export function RemindersScreen() {
  const { storage, reminders } = useReminders();
  const listed = storage === 'ready' && reminders.length > 0;
  return (
    <Screen tab title="Reminders" footer={listed && <Button {...ADD} />}>
      {storage === 'loading' && <SkeletonList />}
      {storage === 'unreadable' && <UnreadableReminders />}
      {storage === 'ready' && (
        <>
          <DeliveryNotice />
          <ReminderList reminders={reminders} />
        </>
      )}
    </Screen>
  );
}
