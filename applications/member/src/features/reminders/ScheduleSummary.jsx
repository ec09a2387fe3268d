import { Notice } from '@shared/components';
import { useWatch } from 'react-hook-form';

import { describeSchedule } from './reminder-text';

/** The form's last words: what it will do, so that a slip shows before it is saved. */
export function ScheduleSummary({ form }) {
  const values = useWatch({ control: form.control });
  return (
    <Notice testID="schedule-summary" icon="calendar-clock-outline" aria-live="polite">
      {describeSchedule(values)}
    </Notice>
  );
}
