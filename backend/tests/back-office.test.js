import { afterEach, expect, test, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { addAdmin } from '#modules/admins';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('the back-office', (t) => {
  afterEach(() => vi.restoreAllMocks());

  const changes = async () => (await t.admin.get('/admin/changes?limit=100')).items;
  const importFile = (path, file) =>
    t.admin.call('POST', `/admin/imports/${path}`, Buffer.from(file), {
      'content-type': 'text/csv',
    });

  async function adminCalls() {
    return Object.entries((await t.anyone.get('/openapi.json')).paths)
      .flatMap(([url, methods]) =>
        Object.keys(methods).map((method) => ({
          method: method.toUpperCase(),
          path: url.replace('/api/v1', '').replace(/\{(\w+)\}/g, ':$1'),
        })),
      )
      .filter(({ path }) => path.startsWith('/admin/') && path !== '/admin/sign-in');
  }

  test("a member's token or a till key opens none of it", async () => {
    const callers = [t.anyone, await t.addMember(), await t.addTill(await t.addUnit())];
    const calls = await adminCalls();
    expect(calls.length).toBeGreaterThan(30);
    for (const { method, path } of calls) {
      const responses = await Promise.all(callers.map((caller) => caller.call(method, path)));
      expect([method, path, ...responses.map(({ status }) => status)]).toEqual([
        method,
        path,
        401,
        403,
        403,
      ]);
    }
  });

  test('every call that changes something has its words in the record', async () => {
    const changing = (await adminCalls()).filter(({ method }) => method !== 'GET');
    expect(changing.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(
      t.routes
        .filter(({ config }) => config?.change?.action)
        .map(({ method, url }) => `${method} ${url.replace('/api/v1', '')}`)
        .sort(),
    );
  });

  test('a change is recorded with who, when and what, and a refused one is not', async () => {
    const product = await t.addProduct({ name: 'Plasters' });
    t.clock.set(Date.parse('2030-05-01T10:00:00Z'));
    await t.admin.patch(`/admin/products/${product.id}`, { price: 3.6 });
    await t.admin.call('PATCH', `/admin/products/${product.id}`, { price: 'free' });
    await t.admin.call('PATCH', '/admin/products/nothing', { price: 1 });
    t.clock.reset();

    const [changed, added] = await changes();
    expect(changed).toEqual({
      id: expect.any(String),
      adminEmail: (await t.admin.get('/admin/me')).email,
      action: 'Changed a product',
      resource: 'products',
      recordId: product.id,
      label: 'Plasters',
      details: { price: '3.60' },
      before: { price: '2.50' },
      names: { [product.id]: 'Plasters' },
      confirmed: true,
      createdAt: expect.stringMatching(/^2030-05-01T10:00/),
    });
    expect(added).toMatchObject({ action: 'Added a product', recordId: product.id });
  });

  test("the record holds no password, key, code or member's details", async () => {
    const member = await t.addMember({ name: 'Zelda Private' });
    const till = await t.addTill(await t.addUnit());
    const path = `/admin/members/${member.id}`;
    await t.admin.post(`${path}/adjustments`, {
      wallet: 'cashback',
      amount: '3.60',
      reason: 'Zelda asked',
    });
    const { code } = await t.admin.post(`${path}/reset-codes`);
    await t.admin.delete(`${path}/tax-id`);
    const login = { email: 'second@example.com', password: 'first secret' };
    await addAdmin(t.club, login.email, login.password);
    const second = t.as((await t.anyone.post('/admin/sign-in', login)).token);
    const { token } = await second.put('/admin/password', {
      currentPassword: login.password,
      password: 'next secret',
    });

    expect((await changes()).slice(0, 5)).toMatchObject([
      { action: 'Changed their own password', adminEmail: login.email, confirmed: true },
      { action: 'Released a tax ID', recordId: member.id, confirmed: true },
      { action: 'Issued a password reset code', recordId: member.id, confirmed: true },
      { action: 'Adjusted a balance', details: { wallet: 'cashback', amount: '3.60' } },
      { action: 'Created a till key', label: 'Harbour' },
    ]);
    const stored = JSON.stringify(
      await t.club.db.read.selectFrom('adminChanges').selectAll().execute(),
    );
    for (const secret of [
      'Zelda',
      'secret',
      member.email,
      member.taxId,
      member.memberNumber,
      till.key,
      code,
      token,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });

  test('a change whose outcome cannot be recorded is still answered, and stays listed', async () => {
    const { write } = t.club.db;
    vi.spyOn(t.club.log, 'error').mockReturnValue();
    vi.spyOn(t.club.db, 'write')
      .mockImplementationOnce(write)
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('The disk is full'));
    const partner = await t.admin.post('/admin/partners', { name: 'Gym', benefit: 'Free towel' });
    expect(partner.name).toBe('Gym');
    expect((await changes())[0]).toMatchObject({ action: 'Added a partner', confirmed: false });
  });

  test('a call that changes nothing leaves no entry', async () => {
    const unit = await t.addUnit();
    const key = await t.admin.post('/admin/till-keys', { unitId: unit.id });
    const member = await t.addMember();
    const dates = { startsAt: '2000-01-01T00:00Z', endsAt: '2999-01-01T00:00Z' };
    const campaign = await t.admin.post('/admin/campaigns', { title: 'A', body: 'B', ...dates });
    for (const call of [
      () => t.admin.post(`/admin/campaigns/${campaign.id}/send`),
      () => t.admin.post(`/admin/till-keys/${key.id}/revoke`),
      () => t.admin.delete(`/admin/members/${member.id}/tax-id`),
      () => t.admin.put('/admin/terms', { text: 'Be kind.' }),
      () => t.admin.patch('/admin/settings', { name: 'Quay Club' }),
      () => importFile('products?fileName=prices.csv', 'sku,name,price\nONCE,Once,1'),
    ]) {
      const { length } = await changes();
      await call();
      await call();
      expect(await changes(), String(call)).toHaveLength(length + 1);
    }
    expect((await changes())[0].label).toBe('prices.csv');
  });

  test('stock is recorded by name, as it was stored', async () => {
    const [unit, { sku }] = [
      await t.addUnit({ name: 'Hill' }),
      await t.addProduct({ name: 'Tape' }),
    ];
    const set = (item) =>
      t.admin.put('/admin/stock', { unitId: unit.id, items: [{ sku, ...item }] });
    await set({ level: 'low' });
    await set({ quantity: 0, level: 'in_stock' });
    expect((await changes())[0]).toMatchObject({
      names: { [unit.id]: 'Hill' },
      details: { [`Tape (${sku})`]: 'out' },
      before: { [`Tape (${sku})`]: 'low' },
    });
  });

  test('an import previews, refuses bad rows, and applies the rest when asked', async () => {
    const file = 'sku;name;price;colour\n007;Gauze;1,50;red\n008;Tape;free;blue\n';
    const found = async () => (await t.admin.get('/admin/products?q=gauze')).items;
    const before = await changes();

    expect((await importFile('products?dryRun=true', file)).body).toMatchObject({
      applied: false,
      added: 1,
      invalid: 1,
      problems: [{ line: 3, column: 'price', value: 'free' }],
      ignoredColumns: ['colour'],
    });
    expect((await importFile('products', file)).body.applied).toBe(false);
    expect([await found(), await changes()]).toEqual([[], before]);

    expect((await importFile('products?skipInvalid=true', file)).body.applied).toBe(true);
    expect(await found()).toMatchObject([{ sku: '007', price: '1.50' }]);
    expect((await changes())[0].details).toEqual({
      kind: 'products',
      added: 1,
      changed: 0,
      invalid: 1,
    });
  });

  test('an import takes a workbook, and refuses a file that it cannot read', async () => {
    const rows = [
      ['code', 'name', 'address', 'city'],
      ['X1', 'Workbook', '1 Row', 'Leeds'],
    ];
    const workbook = await writeExcelFile(rows).toBuffer();
    expect((await importFile('units', workbook)).body).toMatchObject({ applied: true, added: 1 });
    for (const file of ['', 'code,name\nX2,Short', '/etc/hostname']) {
      expect((await importFile('units', file)).status).toBe(400);
    }
  });
});
