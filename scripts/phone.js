import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { expoGoAdvice } from './expo-go.js';
import { install } from './install.js';
import { ROOT } from './programs.js';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error(
    'This computer is on no network that a phone could reach. Set HOST to its address.',
  );
  process.exit(1);
}

await install();
await import('./build.js');

const demo = spawn(process.execPath, ['backend/bin/pharmacy-club.js', 'demo'], {
  cwd: ROOT,
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.stdout.pipe(process.stdout);
demo.on('exit', (code) => process.exit(code));

// The demo prints its addresses once it listens, and Expo's QR code should come below them.
demo.stdout.once('data', (text) => {
  const app = JSON.parse(readFileSync(path.join(ROOT, 'applications/member/package.json')));
  console.log(expoGoAdvice(app.dependencies.expo));
  const [url] = /http:\S+:\d+/.exec(text);
  spawn('npx', ['expo', 'start', '--go', '--clear'], {
    cwd: path.join(ROOT, 'applications/member'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  }).on('exit', () => demo.kill());
});
