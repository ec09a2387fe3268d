import { router } from 'expo-router';
import { Keyboard, Platform } from 'react-native';

export const CAN_SCAN = Platform.OS !== 'web';

/** By its address, so that the camera's code is not loaded before it is needed. */
export function openScanner() {
  Keyboard.dismiss();
  router.push('/scan');
}
