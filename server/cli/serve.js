import { readConfig } from '../config.js';
import { runServer } from './runServer.js';

export default async function serve() {
    const address = await runServer(readConfig(process.env, 'serve'), async ({ adapters }) => {
        if (!adapters.sendCode) console.log('Phone sign-in and password reset are off until ADAPTERS gives sendCode.');
        if (!adapters.payments) console.log('Paid tickets are off until ADAPTERS gives payments.');
    });
    console.log(`City Plans is running at ${address}`);
}
