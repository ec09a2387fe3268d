import { z } from 'zod';
import { decimalAnswer, instantAnswer } from '#backend/http/answers';
import { unitAnswer } from '#backend/units/schemas';

export const memberAnswer = z.object({
  id: z.string(),
  authUserId: z.string(),
  memberNumber: z.string(),
  name: z.string(),
  email: z.string(),
  birthDate: z.iso.date(),
  taxId: z.string().nullable().describe('Null once an administrator has released it'),
  homeUnitId: z.string().nullable(),
  homeUnit: unitAnswer.nullable(),
  pointsBalance: z.int(),
  cashbackBalance: decimalAnswer,
  cashbackEarnedTotal: decimalAnswer,
  campaignPushOptIn: z.boolean(),
  revision: z.int().describe('Grows with every change, so that an older answer can be dropped'),
  createdAt: instantAnswer,
});

export const tokenAnswer = z.object({ token: z.string() });

export const signedInAnswer = tokenAnswer.extend({ member: memberAnswer });

export const resetCodeAnswer = z.object({
  delivery: z.enum(['email', 'staff']).describe('`staff` when the club sends no mail'),
});
