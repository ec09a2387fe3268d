import { Button, Field, IconButton, PickerInput } from '@shared/components';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_TIMES } from './reminder-schema';

// Offered in turn, so that a new row starts on a likely time that is not yet taken.
const USUAL_TIMES = ['08:00', '20:00', '14:00', '22:00', '12:00', '18:00', '10:00', '16:00'];

export const [FIRST_TIME] = USUAL_TIMES;

export function TimesField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'times' });
  const { value: times, onChange } = field;
  const error = [fieldState.error].flat().find(Boolean);
  const isWrong = (time) => !time || times.indexOf(time) !== times.lastIndexOf(time);

  return (
    <Field form={form} label="Times of day" error={(error?.root ?? error)?.message}>
      {times.map((time, place) => (
        <View key={place} className="flex-row items-center gap-1">
          <PickerInput
            mode="time"
            label={`Time ${place + 1}`}
            value={time}
            invalid={fieldState.invalid && isWrong(time)}
            onChange={(chosen) => onChange(times.map((one, at) => (at === place ? chosen : one)))}
          />
          {times.length > 1 && (
            <IconButton
              icon="close"
              label={`Remove time ${place + 1}`}
              tone="muted"
              onPress={() => onChange(times.filter((_, at) => at !== place))}
            />
          )}
        </View>
      ))}
      {times.length < MAX_TIMES && (
        <Button
          label="Add a time"
          icon="plus"
          variant="outlined"
          compact
          className="mt-1 self-start"
          onPress={() => onChange([...times, USUAL_TIMES.find((time) => !times.includes(time))])}
        />
      )}
    </Field>
  );
}
