import { z } from 'zod';
import { unitResponse } from '#modules/units';
import { decimalResponse, instantResponse, tokenResponse } from '#platform/http/responses';

export const memberResponse = z.object({
  id: z.string(),
  authUserId: z.string(),
  memberNumber: z.string(),
  name: z.string(),
  email: z.string().nullable().describe('Null only for an imported member who has not claimed'),
  birthDate: z.iso.date().nullable().describe('Null if the member was imported without one'),
  taxId: z.string().nullable().describe('Null if none was given, or it has been released'),
  claimed: z.boolean().describe('False until an imported member has chosen a password'),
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
