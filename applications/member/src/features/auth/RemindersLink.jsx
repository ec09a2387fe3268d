import { useReminders } from '@features/reminders/reminder-store';
import { Button } from '@shared/components';
import { router } from 'expo-router';

/** Reminders keep firing when nobody is signed in, so they must stay within reach. */
export function RemindersLink() {
  const hasReminders = useReminders((state) => state.reminders.length > 0);
  return (
    <Button
      label={hasReminders ? 'My reminders' : 'Use reminders only'}
      variant="text"
      icon="bell-outline"
      compact
      onPress={() => router.push('/reminders')}
    />
  );
}
