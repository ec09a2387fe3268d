import { z } from 'zod';
import { getPublicSettings, publicSettingsResponse } from '#modules/club-settings';
import { forAnyone } from '#platform/http/access';

const clubResponse = publicSettingsResponse.extend({
  currency: z.string(),
  timeZone: z.string(),
  pointsPerUnit: z.number(),
  cashbackPercent: z.number(),
  cashbackVoucherDays: z.int(),
  demo: z.boolean(),
});

export function clubRoutes(api, club) {
  const { settings } = club;
  api.get(
    '/club',
    forAnyone({
      summary: "The club's name, contact details, currency and rates",
      response: { 200: clubResponse },
    }),
    async () => ({
      ...(await getPublicSettings(club)),
      currency: settings.currency,
      timeZone: settings.timeZone,
      pointsPerUnit: settings.pointsPerHundredUnits / 100,
      cashbackPercent: settings.cashbackBasisPoints / 100,
      cashbackVoucherDays: settings.cashbackVoucherDays,
      demo: Boolean(settings.demo),
    }),
  );
}
