import { importers } from '#backend/entry/importers';
import { runImport } from '#platform/imports/run-import';
import { button, expect, expectOnHome, test } from './support/wallet.js';

const FILES = {
  units: `code,name,address,city,lat,lng,monday
HBR,Harbour,1 Quay Street,Bristol,51.45,-2.6,08:00-20:00
HIL,Hillside,9 High Road,Bath,51.38,-2.36,09:00-18:00`,
  products: `sku,name,price,category
001,Paracetamol 500 mg tablets,2.50,Pain relief
002,Ibuprofen 200 mg tablets,3.10,Pain relief`,
};

const PERSON = {
  'Full name': 'Test Member',
  'E-mail': 'member@example.com',
  Password: 'correct horse',
  'Day of birth': '10',
  'Month of birth': '3',
  'Year of birth': '1950',
  'Tax ID': '123.456.789-09',
};

test('acceptance 1: the main job: register, choose a unit, earn, and find a product', async ({
  page,
  club,
  openApp,
}) => {
  const till = await test.step('the chain imports its files, and tills send stock', async () => {
    for (const [kind, text] of Object.entries(FILES)) {
      const report = await runImport(importers[kind], club.club, { file: Buffer.from(text) });
      expect(report).toMatchObject({ applied: true, added: 2 });
    }
    const { items } = await club.admin.get('/admin/units');
    const tillAt = (code) => club.addTill(items.find((unit) => unit.code === code));
    const [harbour, hillside] = [await tillAt('HBR'), await tillAt('HIL')];
    await harbour.put('/till/stock', { items: [{ sku: '001', quantity: 40 }] });
    await hillside.put('/till/stock', { items: [{ sku: '001', quantity: 0 }] });
    return harbour;
  });

  await test.step('a new member registers and picks a unit', async () => {
    await openApp('/');
    await button(page, 'Register').click();
    for (const [label, text] of Object.entries(PERSON)) {
      await page.getByLabel(label, { exact: true }).fill(text);
    }
    await page.getByRole('checkbox').click();
    await button(page, 'Join the club').click();
    await expect(page).toHaveURL(/choose-unit/);
    await button(page, /Harbour.*Quay Street/).click();
    await expectOnHome(page, { cashback: '$0.00', points: '0' });
  });

  await test.step('the till posts 120.00, and Home shows it by itself', async () => {
    await till.post('/till/purchases', {
      receiptId: '1',
      member: { taxId: '12345678909' },
      items: [{ sku: '002', qty: 40, unitPrice: '3.00' }],
    });
    await expectOnHome(page, { cashback: '$3.60', earned: '$3.60', points: '120' });
  });

  await test.step('a search finds a product, with its availability at that unit', async () => {
    await button(page, 'Search medicines and products').click();
    await page.getByRole('searchbox').fill('paracetamol 500mg');
    const found = page.getByTestId('product-card');
    await expect(found).toHaveText([/Paracetamol/]);
    await expect(found).toContainText('$2.50');
    await expect(found).toContainText('In stock');
  });
});
