import { z } from 'zod';
import { unitResponse } from '#modules/units';
import { decimalResponse, instantResponse, tokenResponse } from '#platform/http/responses';

export const memberResponse = z.object({
  id: z.string(),
  authUserId: z.string(),
  memberNumber: z.string(),
  name: z.string(),
  email: z.string(),
  birthDate: z.iso.date(),
  taxId: z.string().nullable().describe('Null once an administrator has released it'),
  homeUnitId: z.string().nullable(),
  homeUnit: unitResponse.nullable(),
  pointsBalance: z.int(),
  cashbackBalance: decimalResponse,
  cashbackEarnedTotal: decimalResponse,
  campaignPushOptIn: z.boolean(),
  revision: z.int().describe('Grows with every change, so that an older response can be dropped'),
  createdAt: instantResponse,
});

export const signedInResponse = tokenResponse.extend({ member: memberResponse });

export const resetCodeResponse = z.object({
  delivery: z.enum(['email', 'staff']).describe('`staff` when the club sends no mail'),
});
