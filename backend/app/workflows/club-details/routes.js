import { z } from 'zod';
import { forAnyone } from '#platform/http/access';

const clubResponse = z.object({
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  pointsPerUnit: z.number(),
  cashbackPercent: z.number(),
  cashbackVoucherDays: z.int(),
  demo: z.boolean(),
});

export function clubRoutes(api, { settings }) {
  api.get(
    '/club',
    forAnyone({ summary: "The club's name, currency and rates", response: { 200: clubResponse } }),
    () => ({
      name: settings.name,
      currency: settings.currency,
      timeZone: settings.timeZone,
      pointsPerUnit: settings.pointsPerHundredUnits / 100,
      cashbackPercent: settings.cashbackBasisPoints / 100,
      cashbackVoucherDays: settings.cashbackVoucherDays,
      demo: Boolean(settings.demo),
    }),
  );
}
