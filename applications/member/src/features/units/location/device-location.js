import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const RECENT_MS = 5 * 60_000;

function accessOf({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

export const deviceLocation = {
  /** Returns `granted`, `unasked`, `denied`, `blocked` (for good) or `off`. Prompts only if `ask`. */
  async access({ ask }) {
    // First, because iOS reports every app as denied while location is switched off.
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const check = ask
      ? Location.requestForegroundPermissionsAsync
      : Location.getForegroundPermissionsAsync;
    return accessOf(await check());
  },

  async coordinates() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return coords;
  },

  openSettings: (access) =>
    access === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
