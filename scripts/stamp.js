import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './programs.js';

const NOT_SOURCE = /^(node_modules|dist|\.expo)$|\.test\.jsx?$/;

export function* filesUnder(place) {
  if (!statSync(place).isDirectory()) return yield place;
  for (const name of readdirSync(place).sort()) {
    if (!NOT_SOURCE.test(name)) yield* filesUnder(path.join(place, name));
  }
}

/** Runs `make` unless the file `stamp` shows that it last ran on these same `sources`. */
export async function unlessFresh({ stamp, sources }, make) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const source of sources) {
    for (const file of filesUnder(path.join(ROOT, source))) {
      hash.update(path.relative(ROOT, file)).update(readFileSync(file));
    }
  }
  const digest = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await make();
  writeFileSync(stampFile, digest);
}
