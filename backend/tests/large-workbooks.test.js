import { expect, test } from 'vitest';
import { sandboxForTest, serverForTest } from '#testing/scoped';
import { productsWorkbook } from '#testing/workbooks';

test('stray cells and 480,000 rows are read under a 512 MB heap, while a till sells', async () => {
  const command = [process.execPath, '--max-old-space-size=512'];
  const server = await serverForTest(await sandboxForTest(), { command });
  const till = await server.addTill(await server.addUnit());
  const member = await server.addMember();
  const preview = (file) => server.admin.post('/admin/imports/products?dryRun=true', file);

  for (const [added, strayCell] of [
    [17_000, 'XFD1'],
    [3, 'XFD1048576'],
  ]) {
    const report = await preview(productsWorkbook(added, { strayCell }));
    expect(report).toMatchObject({ added, invalid: 0 });
    expect(report.warnings).toContainEqual(expect.stringContaining(`such as ${strayCell},`));
  }

  let done = false;
  const long = preview(productsWorkbook(480_000)).finally(() => (done = true));
  let sales = 0;
  for (; !done && sales < 50; sales += 1) await till.sell(member, '10.00');
  expect(sales).toBe(50);
  expect(await long).toMatchObject({ added: 480_000, invalid: 0 });
}, 300_000);
