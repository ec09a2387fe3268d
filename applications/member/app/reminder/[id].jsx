export { EditReminderScreen as default } from '@features/reminders/EditReminderScreen';
