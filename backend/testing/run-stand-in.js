import { startStandIn } from './stand-in.js';

// For test runners that cannot load the backend. Prints its address, and ends with its parent.
const standIn = await startStandIn({ env: JSON.parse(process.argv[2] ?? '{}') });
console.log(standIn.url);
process.stdin.on('end', () => standIn.close()).resume();
