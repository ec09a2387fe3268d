import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'medication-reminders';
const KIND = 'reminder';
const ANDROID_12 = 31;

/** iOS drops whatever exceeds 64 in silence; Android throws at 500 alarms, other libraries' too. */
export const pendingLimit = () => (Platform.OS === 'ios' ? 64 : 450);

/** Creates the channel, which Android 13 needs before it shows the prompt. False if switched off. */
async function openChannel() {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Medication reminders',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    // Expo Go rejects this call. Notifications then use the default channel.
  }).catch(() => null);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** `granted`, `askable` (the prompt can still be shown) or `denied`. */
export async function readPermission() {
  const channelIsOn = await openChannel();
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return channelIsOn ? 'granted' : 'denied';
  // Android reports `granted` with another status when the app's switch in Settings is off.
  return canAskAgain && !granted ? 'askable' : 'denied';
}

export async function askPermission() {
  if ((await readPermission()) === 'askable') await Notifications.requestPermissionsAsync();
}

export async function listPending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

function triggerFor({ time, weekday, at }) {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = time.split(':').map(Number);
  if (at !== undefined) return { type: DATE, date: at };
  if (weekday === undefined) return { type: DAILY, hour, minute };
  // Both systems count Sunday as 1.
  return { type: WEEKLY, weekday: weekday + 1, hour, minute };
}

/** Replaces a pending notification that has the same id. */
export function schedule({ id, title, body, ...when }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // A Focus on iOS holds back whatever is not time-sensitive.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive', data: { kind: KIND } },
    trigger: { ...triggerFor(when), channelId: CHANNEL_ID },
  });
}

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export const dismissDelivered = () => Notifications.dismissAllNotificationsAsync();

export function showInForeground() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Calls back for every tap on a reminder, the one that launched the app included. */
export function onReminderTapped(callback) {
  const handle = (response) => {
    if (response?.notification.request.content.data?.kind !== KIND) return;
    Notifications.clearLastNotificationResponse();
    callback();
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export const openNotificationSettings = () => Linking.openSettings();

/** There is no call that tells whether the member has allowed exact alarms. */
export const hasExactAlarmSetting = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12;

export const openExactAlarmSetting = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
