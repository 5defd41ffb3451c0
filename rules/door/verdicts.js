import { MINUTE_MS } from '../constants.js';

const REFUSALS = {
    wrong_venue: 'Wrong venue',
    wrong_event: 'Wrong event',
    refunded: 'Refunded',
    unknown: 'Not a ticket',
    unverified: "Can't verify offline",
};

/** What a door is told. `usedTime` is the venue's wall clock, HH:mm. */
export function describeVerdict({ result, qty, usedTime }) {
    if (result === 'valid') return `Valid · admit ${qty}`;
    return result === 'already_used' ? `Already used at ${usedTime}` : REFUSALS[result];
}

/** The result for a ticket of this event, by its status. One that was never paid for is not a ticket. */
export const resultOfStatus = (status) =>
    ({ valid: 'valid', used: 'already_used', refunded: 'refunded' })[status] ?? 'unknown';

/** HH:mm at the venue, from the `offsets` that came with the door's list: `[{fromAt, minutes}]`, oldest first. */
export function venueTime(instant, offsets) {
    const moment = Date.parse(instant);
    const { minutes } = offsets.filter((offset) => Date.parse(offset.fromAt) <= moment).pop() ?? offsets[0];
    return new Date(moment + minutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** A door's own verdict, from its last `list` and the `scans` that it has admitted since. */
export function judgeOffline(list, scans, tokenHash) {
    const ticket = list?.tickets.find((listed) => listed.hash === tokenHash);
    const result = ticket ? resultOfStatus(ticket.status) : 'unverified';
    const admitted = scans.find((scan) => scan.tokenHash === tokenHash);
    if (list && admitted && (result === 'valid' || result === 'unverified')) {
        return { result: 'already_used', usedTime: venueTime(admitted.scannedAt, list.offsets) };
    }
    return { result, qty: ticket?.qty, usedTime: ticket?.usedTime };
}
