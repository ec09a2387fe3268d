import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { runImport } from '#platform/imports/run-import';
import { describeOnEachDatabase } from '#testing/each-database';
import { openBatchWriter } from './batch-writer.js';
import { stockImporter } from './importer.js';

const HOUR_MS = 3_600_000;

describeOnEachDatabase('stock', (club) => {
  afterEach(() => club.clock.reset());
  const hoursAgo = (hours) => new Date(club.clock.now() - hours * HOUR_MS).toISOString();
  const importRows = (lines, options) =>
    runImport(stockImporter, club.club, { file: Buffer.from(lines.join('\n')), ...options });

  async function openShop() {
    const [unit, product] = await Promise.all([club.addUnit(), club.addProduct()]);
    const [member, till] = await Promise.all([club.addMember({ unit }), club.addTill(unit)]);
    const { sku } = product;
    const report = (...items) =>
      till.put('/till/stock', { items: items.map((item) => ({ sku, ...item })) });

    /** The product's availability, once search, its page and the back-office agree on it. */
    async function shown() {
      const [{ availability }] = (await member.get(`/products?q=${sku}`)).items;
      const detail = await member.get(`/products/${product.id}`);
      const { items } = await club.admin.get(`/admin/stock?unitId=${unit.id}&q=${sku}`);
      expect(detail.availability).toEqual(availability);
      expect(detail.stock.filter(({ unitId }) => unitId === unit.id)).toMatchObject([availability]);
      expect(items).toMatchObject([availability]);
      return availability;
    }
    const level = async () => (await shown()).level;
    return { unit, product, sku, member, till, report, shown, level };
  }

  test('no record is unknown, and a quantity gives a level', async () => {
    const { report, shown, level } = await openShop();
    expect(await shown()).toEqual({ level: 'unknown', updatedAt: null });
    for (const [quantity, expected] of [
      [6, 'in_stock'],
      [5, 'low'],
      [0, 'out'],
      [1, 'low'],
      [-2, 'out'],
    ]) {
      await report({ quantity });
      expect(await level()).toBe(expected);
    }
  });

  test('an older update never overwrites a newer one, in one call or two', async () => {
    const { report, shown } = await openShop();
    const updatedAt = hoursAgo(1);
    await report({ level: 'low', updatedAt }, { level: 'out', updatedAt: hoursAgo(2) });
    expect(await report({ level: 'out', updatedAt: hoursAgo(3) })).toEqual({
      updated: 0,
      unknownSkus: [],
    });
    expect(await shown()).toEqual({ level: 'low', updatedAt });
  });

  test('a future date or a missing level refuses the whole call', async () => {
    const { sku, till, level } = await openShop();
    for (const bad of [{ level: 'out', updatedAt: hoursAgo(-1) }, {}, { level: 'unknown' }]) {
      const items = [
        { sku, quantity: 9 },
        { sku, ...bad },
      ];
      const { status, body } = await till.call('PUT', '/till/stock', { items });
      expect(status).toBe(400);
      expect(Object.keys(body.error.fields)[0]).toMatch(/^items\.1/);
    }
    expect(await level()).toBe('unknown');
  });

  test('after seven days a level is unknown, and no longer counts as in stock', async () => {
    const { sku, member, report, shown, level } = await openShop();
    const updatedAt = hoursAgo(7 * 24 - 1);
    await report({ quantity: 9, updatedAt });
    expect(await level()).toBe('in_stock');
    club.clock.advance(2 * HOUR_MS);
    expect(await shown()).toEqual({ level: 'unknown', updatedAt });
    expect((await member.get(`/products?q=${sku}&inStock=true`)).items).toEqual([]);
  });

  test('a till takes 10,000 items, names unknown SKUs, and touches only its own unit', async () => {
    const [{ sku, till, product, member, unit }, other] = [await openShop(), await club.addUnit()];
    const unknown = Array.from({ length: 9999 }, (_, at) => `none-${at}`);
    const items = [sku, ...unknown].map((code) => ({
      sku: code,
      quantity: 9,
      updatedAt: hoursAgo(1),
    }));
    expect(await till.put('/till/stock', { items })).toEqual({ updated: 1, unknownSkus: unknown });
    const { stock } = await member.get(`/products/${product.id}`);
    expect(stock.filter(({ level }) => level !== 'unknown')).toMatchObject([{ unitId: unit.id }]);
    expect(stock).toContainEqual({ unitId: other.id, level: 'unknown', updatedAt: null });
    const tooMany = await till.call('PUT', '/till/stock', { items: [...items, items[0]] });
    expect(tooMany.status).toBe(400);
  });

  test('an administrator sets stock as a till would', async () => {
    const { unit, sku, level } = await openShop();
    const items = [{ sku, level: 'low' }];
    await club.admin.put('/admin/stock', { unitId: unit.id, items });
    expect(await level()).toBe('low');
    expect((await club.admin.call('PUT', '/admin/stock', { unitId: 'x', items })).status).toBe(404);
  });

  test('an import with bad rows names them and changes nothing, unless told to skip', async () => {
    const { unit, sku, level } = await openShop();
    const lines = [
      'Unit;SKU;Quantity;Level;Updated at',
      `${unit.code};${sku};;In stock;`,
      `NOWHERE;${sku};1;;`,
      `${unit.code};none;1;;`,
      `${unit.code};${sku};;;`,
      `${unit.code};${sku};1;;${hoursAgo(-1)}`,
    ];
    const { applied, problems } = await importRows(lines);
    expect(applied).toBe(false);
    expect(problems.map(({ line, column }) => `${line} ${column}`)).toEqual([
      '3 unit',
      '4 sku',
      '5 quantity',
      '6 updatedAt',
    ]);
    expect(await importRows(lines.slice(0, 2), { dryRun: true })).toMatchObject({ added: 1 });
    expect(await level()).toBe('unknown');
    await importRows(lines, { skipInvalid: true });
    expect(await level()).toBe('in_stock');
  });

  test('imports and tills take turns, the newest wins, and one row is kept', async () => {
    const { unit, sku, report, level } = await openShop();
    const importLevel = (value, updatedAt) =>
      importRows(['unit,sku,level,updatedAt', `${unit.code},${sku},${value},${updatedAt}`]);
    const moment = hoursAgo(2);
    await report({ level: 'out', updatedAt: moment });
    expect(await importLevel('low', hoursAgo(3))).toMatchObject({ unchanged: 1 });
    expect(await level()).toBe('out');
    expect(await importLevel('low', moment)).toMatchObject({ changed: 1 });
    expect(await level()).toBe('low');
    await report({ level: 'in_stock', updatedAt: moment });
    expect(await level()).toBe('in_stock');
    await importLevel('low', hoursAgo(1));
    await importLevel('out', hoursAgo(0));
    expect(await level()).toBe('out');
    expect(await storedRows(unit)).toHaveLength(1);
  });

  test('lots of one date add up, in a call and in a file, and differing levels are refused', async () => {
    const { unit, sku, till, report, level } = await openShop();
    await report({ quantity: 40 }, { quantity: 0 });
    expect(await level()).toBe('in_stock');
    const items = [
      { sku, level: 'out' },
      { sku, level: 'low' },
    ];
    expect((await till.call('PUT', '/till/stock', { items })).status).toBe(400);
    expect(await level()).toBe('in_stock');

    const lots = (...cells) => [
      'unit,sku,batch,quantity,level',
      ...cells.map((each, at) => `${unit.code},${sku},L${at},${each}`),
    ];
    await importRows(lots('2,', '0,'));
    expect(await level()).toBe('low');
    await importRows(lots('3,', '3,', '0,'));
    expect(await level()).toBe('in_stock');
    expect(await importRows(lots(',out', ',low'))).toMatchObject({
      applied: false,
      problems: [{ line: 2 }, { line: 3 }],
    });
  });

  test("an undated row has its file's time, so an old file cannot undo a till's report", async () => {
    const { unit, sku, report, shown, level } = await openShop();
    const file = path.join(club.sandbox.env.DATA_DIR, 'stock.csv');
    const text = `unit,sku,quantity\n${unit.code},${sku},40`;
    const savedAt = new Date(Math.floor(Date.now() / 1000) * 1000 - HOUR_MS);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, text);
    await utimes(file, savedAt, savedAt);
    await importRows([], { file });
    expect(await shown()).toEqual({ level: 'in_stock', updatedAt: savedAt.toISOString() });

    await report({ quantity: 0 });
    expect(await importRows([], { file })).toMatchObject({ changed: 0, unchanged: 1 });
    const upload = (query) => club.admin.post(`/admin/imports/stock?${query}`, Buffer.from(text));
    await upload(`modifiedAt=${savedAt.toISOString()}`);
    expect(await level()).toBe('out');
    expect((await upload(`modifiedAt=${hoursAgo(-5)}`)).changes).toEqual([
      { record: `${sku} at ${unit.code}`, field: 'level', before: 'out', after: 'in_stock' },
    ]);
  });

  test('the same level is no change but stays fresh, and rows too old to show are warned of', async () => {
    const { unit, sku, shown } = await openShop();
    const importAt = (at) =>
      importRows(['unit,sku,quantity,updatedAt', `${unit.code},${sku},9,${at}`]);
    expect((await importAt(hoursAgo(8 * 24))).warnings).toEqual([
      expect.stringContaining('Line 2: dated over 7 days ago'),
    ]);
    const updatedAt = hoursAgo(1);
    expect(await importAt(updatedAt)).toMatchObject({ changed: 0, unchanged: 1, warnings: [] });
    expect(await shown()).toEqual({ level: 'in_stock', updatedAt });
  });

  test("after the server's clock steps back, a till's later report counts, and a stale one does not", async () => {
    const { report, level } = await openShop();
    club.clock.advance(HOUR_MS);
    await report({ quantity: 40 });
    expect(await level()).toBe('in_stock');
    club.clock.reset();
    expect(await report({ quantity: 2, updatedAt: hoursAgo(3) })).toMatchObject({ updated: 0 });
    expect(await report({ quantity: 0 })).toMatchObject({ updated: 1 });
    expect(await level()).toBe('out');
  });

  test('a barcode stands for its product, with or without leading zeros', async () => {
    const { unit, product, report, level } = await openShop();
    await club.admin.patch(`/admin/products/${product.id}`, { barcode: '012345678905' });
    expect(await report({ sku: '0012345678905', quantity: 3 }, { quantity: 3 })).toEqual({
      updated: 1,
      unknownSkus: [],
    });
    expect(await level()).toBe('in_stock');
    await importRows(['unit,sku,quantity', `${unit.code},00012345678905,0`]);
    expect(await level()).toBe('out');
  });

  const storedRows = (unit) =>
    club.club.db.read
      .selectFrom('stock')
      .innerJoin('shelves', 'shelves.number', 'stock.shelf')
      .selectAll('stock')
      .where('unitId', '=', unit.id)
      .execute();

  async function startImport({ unit, report }, level) {
    await report({ level: 'low', updatedAt: hoursAgo(2) });
    const [{ product }] = await storedRows(unit);
    const writer = await openBatchWriter(club.club);
    const records = [{ product, level, updatedAt: club.clock.now() - HOUR_MS }];
    await writer.write(unit.id, records, { replacesRows: true });
    return writer;
  }

  test("an import is unseen until it is whole, and does not undo a till's newer word", async () => {
    const shop = await openShop();
    const writer = await startImport(shop, 'in_stock');
    expect(await shop.level()).toBe('low');
    await shop.report({ level: 'out' });
    await writer.publish();
    expect(await shop.level()).toBe('out');
  });

  test('what a crashed import left is cleared by a later one', async () => {
    const shop = await openShop();
    await startImport(shop, 'in_stock');
    expect(await storedRows(shop.unit)).toHaveLength(2);
    club.clock.advance(25 * HOUR_MS);
    await (await openBatchWriter(club.club)).close();
    expect(await storedRows(shop.unit)).toMatchObject([{ level: 'low' }]);
  });
});
