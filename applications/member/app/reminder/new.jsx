export { NewReminderScreen as default } from '@features/reminders/NewReminderScreen';
