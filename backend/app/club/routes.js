import { z } from 'zod';
import { forAdmin, forAnyone } from '#backend/http/access';
import { text } from '#shared/schemas/fields';
import { findLatestTerms } from './repository.js';
import { publishTerms } from './terms.js';

const clubAnswer = z.object({
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  pointsPerUnit: z.number(),
  cashbackPercent: z.number(),
  cashbackVoucherDays: z.int(),
  demo: z.boolean(),
});

const termsAnswer = z.object({ version: z.int(), text: z.string() });

export function clubRoutes(api, { clock, db, settings }) {
  api.get(
    '/club',
    forAnyone({ summary: "The club's name, currency and rates", response: { 200: clubAnswer } }),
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

  api.get(
    '/club/terms',
    forAnyone({ summary: 'The terms of membership', response: { 200: termsAnswer } }),
    () => findLatestTerms(db.read),
  );

  api.put(
    '/admin/terms',
    forAdmin({
      summary: 'Replace the terms of membership',
      body: z.object({ text: text(100_000, 'Write the terms.') }),
      response: { 200: termsAnswer },
    }),
    ({ body }) => db.write((tx) => publishTerms(tx, body.text, clock.now())),
  );
}
