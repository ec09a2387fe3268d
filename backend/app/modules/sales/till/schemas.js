import { z } from 'zod';
import { voucherResponse } from '#modules/loyalty';
import { pageQuery, pageResponse } from '#platform/http/paging';
import { decimalResponse } from '#platform/http/responses';
import { withoutSymbology } from '#shared/barcode';
import { calendarDate, id, instant, money, optionalText, text } from '#shared/schemas/fields';
import { compactCode } from '#shared/text';
import { figuresResponse, saleResponse } from '../purchases/schemas.js';

const MAX_LINES = 1000;
const MAX_VOUCHERS = 20;
const NOT_A_QUANTITY = 'Give a quantity as a whole number, 1 or more.';
const NOT_A_LINE = "Give the line's place on the receipt, counting from 1.";

const code = (missing) =>
  text(64, missing)
    .transform((typed) => compactCode(withoutSymbology(typed)))
    .pipe(z.string().min(1, missing));

const voucherCode = code('Give the voucher code.');
const receiptId = text(128, 'Give the receipt number.');

const counted = z.object({
  sku: text(128, 'Give the SKU.'),
  qty: z.int(NOT_A_QUANTITY).min(1, NOT_A_QUANTITY),
});

const listOf = (item) =>
  z
    .array(item, 'List the items.')
    .min(1, 'List at least one item.')
    .max(MAX_LINES, `List at most ${MAX_LINES} items.`);

const item = counted
  .extend({
    name: optionalText(500).nullish(),
    unitPrice: money,
    discount: money
      .nullish()
      .transform((cents) => cents ?? 0)
      .describe('Money off the whole line'),
    requiresPrescription: z.boolean().nullish(),
    rewards: z
      .boolean()
      .nullish()
      .describe('False for a line outside rewards, such as a gift card'),
  })
  .refine(({ qty, unitPrice, discount }) => discount <= qty * unitPrice, {
    path: ['discount'],
    error: "A discount cannot be more than its line's amount.",
    when: ({ issues }) => issues.length === 0,
  });

const buyer = z
  .object({
    memberNumber: code('Give the card number.').nullish(),
    taxId: code('Give the tax ID.').nullish(),
  })
  .refine(({ memberNumber, taxId }) => memberNumber || taxId, 'Give a card number or a tax ID.');

export const basket = z
  .object({
    member: buyer.nullish(),
    items: listOf(item),
    voucherCodes: z
      .array(voucherCode)
      .max(MAX_VOUCHERS, `Give at most ${MAX_VOUCHERS} voucher codes.`)
      .nullish()
      .transform((codes) => codes ?? []),
  })
  .refine(({ member, voucherCodes }) => member || voucherCodes?.length > 0, {
    path: ['member'],
    error: 'Give a card number, a tax ID or a voucher code.',
  });

export const purchaseRequest = basket.safeExtend({ receiptId, date: instant.nullish() });

export const returnRequest = z.object({
  returnId: text(128, 'Give the return a number of its own.'),
  receiptId,
  unitCode: text(128, 'Give the code of the unit that sold.').nullish(),
  items: listOf(counted.extend({ line: z.int(NOT_A_LINE).min(1, NOT_A_LINE).nullish() })).nullish(),
  withholdShortfall: z
    .boolean()
    .nullish()
    .describe('Repay out of the refund any cashback that the buyer has already spent'),
});

export const missedReceiptRequest = z.object({
  unitId: id,
  receiptId,
  date: instant,
  items: listOf(item),
});

export const voidRequest = z.object({ receiptId });

export const voidResponse = z.object({
  activeCodes: z.array(z.string()).describe('The vouchers that work again'),
});

export const memberCheck = z.object({ member: buyer });

export const memberCheckResponse = z.object({
  firstName: z.string(),
  pointsBalance: z.int().nullable().describe('Null without a card number'),
  cashbackBalance: decimalResponse.nullable(),
});

export const dayQuery = pageQuery(z.tuple([z.int(), id])).extend({
  date: calendarDate.optional().describe("In the unit's own zone. Today by default."),
});

export const dayResponse = pageResponse(
  saleResponse.omit({ memberId: true, voucherIds: true }),
).extend({ totals: z.object({ sales: z.int(), total: decimalResponse }) });

export const voucherCheck = z.object({ code: voucherCode });

export const voucherCheckResponse = voucherResponse
  .pick({ status: true, kind: true, value: true, minPurchase: true, unitId: true, expiresAt: true })
  .extend({
    problem: z
      .object({ code: z.string(), message: z.string() })
      .nullable()
      .describe('Why it cannot be used at this till now'),
  });

export const quoteResponse = figuresResponse.extend({ firstName: z.string() });
