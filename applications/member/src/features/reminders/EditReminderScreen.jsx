import { Button, ConfirmDialog, Screen, Spinner } from '@shared/components';
import { goBack } from '@shared/utils/navigation';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { deleteReminder, editReminder, useReminders } from './reminder-store';
import { ReminderForm } from './ReminderForm';

const TITLE = 'Edit reminder';

function DeleteReminder({ reminder }) {
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteReminder(reminder.id) });
  return (
    <>
      <Button
        label="Delete reminder"
        icon="trash-can-outline"
        variant="text"
        tone="red"
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={confirming}
        title={`Delete ${reminder.medicationName}?`}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        danger
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onCancel={() => setConfirming(false)}
      >
        Its notifications will stop. To stop them only for a while, pause it instead.
      </ConfirmDialog>
    </>
  );
}

function EditForm({ reminder }) {
  const [opened] = useState(reminder);
  return (
    <ReminderForm title={TITLE} initial={opened} onSave={(values) => editReminder(opened, values)}>
      <DeleteReminder reminder={reminder} />
    </ReminderForm>
  );
}

export function EditReminderScreen() {
  const { id } = useLocalSearchParams();
  const { storage, reminders } = useReminders();
  const reminder = reminders.find((one) => one.id === id);
  const gone = storage !== 'loading' && !reminder;

  // Leaves only once the form is gone, so that deleting never asks about unsaved changes.
  useEffect(() => {
    if (gone) goBack('/reminders');
  }, [gone]);

  if (!reminder) {
    return (
      <Screen title={TITLE}>
        <Spinner />
      </Screen>
    );
  }
  return <EditForm key={id} reminder={reminder} />;
}
