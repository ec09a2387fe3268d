import { useController } from 'react-hook-form';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field } from './Field';

export function Checkbox({ label, value, onValueChange }) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={30} />
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}

export function CheckboxField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field form={form} error={fieldState.error?.message}>
      <Checkbox label={label} value={field.value} onValueChange={field.onChange} />
    </Field>
  );
}
