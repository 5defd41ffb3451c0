import { startTestServer } from './testServer.js';

// For test runners that cannot load the server themselves: prints the address, and stops when its input closes.
const server = await startTestServer({ live: true, demoCity: true });
process.stdout.write(`${server.url}\n`);
process.stdin.on('end', () => server.close()).resume();
