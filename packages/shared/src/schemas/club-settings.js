import { z } from 'zod';
import { money, optionalText, text } from './fields.js';
import { optionalImageAddress } from './image.js';

const emptyOr = (max, pattern, problem) =>
  optionalText(max).refine((value) => value === '' || pattern.test(value), problem);

export const clubSettingsChanges = z
  .object({
    name: text(60, "Enter the club's name."),
    logoUrl: optionalImageAddress,
    contactPhone: emptyOr(40, /^\+?[\d ()./-]{3,}$/, 'Enter a number such as +44 117 496 0000.'),
    contactEmail: emptyOr(254, z.regexes.html5Email, 'Enter an address such as club@example.com.'),
    contactWebsite: emptyOr(
      200,
      /^https:\/\/[^\s/]\S*$/,
      'Enter an address that starts with https://.',
    ),
    taxIdLabel: text(40, 'Say what members know it as.'),
    taxIdRequired: z.boolean(),
    minAppVersion: emptyOr(20, /^\d+\.\d+\.\d+$/, 'Enter a version such as 1.2.0.'),
    helpdeskPointsLimit: z
      .int('Enter a whole number.')
      .min(0, 'Enter 0 or more.')
      .max(1_000_000_000, 'Enter at most 1000000000.'),
    helpdeskCashbackLimit: money,
  })
  .partial();
