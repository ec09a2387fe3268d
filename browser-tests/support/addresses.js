import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES = path.join(import.meta.dirname, '../../applications/member/app');
const BEFORE_SIGN_IN = ['/welcome', '/register', '/sign-in', '/forgot-password', '/claim-card'];

const LIST_BEHIND = {
  campaigns: '/campaigns',
  partners: '/partners',
  product: '/products',
  purchase: '/me/purchases',
  units: '/units',
  voucher: '/me/vouchers',
};

async function addressOf(file, member) {
  const route = `/${file.replaceAll(path.sep, '/').replace(/^\(tabs\)\/|\/?index\.jsx$|\.jsx$/g, '')}`;
  const list = LIST_BEHIND[/(\w+)\/\[id]/.exec(route)?.[1]];
  // Reminders live on the phone, and editing one is the same screen as adding one.
  const id = list ? (await member.get(list)).items[0].id : 'new';
  return { route, address: route.replace('[id]', id), signedIn: !BEFORE_SIGN_IN.includes(route) };
}

/**
 * An address for each of the app's route files, so that a new screen is never left out.
 * "Please update" closes the others, so it is tested apart.
 */
export function everyScreen(member) {
  const files = readdirSync(ROUTES, { recursive: true }).filter((file) =>
    /(?<!_layout|^update)\.jsx$/.test(file),
  );
  return Promise.all(files.map((file) => addressOf(file, member)));
}

/** Signs the browser in without the form. */
export async function storeSession(page, member) {
  await page.goto('/health');
  await page.evaluate(
    ([token, id]) => {
      localStorage.setItem('session-token', token);
      localStorage.setItem('session:member-id', id);
    },
    [member.token, member.id],
  );
}

export async function signInDemoMember(client, { email, password }) {
  const { token, member } = await client.anyone.post('/auth/sign-in', { email, password });
  return { ...member, ...client.as(token), token };
}

const QUIET_MS = 400;

/** Opens an address, and waits until the screen is drawn and has stopped asking for more. */
export async function openAndSettle(page, address) {
  const open = new Set();
  let lastChange;
  const started = (request) => open.add(request);
  const ended = (request) => open.delete(request) && (lastChange = Date.now());
  page.on('request', started).on('requestfinished', ended).on('requestfailed', ended);
  await page.goto(address);
  await page.getByRole('heading').first().waitFor();
  lastChange = Date.now();
  while (open.size > 0 || Date.now() - lastChange < QUIET_MS) await page.waitForTimeout(50);
  page.off('request', started).off('requestfinished', ended).off('requestfailed', ended);
}
