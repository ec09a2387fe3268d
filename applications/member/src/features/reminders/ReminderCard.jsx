import { Badge, Card, Text, Toggle } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { displayToast } from '@shared/utils/toast';
import { router } from 'expo-router';
import { View } from 'react-native';

import { hasEnded } from './doses';
import { switchReminder, useReminders } from './reminder-store';
import { describeCourse, describeGap, describeNextDose } from './reminder-text';

export function ReminderCard({ reminder, clock }) {
  const { id, medicationName, dose, notes, status } = reminder;
  const { coverage, permission } = useReminders();
  const besideSwitch = useLargeText() ? 'pt-8' : 'pr-14';
  const active = status === 'active';
  const gap = active ? describeGap(reminder, coverage?.[id], permission, clock) : null;
  const edit = () => router.push(`/reminder/${id}`);

  function toggle(on) {
    if (on && hasEnded(reminder, clock)) {
      displayToast('Choose a later end date to switch it on.', {
        tone: 'blue',
        title: 'This course has ended',
      });
      edit();
    } else {
      switchReminder(id, on).catch(() =>
        displayToast('The change could not be saved. Please try again.', { tone: 'red' }),
      );
    }
  }

  return (
    <View testID="reminder">
      <Card accessibilityHint="Opens this reminder to edit it" className="gap-1" onPress={edit}>
        <View className={besideSwitch}>
          <Text variant="heading" role="none" tone={active ? 'ink' : 'muted'}>
            {medicationName}
          </Text>
          {dose ? <Text>{dose}</Text> : null}
        </View>
        <Text weight="semibold" tone={active ? 'blue' : 'muted'}>
          {describeNextDose(reminder, clock)}
        </Text>
        <Text tone={active ? 'text' : 'muted'}>{describeCourse(reminder)}</Text>
        {notes ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {notes}
          </Text>
        ) : null}
        {gap?.title && <Badge label={gap.title} tone="amber" icon="bell-off" className="mt-1" />}
        {gap?.text && (
          <Text variant="small" tone="amber">
            {gap.text}
          </Text>
        )}
      </Card>
      <View className="absolute right-3 top-2">
        <Toggle label={`Remind me of ${medicationName}`} value={active} onValueChange={toggle} />
      </View>
    </View>
  );
}
