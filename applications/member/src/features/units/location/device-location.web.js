import * as Location from 'expo-location';

const RECENT_MS = 5 * 60_000;
// A browser never asks twice, and a page cannot open its settings.
const ACCESS = { granted: 'granted', undetermined: 'unasked', denied: 'blocked' };

export const deviceLocation = {
  async access({ ask }) {
    const check = ask
      ? Location.requestForegroundPermissionsAsync
      : Location.getForegroundPermissionsAsync;
    return ACCESS[(await check()).status];
  },
  coordinates: async () =>
    (await Location.getCurrentPositionAsync({ maximumAge: RECENT_MS })).coords,
  openSettings: null,
};
