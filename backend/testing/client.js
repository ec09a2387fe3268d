import axios from 'axios';

let serial = 0;
const unique = () => `${(serial += 1)}${Math.random().toString(36).slice(2, 6)}`.toUpperCase();

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '08:00', close: '21:00' }));

/**
 * Calls a club over HTTP, as its users do. It imports nothing of the backend, so every test runner
 * can load it. A real server needs `adminToken`; the stand-in hands one out.
 */
export function createClient(url, { adminToken, onResponse } = {}) {
  const http = axios.create({ baseURL: url, validateStatus: null, proxy: false, adapter: 'http' });

  /** Returns `{ status, body, headers }`, whatever the status. */
  async function call(method, path, { token, body, headers } = {}) {
    const start = performance.now();
    const response = await http.request({
      method,
      url: `/api/v1${path}`,
      data: body,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    onResponse?.(`${method} ${path}`, performance.now() - start);
    return { status: response.status, body: response.data, headers: response.headers };
  }

  /** `get`, `post`... return the body and throw on an error. `call` never throws. */
  function as(token) {
    const callAs = async (method, path, body, headers) =>
      call(method, path, {
        token: typeof token === 'function' ? await token() : token,
        body,
        headers,
      });
    const succeeding = (method) => async (path, body, headers) => {
      const response = await callAs(method, path, body, headers);
      if (response.status < 300) return response.body;
      throw new Error(
        `${method} ${path} answered ${response.status} ${JSON.stringify(response.body)}`,
      );
    };
    return {
      call: callAs,
      get: succeeding('GET'),
      post: succeeding('POST'),
      put: succeeding('PUT'),
      patch: succeeding('PATCH'),
      delete: succeeding('DELETE'),
    };
  }

  const getAdminToken = async () =>
    adminToken ?? (await http.get('/stand-in/admin-token')).data.token;
  const anyone = as();
  const admin = as(getAdminToken);

  const addUnit = (fields) =>
    admin.post('/admin/units', {
      code: `U${unique()}`,
      name: 'Harbour',
      address: '1 Quay Street',
      city: 'Bristol',
      lat: 51.45,
      lng: -2.6,
      timeZone: 'Europe/London',
      hours: EVERY_DAY,
      ...fields,
    });

  async function addMember({ unit, ...fields } = {}) {
    const details = {
      name: 'Test Member',
      email: `member${unique()}@example.com`.toLowerCase(),
      password: 'correct horse',
      birthDate: '1950-03-10',
      taxId: `TAX-${unique()}`,
      acceptTerms: true,
      ...fields,
    };
    const { token, member } = await anyone.post('/auth/register', details);
    const caller = as(token);
    const record = unit ? await caller.put('/me/home-unit', { unitId: unit.id }) : member;
    return { ...record, ...caller, token, password: details.password };
  }

  async function addTill(unit) {
    const { key } = await admin.post('/admin/till-keys', { unitId: unit.id });
    const caller = as(key);
    /** One line of goods for `total`, unless `basket` says otherwise. */
    const sell = (member, total, basket) =>
      caller.post('/till/purchases', {
        receiptId: `R${unique()}`,
        member: { memberNumber: member.memberNumber },
        items: [{ sku: 'GOODS', name: 'Shop goods', qty: 1, unitPrice: total }],
        ...basket,
      });
    return { ...caller, key, sell };
  }

  return {
    url,
    call,
    as,
    anyone,
    admin,
    getAdminToken,
    addUnit,
    addMember,
    addTill,
    addProduct: (fields) =>
      admin.post('/admin/products', {
        sku: `S${unique()}`,
        name: 'Paracetamol 500 mg tablets',
        category: 'Pain relief',
        price: '2.50',
        ...fields,
      }),
    addVoucherType: (fields) =>
      admin.post('/admin/voucher-types', {
        title: '10% off',
        kind: 'percent',
        value: '10.00',
        pointsCost: 300,
        validityDays: 30,
        minPurchase: '0.00',
        ...fields,
      }),
    setFaults: (...faults) => http.put('/stand-in/faults', faults),
    /** `{ now }` or `{ advanceMs }`; with neither, the clock is Node's again. */
    moveClock: (move = {}) => http.put('/stand-in/clock', move),
  };
}
