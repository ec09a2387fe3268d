import { z } from 'zod';

// The pieces that answers are described with. They document the API, and tests hold it to them.

export const decimalAnswer = z.string().regex(/^-?\d+\.\d{2}$/);

export const instantAnswer = z.iso.datetime();

export const noAnswer = z.null().describe('No content');

export const errorAnswer = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .describe('A refusal');

export const toInstant = (milliseconds) =>
  milliseconds == null ? null : new Date(milliseconds).toISOString();
