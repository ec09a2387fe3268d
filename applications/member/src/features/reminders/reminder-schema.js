import { z } from 'zod';

import { countDoseDays } from './doses';

export const MAX_TIMES = 8;

const text = (max, what) =>
  z.string().trim().max(max, `Keep the ${what} to ${max} characters or fewer.`);

const fields = {
  medicationName: text(60, 'name').min(1, 'Enter the name of the medication.'),
  dose: text(60, 'dose'),
  times: z
    .array(z.iso.time({ precision: -1, error: 'Choose a time.' }))
    .min(1, 'Add at least one time.')
    .max(MAX_TIMES, `A reminder can have up to ${MAX_TIMES} times.`)
    .refine((times) => new Set(times).size === times.length, 'Each time must be different.')
    .transform((times) => [...times].sort()),
  days: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day.')
    .transform((days) => (new Set(days).size === 7 ? null : [...new Set(days)].sort()))
    .nullable()
    .default(null),
  startDate: z.iso.date('Choose a start date.'),
  endDate: z.iso.date('Choose an end date, or leave it empty.').nullable(),
  notes: text(500, 'notes'),
};

// A missing date or day has an error of its own.
const hasADoseDay = ({ days, startDate, endDate }) =>
  !(days?.length > 0 && endDate >= startDate) || countDoseDays({ days }, startDate, endDate) > 0;

/** What the member fills in. */
export const reminderFormSchema = z
  .object(fields)
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
  })
  .refine(hasADoseDay, {
    path: ['endDate'],
    error: 'None of the chosen days falls between the start and the end date.',
  });

/** Whether two reminders hold the same in every field that the member fills in. */
export const haveSameFields = (a, b) =>
  Object.keys(fields).every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));

export const storedReminderSchema = z.object({
  id: z.string(),
  ...fields,
  status: z.enum(['active', 'paused']),
  notificationIds: z.array(z.string()),
  updatedAt: z.iso.datetime(),
});
