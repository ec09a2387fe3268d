import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before leaving a form with unsaved changes. Leaving as part of saving needs no confirmation. */
export function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setLeaving(data.action),
  );
  return (
    <ConfirmDialog
      visible={leaving !== null}
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    >
      What you typed has not been saved.
    </ConfirmDialog>
  );
}
