import { UserFacingError } from '@shared/api/errors';
import { createSerialQueue } from '@shared/utils/serial-queue';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { hasEnded } from './doses';
import { syncNotifications } from './sync-notifications';
import { readClock } from './phone-clock';
import { haveSameFields, reminderFormSchema } from './reminder-schema';
import { readReminders, writeReminders } from './reminder-storage';
import { askPermission, dismissDelivered } from './system-notifications';

/**
 * `storage` is `loading`, `ready` or `unreadable`. `coverage` tells, by reminder id, what the
 * system holds; it is null when the system could not be asked.
 */
export const useReminders = create(() => ({
  storage: 'loading',
  reminders: [],
  permission: null,
  coverage: {},
}));

const CHANGED_MEANWHILE =
  'This reminder was changed after you opened it, so nothing was saved. Go back and open it again.';

// One change at a time: a save and a return to the app must not interleave.
const enqueue = createSerialQueue();

/** Pauses courses that have ended, then makes the system match. Every change ends here. */
async function schedule(stored) {
  const clock = readClock();
  const coldStart = useReminders.getState().permission === null;
  const current = stored.map((one) => (hasEnded(one, clock) ? { ...one, status: 'paused' } : one));
  const outcome = await syncNotifications(current, clock, { coldStart }).catch(() => ({
    coverage: null,
  }));
  const reminders = current.map((one) => ({
    ...one,
    notificationIds: outcome.coverage?.[one.id]?.notificationIds ?? [],
  }));
  // This write holds only what the next open works out again, so its failure loses nothing.
  await writeReminders(reminders).catch(() => {});
  useReminders.setState({ storage: 'ready', reminders, ...outcome });
}

/** Stores first and schedules second, so that the next open finishes whatever was interrupted. */
async function replaceAll(reminders) {
  await writeReminders(reminders);
  await schedule(reminders);
}

const change = (edit) => enqueue(async () => replaceAll(edit(await readReminders())));

const update = (id, changesTo) =>
  change((reminders) =>
    reminders.map((one) =>
      one.id === id ? { ...one, ...changesTo(one), updatedAt: new Date().toISOString() } : one,
    ),
  );

/** If the list cannot be read, it and its notifications are left exactly as they are. */
export const refreshReminders = () =>
  enqueue(() =>
    readReminders().then(schedule, () => useReminders.setState({ storage: 'unreadable' })),
  );

/** Shows the system's prompt where it still can be shown. */
export async function allowNotifications() {
  await askPermission();
  await refreshReminders();
}

export async function addReminder(form) {
  const reminder = {
    id: randomUUID(),
    ...reminderFormSchema.parse(form),
    status: 'active',
    notificationIds: [],
    updatedAt: new Date().toISOString(),
  };
  await change((reminders) => [...reminders, reminder]);
  if (useReminders.getState().permission === 'askable') await allowNotifications();
}

/**
 * `opened` is the reminder as the form first showed it, which keeps a stale form from bringing an
 * old dose back. A course that paused itself by ending starts again when it is given more days.
 */
export const editReminder = (opened, form) =>
  update(opened.id, (before) => {
    if (!haveSameFields(before, opened)) throw new UserFacingError(CHANGED_MEANWHILE);
    return {
      ...reminderFormSchema.parse(form),
      status: hasEnded(before, readClock()) ? 'active' : before.status,
    };
  });

export const switchReminder = (id, on) => update(id, () => ({ status: on ? 'active' : 'paused' }));

export const deleteReminder = (id) =>
  change((reminders) => reminders.filter((one) => one.id !== id));

/** Erases every reminder, unreadable ones too, and their notifications. */
export const eraseReminders = () =>
  enqueue(async () => {
    await replaceAll([]);
    await dismissDelivered();
  });
