import { z } from 'zod';
import { getPublicSettings, publicSettingsResponse } from '#modules/club-settings';
import { getProgramme, programmeResponse } from '#modules/programme';
import { forAnyone } from '#platform/http/access';

const clubResponse = publicSettingsResponse.extend({
  currency: z.string(),
  timeZone: z.string(),
  ...programmeResponse.shape,
  cashbackVoucherDays: z.int(),
  demo: z.boolean(),
});

export function clubRoutes(api, club) {
  const { settings } = club;
  api.get(
    '/club',
    forAnyone({
      summary: "The club's name, contact details, currency and programme",
      response: { 200: clubResponse },
    }),
    async () => ({
      ...(await getPublicSettings(club)),
      currency: settings.currency,
      timeZone: settings.timeZone,
      ...(await getProgramme(club)),
      cashbackVoucherDays: settings.cashbackVoucherDays,
      demo: Boolean(settings.demo),
    }),
  );
}
