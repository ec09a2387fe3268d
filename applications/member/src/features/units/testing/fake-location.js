// Stands in for expo-location. Tests set `fakeLocation`, and call `resetLocation` between them.

const PERMISSIONS = {
  unasked: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

const untouched = () => ({
  switchedOn: true,
  permission: 'unasked',
  /** What the member chooses at the system's prompt. */
  promptResult: 'granted',
  prompts: 0,
  /** May be a promise, for a position that is slow or never comes. */
  coords: { latitude: 51.4545, longitude: -2.5879, accuracy: 20 },
});

export const fakeLocation = untouched();
export const resetLocation = () => void Object.assign(fakeLocation, untouched());

export const Accuracy = { Balanced: 3 };
export const hasServicesEnabledAsync = async () => fakeLocation.switchedOn;
export const getForegroundPermissionsAsync = async () => PERMISSIONS[fakeLocation.permission];
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = async () => ({ coords: await fakeLocation.coords });

export async function requestForegroundPermissionsAsync() {
  fakeLocation.prompts += 1;
  fakeLocation.permission = fakeLocation.promptResult;
  return PERMISSIONS[fakeLocation.permission];
}
