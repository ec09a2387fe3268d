// Stands in for `expo-notifications`. Its own JavaScript still parses and checks every trigger;
// what happens after that is in fake-phone.js.
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';

import { phone } from './fake-phone';

export {
  AndroidImportance,
  AndroidNotificationVisibility,
} from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  phone.schedule({ identifier, content, trigger: parseTrigger(trigger) });
  return identifier;
}

export const cancelScheduledNotificationAsync = async (identifier) => phone.cancel(identifier);
export const getAllScheduledNotificationsAsync = async () => phone.pending();
export const dismissAllNotificationsAsync = async () => phone.dismissAll();
export const getPermissionsAsync = async () => phone.permissionResponse();
export const requestPermissionsAsync = async () => phone.prompt();
export const setNotificationChannelAsync = async (id, channel) => phone.setChannel(id, channel);
export const getLastNotificationResponse = () => phone.lastResponse;

export function clearLastNotificationResponse() {
  phone.lastResponse = null;
}

export function setNotificationHandler(handler) {
  phone.foregroundHandler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
