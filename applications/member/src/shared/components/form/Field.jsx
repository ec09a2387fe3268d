import { View } from 'react-native';
import { useFormState } from 'react-hook-form';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { useRevealOnSubmit } from './error-scroll';

function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} tone="red" />
      <Text variant="small" weight="medium" tone="red" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, and its error or its hint below. */
export function Field({ form, label, hint, error, className = '', children }) {
  const { submitCount } = useFormState({ control: form.control });
  const view = useRevealOnSubmit(submitCount, Boolean(error));
  return (
    <View ref={view} className={`gap-1.5 ${className}`}>
      {label ? (
        <Text weight="medium" tone="ink">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A failure that belongs to no single field. */
export function FormError({ form }) {
  const { errors, submitCount } = useFormState({ control: form.control });
  const view = useRevealOnSubmit(submitCount, Boolean(errors.root));
  if (!errors.root) return null;
  return (
    <Notice ref={view} tone="red">
      {errors.root.message}
    </Notice>
  );
}
