import { z } from 'zod';

const flag = z.stringbool('Give true or false.').default(false);

export const importOptions = z.object({ dryRun: flag, skipInvalid: flag });

export const importResponse = z.object({
  kind: z.string(),
  applied: z.boolean(),
  rows: z.int(),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  invalid: z.int(),
  problems: z.array(
    z.object({
      line: z.int(),
      column: z.string().nullish(),
      value: z.string(),
      message: z.string(),
    }),
  ),
  warnings: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
