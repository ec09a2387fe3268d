import { expect, test } from 'vitest';
import { runImport } from '#platform/imports/run-import';
import { describeOnEachDatabase } from '#testing/each-database';
import { productsImporter } from './importer.js';

describeOnEachDatabase('the catalogue', (club) => {
  const importRows = (lines, options) =>
    runImport(productsImporter, club.club, { file: Buffer.from(lines.join('\r\n')), ...options });
  const list = async (query) => club.admin.get(`/admin/products?${new URLSearchParams(query)}`);
  const stored = async (q) => (await list({ q })).items;

  test('an edit changes only what it names, and an SKU stays unique', async () => {
    const product = await club.addProduct({ requiresPrescription: true, barcode: '0012' });
    const other = await club.addProduct();
    const path = `/admin/products/${product.id}`;
    await club.admin.patch(path, { price: 3.6, barcode: null, sku: product.sku });
    expect(await club.admin.get(path)).toEqual({ ...product, price: '3.60', barcode: null });

    const { sku } = other;
    for (const { status, body } of [
      await club.admin.call('PATCH', path, { sku }),
      await club.admin.call('POST', '/admin/products', { sku, name: 'Twin', price: '1.00' }),
    ]) {
      expect([status, body.error.code]).toEqual([409, 'sku_taken']);
    }
    expect((await club.admin.call('PATCH', '/admin/products/none', {})).status).toBe(404);
  });

  test.each([{ name: ' ' }, { price: '1.005' }, { price: -1 }, { imageUrls: ['ftp://x/a.png'] }])(
    'refuses %j',
    async (bad) => {
      const body = { sku: 'BAD', name: 'Soap', price: '1.00', ...bad };
      expect((await club.admin.call('POST', '/admin/products', body)).status).toBe(400);
    },
  );

  test('the back-office searches and pages, deactivated products included', async () => {
    for (const name of ['Thé C', 'thé A', 'THE B']) {
      await club.addProduct({ name, activeIngredient: 'Théine', active: name !== 'THE B' });
    }
    const first = await list({ q: 'theine', limit: 2 });
    const second = await list({ q: 'theine', cursor: first.nextCursor });
    const names = [...first.items, ...second.items].map(({ name }) => name);
    expect(names).toEqual(['thé A', 'THE B', 'Thé C']);
    expect((await list({ q: 'theine', active: false })).items).toMatchObject([{ name: 'THE B' }]);
    expect(await stored('th%ne')).toEqual([]);
  });

  test('a deactivated product has no page for members', async () => {
    const [member, { id }] = [await club.addMember(), await club.addProduct({ active: false })];
    expect((await member.call('GET', `/products/${id}`)).status).toBe(404);
  });

  test('a price list leaves absent columns alone, and a blank never lifts a prescription', async () => {
    await importRows([
      '\uFEFFSKU;Name;Price;Category;Active ingredient;Requires prescription;image_urls',
      '00071;Zelvo 5 mg, comprimé;1 230,52;Orale;ZELVORINE;TRUE;https://example.com/a.png',
    ]);
    const [product] = await stored('00071');
    expect(product).toMatchObject({ sku: '00071', price: '1230.52', requiresPrescription: true });

    const priceList = ['sku,name,price', '00071,"Zelvo 5 mg, comprimé",9.99', '00072,Comb,1'];
    expect(await importRows(priceList)).toMatchObject({ added: 1, changed: 1, unchanged: 0 });
    expect(await stored('00071')).toEqual([{ ...product, price: '9.99' }]);
    expect(await importRows(priceList)).toMatchObject({ added: 0, changed: 0, unchanged: 2 });

    await importRows(['sku,name,price,category,requiresPrescription', '00071,Zelvo,9.99,,']);
    expect(await stored('00071')).toMatchObject([{ category: '', requiresPrescription: true }]);
  });

  test("a web shop's export becomes plain text, with guarded codes and each picture", async () => {
    const { warnings } = await importRows([
      'sku,name,price,description,imageUrls,POM',
      `'0004004,Wash &amp; go,$3.00,<p>Gentle <b>wash</b></p>,"https://a.example/1,http://a.example/2",POM`,
    ]);
    expect(await stored('0004004')).toMatchObject([
      {
        sku: '0004004',
        name: 'Wash & go',
        description: 'Gentle wash',
        imageUrls: ['https://a.example/1', 'http://a.example/2'],
        requiresPrescription: true,
      },
    ]);
    expect(warnings).toEqual([expect.stringMatching(/^Line 2: .*http:\/\//)]);
  });

  test('a price in another currency is a bad row, and new goods without a prescription are remarked on', async () => {
    expect(await importRows(['sku,name,price', 'X1,Cream,12.50 EUR', 'X2,Cream,1'])).toMatchObject({
      problems: [{ line: 2, column: 'price', message: expect.stringContaining('USD') }],
      warnings: [expect.stringContaining('None of the new products needs a prescription')],
    });
  });

  test('a preview lists each field that would change, and counts what would be cleared', async () => {
    const { sku, name } = await club.addProduct({ imageUrls: ['https://a.example/1'] });
    const lines = ['sku,name,price,imageUrls,active', `${sku},${name},3,,`];
    expect(await importRows(lines, { dryRun: true })).toMatchObject({
      cleared: 1,
      fieldChanges: [
        { field: 'price', changed: 1, cleared: 0 },
        { field: 'imageUrls', changed: 0, cleared: 1 },
      ],
      changes: [
        { record: sku, field: 'imageUrls', before: 'https://a.example/1', after: '' },
        { record: sku, field: 'price', before: '2.50', after: '3.00' },
      ],
    });
  });

  test('a long file with one bad row changes nothing, and with none reaches search', async () => {
    const member = await club.addMember();
    const rows = Array.from({ length: 4500 }, (_, at) => `BULK${at},Pumice ${at},1.00`);
    const lines = ['sku,name,price', ...rows, 'BULK-LAST,Pumice,free'];
    expect(await importRows(lines)).toMatchObject({
      applied: false,
      problems: [{ line: 4502, column: 'price' }],
    });
    expect(await importRows(lines.slice(0, -1), { dryRun: true })).toMatchObject({ added: 4500 });
    expect(await stored('pumice')).toEqual([]);
    expect(await club.club.db.read.selectFrom('stagedProducts').selectAll().execute()).toEqual([]);

    await importRows(lines, { skipInvalid: true });
    const found = async () => (await member.get('/products?q=pumice+4499')).items;
    await expect.poll(found, { timeout: 30_000 }).toMatchObject([{ sku: 'BULK4499' }]);

    // Two more versions of every product make the server build its index afresh.
    for (const name of ['Sponge', 'Flannel', 'Towel']) {
      await importRows(lines.slice(0, -1).map((line) => line.replace('Pumice', name)));
      const renamed = async () => (await member.get(`/products?q=${name}+4499`)).items;
      await expect.poll(renamed, { timeout: 30_000 }).toMatchObject([{ sku: 'BULK4499' }]);
    }
    expect(await found()).toEqual([]);
  });
});
