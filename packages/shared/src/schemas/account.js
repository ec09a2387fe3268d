import punycode from 'punycode/punycode.js';
import { z } from 'zod';
import { compactCode } from '../text.js';
import { calendarDate, text } from './fields.js';

// Mail servers, and a browser's e-mail field, write a domain such as bücher.example in ASCII.
const withAsciiDomain = (address) =>
  address.replace(/@([^@]+)$/, (_, domain) => `@${punycode.toASCII(domain.normalize('NFKC'))}`);

/** A stored address as its owner writes it. */
export function readableEmail(address) {
  try {
    return punycode.toUnicode(address);
  } catch {
    return address;
  }
}

const NOT_AN_EMAIL = 'Enter an e-mail address such as name@example.com.';

export const email = text(254, 'Enter your e-mail address.')
  .toLowerCase()
  .overwrite(withAsciiDomain)
  .max(254, NOT_AN_EMAIL)
  .regex(z.regexes.html5Email, NOT_AN_EMAIL)
  .regex(/@.+\./, NOT_AN_EMAIL);

export const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, 'Use at most 128 characters.');

// Hangul fillers count as letters, yet draw nothing.
const VISIBLE = /(?![\u115f\u1160\u3164\uffa0])[\p{L}\p{N}]/u;

const name = text(200, 'Enter your name.').refine(
  (value) => VISIBLE.test(value),
  'Enter your name.',
);

// A schema with a birth date takes `now`, a function that reads the caller's clock.
export const birthDate = (now) =>
  calendarDate
    .refine(
      (date) => date < new Date(now()).toISOString().slice(0, 10),
      'Enter a date in the past.',
    )
    .refine((date) => date >= '1900-01-01', 'Enter a year from 1900 on.');

const taxIdCalled = (noun) =>
  text(40, `Enter your ${noun}.`).refine(
    (value) => compactCode(value) !== '',
    `Enter the letters and digits of your ${noun}.`,
  );

export const taxId = taxIdCalled('tax ID');

const termsVersion = z.int().min(1).optional().describe('The version of the terms that was shown');

const optionalTaxId = z.preprocess(
  (typed) => (typeof typed === 'string' && typed.trim() === '' ? undefined : typed),
  taxId.optional(),
);

export const registration = (now, { taxIdRequired = true, taxIdName = 'tax ID' } = {}) =>
  z.object({
    name,
    email,
    password: newPassword,
    birthDate: birthDate(now),
    taxId: taxIdRequired ? taxIdCalled(taxIdName) : optionalTaxId,
    acceptTerms: z.literal(true, 'Accept the terms to join.'),
    termsVersion,
  });

export const credentials = z.object({ email, password });

export const profileChanges = (now) =>
  z
    .object({
      name,
      email,
      birthDate: birthDate(now),
      taxId,
      campaignPushOptIn: z.boolean(),
      password,
    })
    .partial();

export const passwordChange = z.object({ currentPassword: password, password: newPassword });

export const resetCodeRequest = z.object({ email });

export const passwordReset = z.object({
  email,
  code: text(40, 'Enter the code.'),
  password: newPassword,
  acceptTerms: z.boolean().optional().describe('Must be true to claim an imported account'),
  termsVersion,
});

export const accountDeletion = z.object({ password });
