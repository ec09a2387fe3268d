import { useReminders } from '@features/reminders/reminder-store';
import { Checkbox, Text } from '@shared/components';
import { View } from 'react-native';

/** Offered on leaving an account, when the phone holds any reminders. */
export function EraseRemindersChoice({ value, onValueChange }) {
  const hasReminders = useReminders((state) => state.reminders.length > 0);
  if (!hasReminders) return null;
  return (
    <View>
      <Checkbox label="Also erase my reminders" value={value} onValueChange={onValueChange} />
      <Text variant="small" tone="muted">
        {value
          ? 'They will be erased from this phone and will stop.'
          : 'They will stay on this phone and keep reminding you.'}
      </Text>
    </View>
  );
}
