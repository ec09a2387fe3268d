import { toDecimal } from '#shared/money';

const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

const fromAnswer =
  (...names) =>
  ({ answer }) => ({ details: pick(answer, names) });

/** The fields that the call named, with the values that the record then had. */
const fieldsSet = ({ body, answer }) => ({
  label: answer.name ?? answer.title,
  details: pick(answer, Object.keys(body)),
});

const recordKinds = (path, noun) => ({
  [`POST /admin/${path}`]: { action: `Added a ${noun}`, keep: fieldsSet },
  [`PATCH /admin/${path}/:id`]: { action: `Changed a ${noun}`, keep: fieldsSet },
});

const tillKey = ({ answer }) => ({ label: answer.unitName, details: pick(answer, ['label']) });

const STOCK_ITEMS_KEPT = 20;

/**
 * What the record says of each call. Only what `keep` names is stored, so a password, a key, a code
 * or a member's details never are: a member appears by id alone, and a typed reason stays in the ledger.
 */
export const CHANGE_KINDS = {
  ...recordKinds('units', 'unit'),
  ...recordKinds('products', 'product'),
  ...recordKinds('campaigns', 'campaign'),
  ...recordKinds('partners', 'partner'),
  ...recordKinds('voucher-types', 'voucher type'),
  'PUT /admin/stock': {
    action: 'Set stock',
    keep: ({ body, answer }) => ({
      recordId: body.unitId,
      details: {
        updated: answer.updated,
        items: body.items
          .slice(0, STOCK_ITEMS_KEPT)
          .map(({ sku, level, quantity }) => `${sku}: ${level ?? quantity}`),
      },
    }),
  },
  'POST /admin/imports/:kind': {
    action: 'Imported a file',
    keep: fromAnswer('kind', 'added', 'changed', 'invalid'),
    madeChange: ({ answer }) => answer.applied,
  },
  'POST /admin/campaigns/:id/send': {
    action: "Sent a campaign's message",
    keep: fromAnswer('recipients'),
  },
  'POST /admin/images': { action: 'Uploaded a picture', keep: fromAnswer('url') },
  'POST /admin/till-keys': { action: 'Created a till key', keep: tillKey },
  'POST /admin/till-keys/:id/revoke': { action: 'Revoked a till key', keep: tillKey },
  'POST /admin/members/:id/adjustments': {
    action: 'Adjusted a balance',
    // A retry answers 200.
    madeChange: ({ status }) => status === 201,
    keep: ({ body: { wallet, amount } }) => ({
      details: { wallet, amount: wallet === 'cashback' ? toDecimal(amount) : amount },
    }),
  },
  'POST /admin/members/:id/reset-codes': { action: 'Issued a password reset code' },
  'DELETE /admin/members/:id/tax-id': { action: 'Released a tax ID' },
  'PUT /admin/terms': { action: 'Replaced the terms', keep: fromAnswer('version') },
  'PUT /admin/password': { action: 'Changed their own password' },
};
