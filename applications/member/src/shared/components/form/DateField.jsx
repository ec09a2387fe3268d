import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../Icon';
import { Field } from './Field';
import { PickerInput } from './PickerInput';

/** The value is `YYYY-MM-DD`. Cleared, it is null. */
export function DateField({ form, name, label, hint, clearable = false, placeholder }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field form={form} label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-1">
        <PickerInput
          mode="date"
          label={label}
          placeholder={placeholder}
          invalid={fieldState.invalid}
          value={field.value}
          onChange={field.onChange}
        />
        {clearable && field.value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            tone="muted"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}
