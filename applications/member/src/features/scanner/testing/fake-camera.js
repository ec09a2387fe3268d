// Stands in for expo-camera's native module and view. The library's own JavaScript runs on top.
import { createElement, useEffect } from 'react';
import { Platform } from 'react-native';

const PERMISSIONS = {
  unasked: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

const untouched = () => ({ permission: 'unasked', allows: true, inUse: false, view: null });

/** `allows` is what the member says at the system's prompt, and `view` the open camera's props. */
export const fakeCamera = untouched();
export const resetCamera = () => void Object.assign(fakeCamera, untouched());

export const nativeModule = {
  getCameraPermissionsAsync: async () => PERMISSIONS[fakeCamera.permission],
  async requestCameraPermissionsAsync() {
    const { permission, allows } = fakeCamera;
    if (permission === 'unasked' || permission === 'denied') {
      // iOS prompts once, and Android twice.
      const mayAskAgain = Platform.OS === 'android' && permission === 'unasked';
      fakeCamera.permission = allows ? 'granted' : mayAskAgain ? 'denied' : 'blocked';
    }
    return PERMISSIONS[fakeCamera.permission];
  },
};

export function NativeView(props) {
  const { onMountError } = props;
  const starts = fakeCamera.permission === 'granted' && !fakeCamera.inUse;
  useEffect(() => {
    if (!starts) return onMountError({ nativeEvent: { message: 'Camera could not be started' } });
    fakeCamera.view = props;
    return () => void (fakeCamera.view = null);
  });
  return createElement('ExpoCamera');
}

/** iOS reads UPC-A as EAN-13, and expo-camera then drops a leading zero from any EAN-13. */
function asOnIos(type, text) {
  if (type === 'upc_a') return { type: 'ean13', data: text };
  return { type, data: type === 'ean13' ? text.replace(/^0/, '') : text };
}

/** `data` is ML Kit's text for display. The worst is assumed of it: that separators are dropped. */
const asOnAndroid = (type, text) => ({ type, raw: text, data: text.replaceAll('\u001d', '') });

/** Holds a code before the camera, which reports it in several frames as the hand moves. */
export function showCode(type, text) {
  const { barcodeScannerEnabled, barcodeScannerSettings, onBarcodeScanned } = fakeCamera.view;
  if (!barcodeScannerEnabled || !barcodeScannerSettings.barcodeTypes.includes(type)) return;
  const code = (Platform.OS === 'ios' ? asOnIos : asOnAndroid)(type, text);
  for (const x of [10, 11, 12]) {
    onBarcodeScanned({ nativeEvent: { ...code, cornerPoints: [{ x, y: 10 }] } });
  }
}
