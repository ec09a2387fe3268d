import { install } from './install.js';

await install();
await import('./build.js');
const { runProgram } = await import('#backend/entry/cli/program');
await runProgram([...process.argv.slice(0, 2), 'demo']);
