import { todayOn } from './doses';
import { readClock } from './phone-clock';
import { addReminder } from './reminder-store';
import { ReminderForm } from './ReminderForm';
import { FIRST_TIME } from './TimesField';

export function NewReminderScreen() {
  const blank = {
    medicationName: '',
    dose: '',
    times: [FIRST_TIME],
    days: null,
    startDate: todayOn(readClock()),
    endDate: null,
    notes: '',
  };
  return <ReminderForm title="Add reminder" initial={blank} onSave={addReminder} />;
}
