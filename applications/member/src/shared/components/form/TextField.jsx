import { useController } from 'react-hook-form';
import { Field } from './Field';
import { Input } from './Input';

/** `next` names the field that the keyboard's return key moves to; `last` submits instead. */
export function TextField({ form, name, label, hint, next, last, className, ...input }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      form={form}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      className={className}
    >
      <Input
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(next && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...(last && { enterKeyHint: 'done', onSubmitEditing: form.submit })}
        {...input}
      />
    </Field>
  );
}
