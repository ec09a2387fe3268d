import { calendarDate } from '@pharmacy-club/shared/schemas/fields';
import { toAsciiDigits } from '@pharmacy-club/shared/text';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { dateInWords, datePartOrder, joinDate, splitDate } from '../../utils/birth-date';
import { locale } from '../../utils/format';
import { Text } from '../Text';
import { Field } from './Field';
import { Input } from './Input';

const PARTS = {
  day: { label: 'Day', example: '27', length: 2, grow: 'flex-[3]' },
  month: { label: 'Month', example: '3', length: 2, grow: 'flex-[4]' },
  year: { label: 'Year', example: '1956', length: 4, grow: 'flex-[5]' },
};
const SHORT_YEAR = 'Enter all four digits of the year, such as 1956.';

/** Three typed numbers: far quicker than winding a calendar back seventy years. */
export function BirthDateField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [order] = useState(() => datePartOrder(locale));
  const [typed, setTyped] = useState(() => splitDate(field.value));
  const inputs = useRef([]);

  function type(index, text) {
    const part = order[index];
    const parts = { ...typed, [part]: toAsciiDigits(text).replace(/\D/g, '') };
    setTyped(parts);
    field.onChange(joinDate(parts));
    if (parts[part].length === PARTS[part].length) inputs.current[index + 1]?.focus();
  }

  const yearHint = typed.year && typed.year.length < PARTS.year.length ? SHORT_YEAR : null;
  const hint = calendarDate.safeParse(field.value).success
    ? dateInWords(field.value, locale)
    : (yearHint ?? `For example, ${order.map((part) => PARTS[part].example).join(' ')}`);
  const error = fieldState.error && (yearHint ?? fieldState.error.message);

  return (
    <Field form={form} label={label} hint={hint} error={error}>
      <View className="flex-row gap-3">
        {order.map((part, index) => (
          <View key={part} className={`gap-1 ${PARTS[part].grow}`}>
            <Text variant="small" tone="muted" aria-hidden>
              {PARTS[part].label}
            </Text>
            <Input
              ref={(input) => {
                inputs.current[index] = input;
                if (index === 0) field.ref(input);
              }}
              label={`${PARTS[part].label} of birth`}
              invalid={fieldState.invalid}
              value={typed[part]}
              onChangeText={(text) => type(index, text)}
              inputMode="numeric"
              maxLength={PARTS[part].length}
              autoComplete={`bday-${part}`}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
