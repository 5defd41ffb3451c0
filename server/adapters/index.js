import { pathToFileURL } from 'node:url';
import { SetupError } from '../errors.js';
import { createLocalMedia } from './localMedia.js';
import { createLocalNotify } from './localNotify.js';
import { createLocalPayments } from './localPayments.js';
import { createLocalSendCode } from './localSendCode.js';

const PAYMENT_CALLS = ['charge', 'refund', 'status'];

async function importAdapters(file) {
    const { sendCode, notify, payments } = await import(pathToFileURL(file)).catch((error) => {
        throw new SetupError(`ADAPTERS can't be loaded from ${file}: ${error.message.split('\n')[0]}`);
    });
    const calls = [sendCode, notify]
        .filter(Boolean)
        .concat(payments ? PAYMENT_CALLS.map((name) => payments[name]) : []);
    if (calls.length === 0 || calls.some((call) => typeof call !== 'function')) {
        throw new SetupError(`${file} must export sendCode(), notify(), or payments with ${PAYMENT_CALLS.join(', ')}.`);
    }
    return { sendCode, payments, ...(notify && { notify }) };
}

/**
 * The server's ways out to the world. The stand-ins for codes and payments exist only in the demo, which in turn
 * never uses real ones. Under `serve` each is absent, and its feature off, until ADAPTERS names a module with it.
 */
export async function loadAdapters(config, db) {
    const always = { notify: createLocalNotify(), media: createLocalMedia(config) };
    if (config.mode === 'demo') {
        return { ...always, sendCode: createLocalSendCode(), payments: createLocalPayments(config, db) };
    }
    return { ...always, ...(config.adaptersModule && (await importAdapters(config.adaptersModule))) };
}
