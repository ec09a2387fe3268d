import { beforeAll, expect, test } from 'vitest';
import { addAdmin } from '#modules/admins';
import { STAFF_ROLES } from '#shared/staff-roles';
import { dumpClub } from '#testing/dump';
import { describeOnEachDatabase } from '#testing/each-database';
import { fillSmallClub } from '#testing/small-club';
import { addressOf, operationsOf, plausibleRequest, spoiledRequests } from './requests.js';

const OPEN_TO_ANYONE = [
  'GET /club',
  'GET /club/privacy',
  'GET /club/terms',
  'GET /images/{id}',
  'GET /public/campaigns',
  'POST /admin/sign-in',
  'POST /auth/password-reset-codes',
  'POST /auth/password-resets',
  'POST /auth/register',
  'POST /auth/sign-in',
];

// What each role may call under /admin, besides its own account. An owner may call everything.
const OWN_ACCOUNT = /^\w+ \/admin\/(me|password|sign-out)$/;
const MAY_CALL = {
  marketing:
    /^\w+ \/admin\/(units|products|stock|campaigns|partners|voucher-types|search-[\w-]+|empty-searches|images|imports)(\/|$)/,
  helpdesk: /^(\w+ \/admin\/members|GET \/admin\/units)(\/|$)/,
  finance: /^GET \/admin\/(overview|liabilities|write-offs|reports)(\/|$)/,
};

const nameOf = ({ method, path }) => `${method} ${path}`;

describeOnEachDatabase('every route of the OpenAPI document', (t) => {
  let operations, small, tokens;

  beforeAll(async () => {
    operations = operationsOf(await t.anyone.get('/openapi.json'));
    small = await fillSmallClub(t);
    tokens = { member: small.member.token, till: small.till.key, admin: await t.getAdminToken() };
  });

  /** Real values for each field, and for `{id}` the record that the path is about. */
  function requestFor(operation) {
    const { unit, product, member, purchase, voucher, voucherType, campaign, partner } = small;
    const records = {
      units: unit,
      products: product,
      members: member,
      purchases: purchase,
      vouchers: voucher,
      'voucher-types': voucherType,
      campaigns: campaign,
      messages: campaign,
      partners: partner,
    };
    const resource = /([\w-]+)\/{id}/.exec(operation.path)?.[1];
    return plausibleRequest(operation, {
      id: records[resource]?.id ?? 'unknown',
      unitId: unit.id,
      unitCode: unit.code,
      productId: product.id,
      sku: product.sku,
      typeId: voucherType.id,
      member: { memberNumber: member.memberNumber },
      voucherCodes: [],
      email: 'walk@example.com',
      password: 'not the password',
      month: '2027-01',
      timeZone: 'UTC',
      open: '09:00',
      close: '17:00',
      endsAt: '2999-01-01T00:00:00Z',
      imageUrl: small.picture.url,
      logoUrl: small.picture.url,
      cursor: undefined,
      level: undefined,
      updatedAt: undefined,
      earlyAccessUntil: undefined,
    });
  }

  const send = (operation, token, request = requestFor(operation)) =>
    t.call(operation.method, addressOf(operation.path, request), {
      token,
      body: JSON.stringify(request.body),
    });

  const closedRoutes = () => operations.filter(({ role }) => role !== 'anyone');

  test('is closed, but for those that were opened on purpose', async () => {
    const open = operations.filter(({ role }) => role === 'anyone');
    expect(open.map(nameOf).sort()).toEqual(OPEN_TO_ANYONE);

    const before = await dumpClub(t.club.db);
    const forged = `${tokens.admin.slice(0, -4)}AAAA`;
    for (const operation of closedRoutes()) {
      for (const token of [undefined, 'nonsense', forged]) {
        expect((await send(operation, token)).status, nameOf(operation)).toBe(401);
      }
    }
    expect(await dumpClub(t.club.db)).toEqual(before);
  });

  test('refuses the other roles', async () => {
    const before = await dumpClub(t.club.db);
    for (const operation of closedRoutes()) {
      for (const [role, token] of Object.entries(tokens)) {
        if (role === operation.role) continue;
        expect((await send(operation, token)).status, nameOf(operation)).toBe(403);
      }
    }
    expect(await dumpClub(t.club.db)).toEqual(before);
  });

  test('admits each staff role to its own calls, and refuses it the rest', async () => {
    const staffRoutes = operations.filter(({ role }) => role === 'admin');
    // Ids that name nothing, and no body: a call that is admitted then changes nothing.
    const probe = (operation) => ({
      params: { ...requestFor(operation).params, id: 'unknown' },
      query: {},
    });
    for (const role of STAFF_ROLES) {
      const admin = await addAdmin(t.club, `${role}@example.com`, 'a long password', role);
      const wrong = [];
      for (const operation of staffRoutes) {
        const name = nameOf(operation);
        const allowed = role === 'owner' || OWN_ACCOUNT.test(name) || MAY_CALL[role].test(name);
        const token = t.club.tokens.issue('admin', admin);
        const { status } = await send(operation, token, probe(operation));
        if (status === 401 || (status !== 403) !== allowed) wrong.push(`${name} ${status}`);
      }
      expect(wrong, role).toEqual([]);
    }
  });

  test("neither shows nor changes another member's records", async () => {
    const stranger = await t.addMember({ unit: small.unit });
    const before = await dumpClub(t.club.db);
    const byId = operations.filter(({ path }) => /^\/me\/.*{id}/.test(path));
    expect(byId.length).toBeGreaterThanOrEqual(4);
    for (const operation of byId) {
      // Acknowledging a message that one does not have is no error, and must change nothing too.
      const expected = operation.method === 'DELETE' ? 204 : 404;
      expect((await send(operation, stranger.token)).status, nameOf(operation)).toBe(expected);
    }
    expect(await dumpClub(t.club.db)).toEqual(before);
  });

  test('answers bad input without a fault, and a refusal changes nothing', async () => {
    const faults = [];
    for (const operation of operations) {
      // Takes no input, and would end the token that the other calls use.
      if (operation.path.endsWith('/sign-out')) continue;
      const token = tokens[operation.role];
      const refused = [];
      for (const request of spoiledRequests(requestFor(operation))) {
        const { status, body } = await send(operation, token, request);
        if (status >= 500 || (status >= 400 && typeof body.error?.message !== 'string')) {
          faults.push(`${nameOf(operation)} ${status} ${JSON.stringify(request).slice(0, 400)}`);
        } else if (status >= 400 && operation.method !== 'GET') refused.push(request);
      }
      const before = await dumpClub(t.club.db);
      for (const request of refused) await send(operation, token, request);
      expect(await dumpClub(t.club.db), nameOf(operation)).toEqual(before);
    }
    expect(faults).toEqual([]);
  }, 600_000);
});
