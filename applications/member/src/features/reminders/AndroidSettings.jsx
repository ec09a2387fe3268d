import { Notice } from '@shared/components';
import { Platform } from 'react-native';

import {
  hasExactAlarmSetting,
  openExactAlarmSetting,
  openNotificationSettings,
} from './system-notifications';

/** The app can read neither of these settings, so the way to them is always shown. */
export function AndroidSettings() {
  if (Platform.OS !== 'android') return null;
  return (
    <>
      {hasExactAlarmSetting() && (
        <Notice
          tone="amber"
          icon="alarm"
          title="Android can delay or stop reminders"
          action={{ label: 'Allow alarms', onPress: openExactAlarmSetting }}
        >
          Unless “Alarms & reminders” is allowed for this app, they can ring an hour late. After 8
          days without opening the app, only one a day may ring.
        </Notice>
      )}
      <Notice
        tone="amber"
        icon="sleep"
        title="Keep Android from pausing this app"
        action={{ label: 'Open app settings', onPress: () => openNotificationSettings() }}
      >
        Android pauses an app that you have not opened for some months, and then no reminder rings.
        Switch off “Pause app activity if unused”.
      </Notice>
    </>
  );
}
