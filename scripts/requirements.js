import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findOnPath, ROOT } from './programs.js';

const { engines, dependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));

const MIN_NODE = engines.node.replace('>=', '');
const COMPILER = {
  Python: ['python3', 'python'],
  make: ['make'],
  'a C++ compiler': ['c++', 'g++'],
};
const DOWNLOAD_TIMEOUT_MS = 10_000;

/** Where better-sqlite3's installer looks for a build, before it falls back on compiling. */
function sqliteBuildUrl() {
  const version = `v${dependencies['better-sqlite3']}`;
  const isMusl =
    process.platform === 'linux' && !process.report.getReport().header.glibcVersionRuntime;
  const target = `v${process.versions.modules}-${process.platform}${isMusl ? 'musl' : ''}-${process.arch}`;
  return `https://github.com/WiseLibs/better-sqlite3/releases/download/${version}/better-sqlite3-${version}-node-${target}.tar.gz`;
}

async function canDownloadSqlite() {
  // The installer can use a proxy or a mirror and `fetch` cannot, so those are left to try.
  if (Object.keys(process.env).some((name) => /https_proxy$|better_sqlite3_/i.test(name)))
    return true;
  const options = { method: 'HEAD', signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) };
  return fetch(sqliteBuildUrl(), options).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Returns a sentence about what would make the install fail, or null. */
export async function findMissingRequirement({
  node = process.versions.node,
  find = findOnPath,
  canDownload = canDownloadSqlite,
} = {}) {
  if (node.localeCompare(MIN_NODE, 'en', { numeric: true }) < 0) {
    return `This needs Node ${MIN_NODE} or later, and you have ${node}. Get it from https://nodejs.org.`;
  }
  // On Windows the compiler is not on the PATH, so it cannot be looked for.
  const missing =
    process.platform === 'win32'
      ? []
      : Object.keys(COMPILER).filter((name) => !find(COMPILER[name]));
  if (missing.length === 0 || (await canDownload())) return null;
  return `No ready-made SQLite module can be downloaded from github.com for this computer, so it must be compiled. Check your connection, or install: ${missing.join(', ')}.`;
}
