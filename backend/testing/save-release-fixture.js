import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUp } from '#backend/entry/operations/backup';
import { createSandbox } from './databases.js';
import { fillSmallClub } from './small-club.js';
import { startStandIn } from './stand-in.js';

const ADDRESSES = [
  ...['', '/wallet', '/ledger', '/purchases', '/vouchers', '/favourites', '/messages'].map(
    (part) => `/me${part}`,
  ),
  ...[
    '/club/terms',
    '/units',
    '/products?q=paracetamol',
    '/voucher-types',
    '/campaigns',
    '/partners',
  ],
];

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const folder = path.join(import.meta.dirname, '../tests/releases', version);
// Fails if that release has been saved already.
await mkdir(folder);

const sandbox = await createSandbox();
const standIn = await startStandIn({ env: sandbox.env });
const { member, till, picture } = await fillSmallClub(standIn);
const request = {
  receiptId: 'REPLAYED',
  member: { taxId: member.taxId },
  items: [{ sku: 'GOODS', qty: 2, unitPrice: '60.00' }],
};
const saved = {
  token: member.token,
  credentials: { email: member.email, password: member.password },
  tillKey: till.key,
  pictureUrl: picture.url,
  sale: { request, answer: await till.post('/till/purchases', request) },
  savedAt: new Date().toISOString(),
  answers: {},
};
for (const address of ADDRESSES) saved.answers[address] = await member.get(address);

const backup = path.join(sandbox.folder, 'backup');
await backUp(standIn.club, backup);
await writeFile(path.join(folder, 'club.backup.gz'), gzipSync(await readFile(backup)));
await writeFile(path.join(folder, 'answers.json'), JSON.stringify(saved, null, 2));
await standIn.close();
await sandbox.remove();
