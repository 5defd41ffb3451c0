import { enter } from '../../demo/apiClient.js';
import { makeOperator } from '../../features/accounts/service.js';
import { plainPhoto } from '../../features/media/testing/files.js';
import { table, TOMORROW } from '../../testing/bookings.js';
import { publishEvent } from '../../testing/events.js';
import { addImportedPlace } from '../../testing/importedPlace.js';

const account = (displayName) => ({
    displayName,
    email: `${displayName.toLowerCase()}@example.com`,
    password: 'a long password',
});

export const PEOPLE = { carmen: account('Carmen'), ana: account('Ana'), ben: account('Ben'), diego: account('Diego') };

const MENU = 'Section,Name,Price,Diets,Allergens\nStarters,Gazpacho,6.50,vegan,gluten\nMains,Bacalao,18,,fish';

async function openRestaurant(server, { carmen, diego }) {
    const venue = await server.openVenue(carmen);
    const path = `/venues/${venue.id}`;
    await carmen.upload('/media', await plainPhoto(), 'room.jpg', { venueId: venue.id });
    await carmen.upload(`${path}/menus/import/confirm?name=Food`, MENU, 'menu.csv');
    await carmen.put(`${path}/special-days/2027-01-20`, { hours: [], note: 'Painting' });
    await carmen.put(`${path}/booking`, { tables: [table('1', 1, 4), table('2', 1, 4)], instant: false });
    await diego.post(`/staff/${(await carmen.post(`${path}/staff`, { handle: diego.handle })).id}/accept`);
    return venue;
}

async function bookTables(venue, { carmen, ana, ben }) {
    async function book(diner, time) {
        const wanted = { venueId: venue.id, date: TOMORROW, time, partySize: 2 };
        const { id } = await diner.post('/reservations', wanted, { 'idempotency-key': `table-at-${time}` });
        return carmen.post(`/reservations/${id}/accept`);
    }
    await ana.post(`/reservations/${(await book(ana, '21:00')).id}/calendar-link`);
    await ben.patch(`/reservations/${(await book(ben, '20:00')).id}`, { time: '14:00' });
}

async function runEvent(server, venue, { carmen, ana, ben, diego }) {
    const event = await publishEvent(server, carmen, venue);
    await event.buy(ana, 2);
    const { qrToken } = await event.buy(ben, 1);
    await diego.post('/tickets/scan', { postId: event.id, qrToken, scanId: 'first-at-the-door' });
    await ana.post('/interactions', { targetId: event.id, kind: 'view' });
    await ana.post('/going', { targetId: event.id });
}

async function joinIn(venue, { carmen, ana, ben, diego }) {
    const review = await ana.post('/reviews', { venueId: venue.id, stars: 5, text: 'The best gazpacho in Chamberí.' });
    await carmen.put(`/reviews/${review.id}/reply`, { text: 'Thank you, Ana.' });
    await ben.put(`/reviews/${review.id}/helpful`);
    const comment = await ben.post('/comments', { venueId: venue.id, text: 'Is there a terrace?' });
    await diego.post('/reports', { targetType: 'comment', targetId: comment.id, reason: 'spam' });
    await ana.post('/saves', { targetType: 'venue', targetId: venue.id });
    await ben.post('/follows', { followeeId: ana.id });
    await diego.post('/blocks', { userId: ben.id });
}

/** Uses the product until every table has a row. Background work is left waiting, as it may be at an upgrade. */
export async function fillSampleCity(server) {
    const people = {};
    for (const [name, person] of Object.entries(PEOPLE)) people[name] = await enter(server.app, '/auth/signup', person);
    await makeOperator(server.ctx(), people.carmen.email);
    await server.guest.post('/auth/signup', { phone: '+34600000001' });

    const venue = await openRestaurant(server, people);
    await bookTables(venue, people);
    await runEvent(server, venue, people);
    await joinIn(venue, people);

    const imported = await addImportedPlace(server, { name: 'Bar Ejemplo' });
    await people.ben.post(`/venues/${imported.id}/claims`, { evidence: 'Ring the bar and ask for Ben.' });
}
