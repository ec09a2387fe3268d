import { isIP } from 'node:net';
import { z } from 'zod';
import { toCents } from '#shared/money';
import { isTimeZone } from '#shared/time-zone';
import { CommandError } from './errors.js';

const whole = (min, max) => {
  const problem = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(problem).int(problem).min(min, problem).max(max, problem);
};

const hundredths = (max) => {
  const problem = `must be a number from 0 to ${max}, with at most two decimal places`;
  return z
    .string()
    .transform(toCents)
    .pipe(
      z
        .int(problem)
        .min(0, problem)
        .max(max * 100, problem),
    );
};

function isProxy(entry) {
  const [address, range = '1'] = entry.trim().split('/');
  const isRange = /^\d+$/.test(range) || isIP(range);
  return (
    /^(loopback|linklocal|uniquelocal)$/.test(entry.trim()) || Boolean(isIP(address) && isRange)
  );
}

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(4000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  CLUB_NAME: z.string().max(60, 'must have at most 60 characters').optional(),
  CLUB_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as America/Sao_Paulo')
    .optional(),
  CURRENCY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'must be a currency code such as USD'))
    .optional(),
  POINTS_PER_UNIT: hundredths(1000).optional(),
  CASHBACK_PERCENT: hundredths(100).optional(),
  MAX_SALE_TOTAL: hundredths(100_000_000).prefault('50000'),
  CASHBACK_VOUCHER_DAYS: whole(1, 365).default(30),
  LOW_STOCK_QUANTITY: whole(0, 100_000).default(5),
  STOCK_UNKNOWN_AFTER_DAYS: whole(1, 365).default(7),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().default('no-reply@localhost'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isProxy),
      "must list the proxy's addresses or ranges, or be loopback",
    )
    .optional(),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

/** Checks every setting at once. One that is set to nothing counts as unset. */
export function readSettings(variables) {
  const given = Object.entries(variables).filter(
    ([, value]) => value !== undefined && value !== '',
  );
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `The setting ${path[0]} ${message}.`);
    throw new CommandError([...new Set(problems)].join('\n'));
  }
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    name: env.CLUB_NAME,
    timeZone: env.CLUB_TIME_ZONE,
    currency: env.CURRENCY,
    pointsPerHundredUnits: env.POINTS_PER_UNIT,
    cashbackBasisPoints: env.CASHBACK_PERCENT,
    maxSaleCents: env.MAX_SALE_TOTAL,
    cashbackVoucherDays: env.CASHBACK_VOUCHER_DAYS,
    lowStockQuantity: env.LOW_STOCK_QUANTITY,
    stockUnknownAfterDays: env.STOCK_UNKNOWN_AFTER_DAYS,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY,
    metricsToken: env.METRICS_TOKEN,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}
