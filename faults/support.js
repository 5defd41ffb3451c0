import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { systemClock } from '../server/clock.js';
import { publishEvent } from '../server/testing/events.js';
import { onPostgres } from '../server/testing/testServer.js';

export const POSTGRES_ONLY = { skip: !onPostgres && 'needs PostgreSQL' };

const dateIn = (days) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** Tries `check` until it gives something without throwing, for what another process does in its own time. */
export async function eventually(check) {
    const giveUp = AbortSignal.timeout(60_000);
    for (;;) {
        try {
            const result = await check();
            if (result) return result;
            giveUp.throwIfAborted();
        } catch (error) {
            if (giveUp.aborted) throw error;
        }
        await pause(100);
    }
}

/** An owner with a live venue. */
export async function openBusiness(server) {
    const owner = await server.signUp('Owner');
    return { owner, venue: await server.openVenue(owner) };
}

export const openEvent = ({ owner, venue }, fields) => publishEvent({ clock: systemClock }, owner, venue, fields);

export const reserve = (diner, venue, days) =>
    diner.post('/reservations', { venueId: venue.id, date: dateIn(days), time: '21:00', partySize: 2 });
