import { z } from 'zod';
import { toCents } from '../money.js';
import { fold } from '../text.js';
import { text } from './fields.js';

const MAX_EXCLUDED_CATEGORIES = 500;

/** Takes a number from 0 to `max` with at most two places, and gives its hundredths. */
export function rate(max) {
  const problem = `Enter a number from 0 to ${max}, with at most two decimal places.`;
  return z
    .union([z.string(), z.number()], problem)
    .transform(toCents)
    .pipe(
      z
        .int(problem)
        .min(0, problem)
        .max(max * 100, problem),
    );
}

export const programmeChanges = z
  .object({
    pointsPerUnit: rate(1000),
    cashbackPercent: rate(100),
    prescriptionsEarn: z.boolean(),
    cashbackPaysPrescriptions: z.boolean(),
    excludedCategories: z
      .array(text(200, 'Name the category.'), 'List the categories.')
      .max(MAX_EXCLUDED_CATEGORIES, `Exclude at most ${MAX_EXCLUDED_CATEGORIES} categories.`)
      .overwrite((names) => [...new Map(names.map((name) => [fold(name), name])).values()]),
  })
  .partial();
