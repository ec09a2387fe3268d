import { Row, RowGroup } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { router } from 'expo-router';

import { dosesDueNext } from './doses';
import { readClock } from './phone-clock';
import { useReminders } from './reminder-store';
import { describeMoment, mayStaySilent } from './reminder-text';

/** Home's line: every medication that is due at the next time. Without one, it takes no room. */
export function NextDose() {
  const { reminders, coverage } = useReminders();
  useNow();
  if (reminders.length === 0) return null;
  const clock = readClock();
  const due = dosesDueNext(reminders, clock);
  if (due.length === 0) return null;

  const lines = due.map(({ reminder, next }) => {
    const what = [reminder.medicationName, reminder.dose].filter(Boolean).join(', ');
    return mayStaySilent(coverage?.[reminder.id], next) ? `${what} (will not ring)` : what;
  });
  return (
    <RowGroup>
      <Row
        testID="next-dose"
        icon="pill"
        title={`Next dose: ${describeMoment(due[0].next, clock)}`}
        subtitle={lines.join('\n')}
        onPress={() => router.navigate('/reminders')}
      />
    </RowGroup>
  );
}
