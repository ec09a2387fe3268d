import { readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { DAY_MS } from '#platform/calendar';
import { startStandIn } from '#testing/stand-in';
import { findChromium } from '../../scripts/programs.js';
import { openAndSettle, storeSession } from './addresses.js';

// Uses the web build as a member would, and keeps what it stored as this release's fixture.

const APP = new URL('../../applications/member/', import.meta.url);

async function addMemberWithHistory(club) {
  const unit = await club.addUnit({ name: 'Hillside' });
  const member = await club.addMember({ name: 'Saved Member', unit });
  await (await club.addTill(unit)).sell(member, '500.00');
  await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await club.addVoucherType();
  const product = await club.addProduct({ name: 'Hand cream', category: 'Skin care' });
  await member.put(`/me/favourites/${product.id}`);
  await club.addProduct({ name: 'Ibuprofen 200 mg tablets' });
  await club.admin.post('/admin/partners', { name: 'City Pool', benefit: 'A free swim' });
  await club.admin.post('/admin/campaigns', {
    title: 'Winter care',
    body: 'A fifth off hand creams.',
    startsAt: new Date(Date.now() - DAY_MS),
    endsAt: new Date(Date.now() + 7 * DAY_MS),
  });
  return member;
}

async function useTheApp(page) {
  for (const address of ['/', '/vouchers', '/history', '/favourites', '/units', '/partners']) {
    await openAndSettle(page, address);
  }
  await openAndSettle(page, '/search');
  await page.getByRole('searchbox').fill('ibuprofen');
  await page.keyboard.press('Enter');
  await openAndSettle(page, '/reminder/new');
  await page.getByLabel('Medication name', { exact: true }).fill('Metformin');
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await page.waitForFunction(() => localStorage.getItem('reminders')?.includes('Metformin'));
}

const club = await startStandIn();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ baseURL: club.url });
  await storeSession(page, await addMemberWithHistory(club));
  await useTheApp(page);
  const { 'session-token': token, ...storage } = await page.evaluate(() => ({ ...localStorage }));
  const secureStore = { 'session-token': token.replace(/[^.]+$/, 'unsigned') };
  const { version } = JSON.parse(await readFile(new URL('package.json', APP)));
  await writeFile(
    new URL(`src/shared/storage/testing/saved-by-${version}.json`, APP),
    `${JSON.stringify({ savedAt: new Date(), secureStore, storage }, null, 2)}\n`,
    // Fails if that release has been saved already.
    { flag: 'wx' },
  );
} finally {
  await browser.close();
  await club.close();
}
