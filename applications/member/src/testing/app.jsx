import path from 'node:path';
import { phone as notifications } from '@features/reminders/testing/fake-phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '@shared/session/token-storage';
import { useSession } from '@shared/session/store';
import { clearToasts } from '@shared/utils/toast';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AccessibilityInfo, Platform } from 'react-native';
import { phone } from './phone';

export { notifications, phone };

/** The real backend, empty at the start of each test: see backend/testing/client.js. */
export const club = global.standIn;

const routes = getMockContext(path.join(__dirname, '../../app'));
// Compiling the screens takes a minute on a cold cache, which must not count against a test.
routes.keys().forEach(routes);

/** Ends the app as the system would. What is on disk stays. */
async function closeApp() {
  await cleanupAsync();
  clearToasts();
  useSession.getState().closeCache?.();
}

beforeEach(() => notifications.reset({ os: Platform.OS }));
afterEach(closeApp);

/** Starts the whole app at `route`. Without `member`, the phone's session stays as it is. */
export async function openApp(route = '/', { member } = {}) {
  await closeApp();
  if (member) {
    await tokenStorage.write(member.token);
    await AsyncStorage.setItem('session:member-id', member.id);
  }
  render(<ExpoRoot context={routes} location={route} />);
  await screen.findAllByRole('heading');
  // What is left out of the first frame follows it.
  await act(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
}

export const currentPath = () => store.getRouteInfo().pathname;

export const arriveAt = (route) => waitFor(() => expect(currentPath()).toBe(route));

/** Waits for the control to be there and enabled, then presses it. */
export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const fillIn = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pullToRefresh = () =>
  act(() => screen.getByTestId('screen-scroll').props.refreshControl.props.onRefresh());

const speech = AccessibilityInfo.announceForAccessibilityWithOptions;
beforeEach(() => speech.mockClear());

/** What the screen reader has been told to say during this test. */
export const announced = () => speech.mock.calls.map(([words]) => words);

export const goOffline = () => act(async () => phone.setConnected(false));
export const goOnline = () => act(async () => phone.setConnected(true));
export const leaveApp = () => act(async () => phone.setAppState('background'));
export const returnToApp = () => act(async () => phone.setAppState('active'));
