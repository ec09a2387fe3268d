import { z } from 'zod';
import { id, money, text } from './fields.js';

const wholeNumber = (max) =>
  z.int('Enter a whole number.').min(1, 'Enter 1 or more.').max(max, `Enter at most ${max}.`);

const fields = z.object({
  title: text(120, 'Enter a title.'),
  kind: z.enum(['percent', 'fixed'], 'Choose percent or fixed.'),
  value: money.refine((cents) => cents > 0, 'Enter a value above zero.'),
  pointsCost: wholeNumber(1_000_000_000),
  validityDays: wholeNumber(3650),
  minPurchase: money,
  unitId: id.nullable(),
  active: z.boolean(),
});

export const newVoucherType = fields.partial({ minPurchase: true, unitId: true, active: true });

export const voucherTypeChanges = fields.partial();
