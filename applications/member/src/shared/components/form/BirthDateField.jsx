import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../Text';
import { Field } from './Field';
import { Input } from './Input';

const PARTS = [
  { part: 'day', label: 'Day', length: 2, grow: 'flex-[3]' },
  { part: 'month', label: 'Month', length: 2, grow: 'flex-[4]' },
  { part: 'year', label: 'Year', length: 4, grow: 'flex-[5]' },
];

function split(date) {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}

const join = ({ year, month, day }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

/** Three typed numbers: far quicker than winding a calendar back seventy years. */
export function BirthDateField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [typed, setTyped] = useState(() => split(field.value));
  const inputs = useRef([]);

  function type(index, text) {
    const { part, length } = PARTS[index];
    const parts = { ...typed, [part]: text.replace(/\D/g, '') };
    setTyped(parts);
    field.onChange(join(parts));
    if (parts[part].length === length) inputs.current[index + 1]?.focus();
  }

  return (
    <Field label={label} hint="For example, 27 3 1956" error={fieldState.error?.message}>
      <View className="flex-row gap-3">
        {PARTS.map(({ part, label: partLabel, length, grow }, index) => (
          <View key={part} className={`gap-1 ${grow}`}>
            <Text variant="small" tone="muted" aria-hidden>
              {partLabel}
            </Text>
            <Input
              ref={(input) => {
                inputs.current[index] = input;
                if (index === 0) field.ref(input);
              }}
              label={`${partLabel} of birth`}
              invalid={fieldState.invalid}
              value={typed[part]}
              onChangeText={(text) => type(index, text)}
              inputMode="numeric"
              maxLength={length}
              autoComplete={`bday-${part}`}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
