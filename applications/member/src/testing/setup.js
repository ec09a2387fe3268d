import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { phone } from './phone';

jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  const overHttp = axios.getAdapter('http');
  axios.defaults.proxy = false;
  axios.defaults.adapter = async (request) => {
    if (require('./phone').phone.connected) return overHttp(request);
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', request);
  };
  return axios;
});
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener) => require('./phone').phone.watchNetwork(listener),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const { secureStore } = require('./phone').phone;
  return {
    getItemAsync: async (key) => secureStore.get(key) ?? null,
    setItemAsync: async (key, value) => void secureStore.set(key, value),
    deleteItemAsync: async (key) => void secureStore.delete(key),
  };
});
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    name: 'Pharmacy Club',
    version: '1.0.0',
    scheme: 'pharmacy-club',
    extra: { apiUrl: global.standIn.url, hasGoogleMapsKey: false },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock(
  'expo-camera/build/ExpoCameraManager',
  () => require('@features/scanner/testing/fake-camera').nativeModule,
);
jest.mock(
  'expo-camera/build/ExpoCamera',
  () => require('@features/scanner/testing/fake-camera').NativeView,
);
jest.mock('expo-file-system', () => require('./fake-sharing'));
jest.mock('expo-sharing', () => require('./fake-sharing'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => require('@features/reminders/testing/fake-notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-gifted-charts', () => ({ BarChart: 'BarChart' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

global.WebSocket = class extends global.NodeWebSocket {
  constructor(url) {
    super(url);
    phone.sockets.add(this);
    this.on('close', () => phone.sockets.delete(this)).on('error', () => {});
    if (!phone.connected) this.terminate();
  }
};

AppState.addEventListener = phone.watchAppState;
Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });

configure({ asyncUtilTimeout: 15_000 });

// A real server responds when it likes, so updates cannot all fall inside act().
const logError = console.error;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || logError(message, ...rest);

beforeEach(async () => {
  await global.standIn.restart();
  await AsyncStorage.clear();
  phone.secureStore.clear();
  Object.assign(phone, { connected: true, appState: 'active' });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
