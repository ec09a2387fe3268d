import { z } from 'zod';
import { memberAnswer } from '#backend/accounts/schemas';
import { instantAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { id, optionalText } from '#shared/schemas/fields';

export const memberSearch = pageQuery(z.tuple([optionalText(1000), id])).extend({
  q: optionalText(254).default(''),
});

export const foundMemberAnswer = memberAnswer.pick({
  id: true,
  memberNumber: true,
  name: true,
  email: true,
  createdAt: true,
});

export const issuedCodeAnswer = z.object({ code: z.string(), expiresAt: instantAnswer });

export const overviewAnswer = z.object({ members: z.int(), optedIn: z.int() });

export const changePage = pageQuery(id);

export const changeAnswer = z.object({
  id: z.string(),
  adminEmail: z.string(),
  action: z.string(),
  resource: z.string(),
  recordId: z.string().nullable(),
  label: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  confirmed: z.boolean().describe('False if the server failed before it knew the outcome'),
  createdAt: instantAnswer,
});

export const importKind = z.object({ kind: z.enum(['units', 'products', 'stock']) });

const flag = z.stringbool('Give true or false.').default(false);

export const importOptions = z.object({ dryRun: flag, skipInvalid: flag });

export const importAnswer = z.object({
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
