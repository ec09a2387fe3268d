import { z } from 'zod';

// The pieces that responses are described with. They document the API, and tests hold it to them.

export const decimalResponse = z.string().regex(/^-?\d+\.\d{2}$/);

export const instantResponse = z.iso.datetime();

export const noContent = z.null().describe('No content');

export const errorResponse = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .describe('An error');

export const toInstant = (milliseconds) =>
  milliseconds == null ? null : new Date(milliseconds).toISOString();

export const tokenResponse = z.object({ token: z.string() });
