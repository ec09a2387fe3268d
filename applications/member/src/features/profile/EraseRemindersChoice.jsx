import { useReminders } from '@features/reminders/reminder-store';
import { Checkbox, Text } from '@shared/components';
import { pluralize } from '@shared/utils/format';
import { View } from 'react-native';

/** Offered on leaving an account, when the phone holds any reminders. */
export function EraseRemindersChoice({ value, onValueChange }) {
  const count = useReminders((state) => state.reminders.length);
  if (count === 0) return null;
  return (
    <View>
      <Checkbox
        label={`Also erase the ${pluralize(count, 'reminder')} on this phone`}
        value={value}
        onValueChange={onValueChange}
      />
      <Text variant="small" tone="muted">
        Reminders belong to the phone, not to your account, so some may be someone else's.{' '}
        {value ? 'All of them will stop.' : 'They will keep ringing.'}
      </Text>
    </View>
  );
}
