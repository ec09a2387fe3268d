import { readFileSync } from 'node:fs';
import semver from 'semver';
import { expect, test } from 'vitest';
import { findMissingRequirement } from './requirements.js';

const BARE = { node: '20.19.4', find: () => undefined };

test('Node alone is enough where SQLite can be downloaded', async () => {
  expect(await findMissingRequirement({ ...BARE, canDownload: async () => true })).toBeNull();
});

test('an older Node is named', async () => {
  expect(await findMissingRequirement({ node: '20.9.0' })).toMatch(
    /Node 20.19.4 or later.* 20.9.0/,
  );
});

test('without a download, the missing compiler is named', async () => {
  const find = ([name]) => name === 'python3';
  expect(await findMissingRequirement({ ...BARE, find, canDownload: async () => false })).toMatch(
    /install: make, a C\+\+ compiler\.$/,
  );
});

test('every package accepts the oldest Node that the project promises', () => {
  const { packages } = JSON.parse(readFileSync(new URL('../package-lock.json', import.meta.url)));
  const oldest = semver.minVersion(packages[''].engines.node);
  const refusing = Object.keys(packages).filter(
    (name) => !semver.satisfies(oldest, packages[name].engines?.node ?? '*'),
  );
  expect(refusing).toEqual([]);
});
