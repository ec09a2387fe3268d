import { DAY_NAMES } from '@pharmacy-club/shared/hours/calendar';
import { Checkbox, Field, Segments } from '@shared/components';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { WEEK } from './reminder-text';

const CHOICES = [
  { value: 'every', label: 'Every day' },
  { value: 'chosen', label: 'Chosen days' },
];

/** The value is null for every day, or else the chosen weekdays. None is ticked for the member. */
export function DaysField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'days' });
  const { value: days, onChange } = field;
  return (
    <Field form={form} label="Days" error={fieldState.error?.message}>
      <Segments
        label="Days"
        options={CHOICES}
        value={days ? 'chosen' : 'every'}
        onChange={(choice) => onChange(choice === 'chosen' ? (days ?? []) : null)}
      />
      {days && (
        <View>
          {WEEK.map((day) => (
            <Checkbox
              key={day}
              label={DAY_NAMES[day]}
              value={days.includes(day)}
              onValueChange={(on) => onChange(on ? [...days, day] : days.filter((d) => d !== day))}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
