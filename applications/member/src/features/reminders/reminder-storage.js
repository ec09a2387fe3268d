import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { storedReminderSchema } from './reminder-schema';

export const STORAGE_KEY = 'reminders';
// Version 1 had no `days`, so its reminders read as daily.
const FORMAT_VERSION = 2;

const documentSchema = z.object({
  version: z.literal([1, FORMAT_VERSION]),
  reminders: z.array(storedReminderSchema),
});

/** Throws on damaged data and on a format that a newer app wrote, so that nothing replaces it. */
export async function readReminders() {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  return stored === null ? [] : documentSchema.parse(JSON.parse(stored)).reminders;
}

export function writeReminders(reminders) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, reminders }));
}
