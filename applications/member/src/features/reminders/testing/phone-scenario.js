import { Platform } from 'react-native';

import * as phoneClock from '../phone-clock';
import { refreshReminders, useReminders } from '../reminder-store';
import { phone } from './fake-phone';

// Only the date is faked: the app's timers and the server's sockets keep running.
const REAL_TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => jest.useRealTimers());

/** A fresh install on a phone whose wall clock reads `at`. */
export function setUpPhone({ at, ...options }) {
  phone.reset({ os: Platform.OS, ...options });
  jest.useFakeTimers({ now: phone.instantOf(at), doNotFake: REAL_TIMERS });
  jest
    .spyOn(phoneClock, 'readClock')
    .mockImplementation(() => ({ now: Date.now(), timeZone: phone.timeZone }));
  useReminders.setState(useReminders.getInitialState());
}

/** Starts the app from nothing but what is on the phone. */
export function launchApp() {
  useReminders.setState(useReminders.getInitialState());
  return refreshReminders();
}

export const reminderForm = (fields) => ({
  medicationName: 'Amoxicillin',
  dose: '1 capsule',
  times: ['08:00'],
  startDate: '2027-01-06',
  endDate: null,
  notes: '',
  ...fields,
});

export const firingsUntil = async (localTime) =>
  (await phone.runUntil(localTime)).map(({ when }) => when);
