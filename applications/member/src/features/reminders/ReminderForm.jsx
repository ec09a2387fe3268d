import { Button, DateField, DiscardGuard, FormError, Screen, TextField } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { goBack } from '@shared/utils/navigation';

import { DaysField } from './DaysField';
import { todayOn } from './doses';
import { readClock } from './phone-clock';
import { reminderFormSchema } from './reminder-schema';
import { ScheduleSummary } from './ScheduleSummary';
import { TimesField } from './TimesField';
import { useDraft } from './useDraft';

const hasNotEnded = ({ endDate }) => !endDate || endDate >= todayOn(readClock());

export function ReminderForm({ title, initial, onSave, children }) {
  const form = useSubmitForm({
    // A finished course may be edited as it is; a new end in the past is a slip.
    schema: reminderFormSchema.refine(
      (values) => values.endDate === initial.endDate || hasNotEnded(values),
      {
        path: ['endDate'],
        error: 'This date has passed. Choose today or later.',
      },
    ),
    defaultValues: initial,
    onSubmit: onSave,
    onSuccess: () => goBack('/reminders'),
  });
  // With `updatedAt` in its name, a draft never returns over a later edit.
  useDraft(`${initial.id} ${initial.updatedAt}`, form);

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError form={form} />
          <Button label="Save reminder" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      {/* A keyboard that corrects words turns one drug's name into another's. */}
      <TextField
        form={form}
        name="medicationName"
        label="Medication name"
        autoCorrect={false}
        next="dose"
      />
      <TextField
        form={form}
        name="dose"
        label="Dose"
        hint="Optional. For example, 1 tablet or 5 mL."
      />
      <DaysField form={form} />
      <TimesField form={form} />
      <DateField form={form} name="startDate" label="Start date" />
      <DateField
        form={form}
        name="endDate"
        label="End date"
        hint="Optional. The last day on which it rings."
        placeholder="No end date"
        clearable
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        hint="Optional. Shown in the notification."
        multiline
      />
      <ScheduleSummary form={form} />
      {children}
      <DiscardGuard form={form} />
    </Screen>
  );
}
