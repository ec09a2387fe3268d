import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

let usualLevel = null;

export async function brighten() {
  usualLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

/** Android overrides only this app's window. iOS changes the phone's own level, so it is put back. */
export async function restoreBrightness() {
  const level = usualLevel;
  if (level === null) return;
  usualLevel = null;
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(level);
}
