// A browser cannot notify once its page is closed, so reminders are kept but never scheduled.
const nothing = () => {};

export const readPermission = async () => 'unsupported';
export const listPending = async () => [];
export const hasExactAlarmSetting = () => false;
export const onReminderTapped = () => nothing;
export {
  nothing as askPermission,
  nothing as cancel,
  nothing as dismissDelivered,
  nothing as schedule,
  nothing as showInForeground,
};
