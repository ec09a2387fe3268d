import { z } from 'zod';
import { decimalResponse } from '#platform/http/responses';

const unlessUnset = z.string().describe('Empty when the club has not set it');

export const publicSettingsResponse = z.object({
  name: z.string(),
  logoUrl: z.string().nullable().describe('A path on this server, or a whole address'),
  contactPhone: unlessUnset,
  contactEmail: unlessUnset,
  contactWebsite: unlessUnset,
  taxIdLabel: z.string(),
  taxIdRequired: z.boolean(),
  minAppVersion: unlessUnset,
});

export const settingsResponse = publicSettingsResponse.extend({
  helpdeskPointsLimit: z.int(),
  helpdeskCashbackLimit: decimalResponse,
});
