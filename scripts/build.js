import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT, run } from './programs.js';
import { unlessFresh } from './stamp.js';

const BUILDS = [
  { title: 'member app', workspace: 'applications/member', script: 'build:web' },
  { title: 'back-office', workspace: 'applications/admin', script: 'build' },
];

/** Done once here, so that the server spends nothing on it. */
function compress(folder) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = path.join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

for (const { title, workspace, script } of BUILDS) {
  const sources = [workspace, 'packages/shared', 'package-lock.json'];
  await unlessFresh({ stamp: `${workspace}/dist/.built`, sources }, () => {
    console.error(`Building the ${title}…`);
    run('npm', ['run', script], {
      cwd: path.join(ROOT, workspace),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    compress(path.join(ROOT, workspace, 'dist'));
  });
}
