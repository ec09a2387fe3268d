import { z } from 'zod';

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
  startDate: z.iso.date('Choose a start date.'),
  endDate: z.iso.date('Choose an end date, or leave it empty.').nullable(),
  notes: text(500, 'notes'),
};

/** What the member fills in. */
export const reminderFormSchema = z
  .object(fields)
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
  });

export const storedReminderSchema = z.object({
  id: z.string(),
  ...fields,
  status: z.enum(['active', 'paused']),
  notificationIds: z.array(z.string()),
  updatedAt: z.iso.datetime(),
});
