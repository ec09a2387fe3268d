const networkListeners = new Set();
const appStateListeners = new Set();

/** The phone's own services: the only part of these tests that is faked. */
export const phone = {
  connected: true,
  appState: 'active',
  secureStore: new Map(),
  sockets: new Set(),

  watchNetwork(listener) {
    networkListeners.add(listener);
    listener({ isConnected: phone.connected });
    return () => networkListeners.delete(listener);
  },

  setConnected(connected) {
    phone.connected = connected;
    if (!connected) phone.sockets.forEach((socket) => socket.terminate());
    networkListeners.forEach((listener) => listener({ isConnected: connected }));
  },

  watchAppState(event, listener) {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },

  setAppState(state) {
    phone.appState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },
};
