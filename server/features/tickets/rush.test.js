import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { beginOperation, systemClock } from '../../clock.js';
import { readConfig } from '../../config.js';
import { openDatabase } from '../../db/index.js';
import { throwawayData } from '../../testing/dataFolders.js';
import { payFor, publishEvent } from '../../testing/events.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { onPostgres } from '../../testing/testServer.js';
import { startSession } from '../accounts/sessions.js';

const BUYERS = 5000;
const SEATS = 1000;

// Straight into the database, since hashing 5,000 passwords would take longer than the rush.
async function addBuyers(db) {
    const { rows } = await sql`
        insert into users (display_name, handle, created_at)
        select 'Buyer ' || n, 'buyer' || n, ${new Date()} from generate_series(1, ${BUYERS}) n returning id`.execute(
        db,
    );
    const ctx = beginOperation({ db, clock: systemClock });
    return Promise.all(rows.map(async ({ id }) => ({ token: await startSession(ctx, id) })));
}

const skip = !onPostgres && 'needs PostgreSQL';

test('5,000 buyers on two processes get exactly 1,000 seats, with matching charges', { skip }, async (context) => {
    const data = await throwawayData();
    const servers = [await startServerProcess(data.env), await startServerProcess(data.env)];
    const { db, close } = await openDatabase(readConfig(data.env));
    context.after(async () => {
        await Promise.all([close(), ...servers.map((server) => server.stop())]);
        await data.discard();
    });
    const owner = await servers[0].signUp();
    const event = await publishEvent({ clock: systemClock }, owner, await servers[0].openVenue(owner), {
        capacity: SEATS,
    });

    // Each holds on one process and pays on the other; every tenth pays on both at once.
    async function buy(buyer, index) {
        const [here, there] = [index, index + 1].map((turn) => servers[turn % 2].as(buyer));
        const hold = await event.hold(here);
        const [ticket] = await Promise.all([payFor(there, hold), index % 10 === 0 && payFor(here, hold)]);
        return ticket.status;
    }
    const takeTurn = pLimit(128);
    const buyers = await addBuyers(db);
    const ends = await Promise.all(buyers.map((buyer, index) => takeTurn(buy, buyer, index).catch(({ code }) => code)));

    const count = (end) => ends.filter((other) => other === end).length;
    assert.deepEqual([count('valid'), count('sold_out')], [SEATS, BUYERS - SEATS]);
    const { rows } = await sql`
        select count(*) as charges, sum(amount_minor) as taken, sum(qty) as seats, count(distinct qr_token) as codes
        from local_charges full join tickets on payment_ref = ref and tickets.status = 'valid'`.execute(db);
    assert.deepEqual(rows, [{ charges: SEATS, taken: SEATS * 1500, seats: SEATS, codes: SEATS }]);
    const { sold, remaining } = await event.stock();
    assert.deepEqual([sold, remaining], [SEATS, 0]);
});
