import { fill, press, see } from './actions.js';

/** Types a ticket's code into the scanner, and waits for that verdict. */
export async function checkCode(page, code, verdict) {
    await fill(page, { 'Ticket code': code });
    await press(page, 'Check code');
    await see(page, verdict);
}
