import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { startStandIn } from '#testing/stand-in';
import { findOnPath } from '../../../../../scripts/programs.js';

const withCurl = it.runIf(findOnPath(['curl']));
const manual = readFileSync(
  new URL('../../../../../docs/till-integration.md', import.meta.url),
  'utf8',
);
const blocksOf = (language) =>
  [...manual.matchAll(/```(\w+)\n(.*?)```/gs)]
    .filter((match) => match[1] === language)
    .map((match) => match[2]);

withCurl("the till manual's calls work when pasted, and answer what it shows", async () => {
  const club = await startStandIn();
  onTestFinished(club.close);
  const { key } = await club.addTill(await club.addUnit());
  const member = await club.addMember({ name: 'Demo Member' });
  const env = { PATH: process.env.PATH, CLUB: club.url, KEY: key, CARD: member.memberNumber };
  const [, preamble, firstSale, memberCheck, ...rest] = blocksOf('sh');
  async function paste(blocks) {
    const { stdout } = await promisify(execFile)('sh', ['-c', preamble + blocks.join('')], { env });
    return stdout.trim().split('\n').map(JSON.parse);
  }

  const [sale, greeting] = await paste([firstSale, memberCheck]);
  expect(sale).toMatchObject({ pointsEarned: 120, cashbackEarned: '3.60' });
  env.CODE = (await member.post('/me/vouchers', { cashbackAmount: '3.60' })).code;
  const responses = await paste(rest);
  expect(responses.map(({ error }) => error)).toEqual(rest.map(() => undefined));
  const shown = [...blocksOf('json').map(JSON.parse), { activeCodes: [env.CODE] }];
  expect([greeting, ...responses]).toEqual(expect.arrayContaining(shown));
});
