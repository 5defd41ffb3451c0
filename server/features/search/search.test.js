import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { findCity } from '@city-plans/rules/cities/index.js';
import { distanceKm } from '@city-plans/rules/geo.js';
import { publishEvent } from '../../testing/events.js';
import { allPages, insertVenues } from '../../testing/listings.js';
import { everyDay, useTestServer } from '../../testing/testServer.js';

const server = useTestServer();
const find = async (query) => (await server.guest.get('/venues', { city: 'madrid', ...query })).items;
const namesFor = async (query) => (await find(query)).map(({ name }) => name);
const spotIn = (city, kmNorth = 0) => ({ city, lat: findCity(city).lat + kmNorth / 111.2, lng: findCity(city).lng });

describe('searching by text', () => {
    before(async () => {
        const owner = await server.signUp();
        const names = [
            'Senorita',
            'Café Norte',
            'Norte',
            'Nordic Table',
            'Le Cœur Vert',
            "L'Òstia",
            'Чайхана Ёлка',
            '銀座寿司',
            '%%',
        ];
        for (const [index, name] of names.entries())
            await server.openVenue(owner, { name, ...spotIn('madrid', index) });
        const almez = await server.openVenue(owner, { name: 'Casa Almez', cuisines: ['smørrebrød', 'middle_eastern'] });
        const menu = Buffer.from('Name,Price,Diet\nCroquetas de jamón,9.50,\nGazpacho,6.50,vegan\n');
        await owner.upload(`/venues/${almez.id}/menus/import/confirm?name=Food`, menu, 'menu.csv');
        await publishEvent(server, owner, almez, { title: 'Noche de Flamenco' });
        await publishEvent(server, owner, almez, { title: 'Secret Supper', status: 'draft' });
        await owner.post('/venues', {
            name: 'Norte Pendiente',
            category: 'bar',
            address: 'Calle 1',
            ...spotIn('madrid'),
        });
    });

    test('ignores case, accents, ligatures and punctuation, in any script', async () => {
        const cases = {
            cafe: 'Café Norte',
            coeur: 'Le Cœur Vert',
            'VERT, le': 'Le Cœur Vert',
            lostia: "L'Òstia",
            'l ostia': "L'Òstia",
            елка: 'Чайхана Ёлка',
            寿司: '銀座寿司',
        };
        for (const [q, name] of Object.entries(cases)) assert.deepEqual(await namesFor({ q }), [name], q);
    });

    test('puts exact and prefix matches first, however near the others are', async () => {
        assert.deepEqual(await namesFor({ q: 'nor' }), ['Norte', 'Nordic Table', 'Café Norte', 'Senorita']);
        assert.deepEqual((await namesFor({ q: 'norte' })).slice(0, 2), ['Norte', 'Café Norte']);
        assert.deepEqual(await namesFor({ q: 'nor', sort: 'nearest' }), [
            'Senorita',
            'Café Norte',
            'Norte',
            'Nordic Table',
        ]);
    });

    test('forgives one wrong, missing, extra or swapped letter', async () => {
        for (const q of ['almuz', 'almz', 'allmez', 'amlez', 'blmez casa', 'casaxalmez']) {
            assert.deepEqual(
                (await find({ q })).map(({ name, match }) => [name, match.kind]),
                [['Casa Almez', 'typo']],
                q,
            );
        }
        assert.deepEqual(await namesFor({ q: 'amluz' }), []);
    });

    test('finds cuisines, dishes and published events, and says which', async () => {
        const why = async (q) => (await find({ q })).map(({ match }) => match);
        assert.deepEqual(await why('smorrebrod'), [{ kind: 'cuisine', text: 'smørrebrød' }]);
        assert.deepEqual(await why('eastern restaurant'), [{ kind: 'cuisine', text: 'middle eastern' }]);
        assert.deepEqual(await why('jamon croq'), [{ kind: 'dish', text: 'Croquetas de jamón' }]);
        assert.deepEqual(await why('flamenco'), [{ kind: 'event', text: 'Noche de Flamenco' }]);
        assert.deepEqual(await why('supper'), []);
        assert.deepEqual(await namesFor({ diet: 'vegan' }), ['Casa Almez']);
    });

    test('takes % and _ as characters', async () => {
        assert.deepEqual(await namesFor({ q: '%%' }), ['%%']);
        for (const q of ['__', 'n%e', '\\', "'; --"]) assert.deepEqual(await namesFor({ q }), [], q);
    });

    test('needs no city', async () => {
        const { items } = await server.guest.get('/venues', { q: 'coeur', category: '', area: '' });
        assert.deepEqual(
            items.map(({ name, distanceKm }) => [name, distanceKm]),
            [['Le Cœur Vert', null]],
        );
    });

    test('refuses what it cannot read', async () => {
        const bad = [
            { city: 'atlantis' },
            { lat: 40 },
            { bbox: '1,2,3' },
            { price: '5' },
            { partySize: 2 },
            { cursor: 'e30' },
        ];
        for (const query of bad) await assert.rejects(find(query), { code: 'invalid_input' });
    });
});

describe('a city of many places', () => {
    const origin = { lat: 41.39, lng: 2.17 };
    let places;

    before(async () => {
        places = await insertVenues(
            server,
            Array.from({ length: 900 }, (_, index) => ({
                name: `${['Bodega', 'La Bodega', 'Vinobodega', 'Bodgea', 'Bodega del'][index % 5]} ${index}`,
                city: 'barcelona',
                // Few distinct spots, so that many places tie on distance.
                lat: 41.37 + (index % 7) / 200,
                lng: 2.15 + (index % 11) / 200,
                category: index % 3 ? 'bar' : 'cafe',
                area: index % 4 ? 'Gràcia' : 'La Ribera',
                priceLevel: (index % 4) + 1,
                ratingCount: index % 13,
                ratingSum: Math.round((index % 13) * (1 + (index % 9) / 2)),
                diets: index % 6 ? [] : ['halal'],
                wheelchair: ['yes', 'limited', 'no'][index % 3],
                outdoorSeating: index % 2 === 0,
                hours: [everyDay(['09:00', '17:00']), { sun: [['20:00', '03:00']] }, null, null][index % 4],
            })),
        );
    });

    const filters = [
        [{}, () => true],
        [{ category: 'cafe', area: 'La Ribera' }, (place) => place.category === 'cafe' && place.area === 'La Ribera'],
        [{ openNow: true }, (place) => place.hours?.mon],
        [{ openAt: '2027-01-18T02:00' }, (place) => place.hours && !place.hours.mon],
        [{ price: '1,3', outdoorSeating: true }, (place) => place.priceLevel % 2 === 1 && place.outdoorSeating],
        [{ minRating: 4 }, (place) => place.ratingSum / place.ratingCount >= 4],
        [{ maxKm: 1.2, wheelchair: true }, (place) => distanceKm(origin, place) <= 1.2 && place.wheelchair === 'yes'],
        [{ bbox: '2.151,41.371,2.171,41.5' }, ({ lat, lng }) => lat > 41.371 && lng > 2.151 && lng < 2.171],
        [{ q: 'bodega' }, () => true],
        [{ q: 'bodega', diet: 'halal' }, (place) => place.diets.length > 0],
        [{ q: 'bodeag' }, (place) => /\bBodega/.test(place.name)],
    ];
    for (const [filter, isWanted] of filters) {
        test(`pages through ${JSON.stringify(filter)} with no gap or repeat, in every order`, async () => {
            const wanted = places
                .filter(isWanted)
                .map(({ id }) => id)
                .sort();
            assert.ok(wanted.length > 0);
            for (const sort of ['best', 'nearest', 'rating']) {
                const items = await allPages(server.guest, '/venues', {
                    city: 'barcelona',
                    ...origin,
                    ...filter,
                    sort,
                    limit: 70,
                });
                assert.deepEqual(items.map(({ id }) => id).sort(), wanted, sort);
                if (sort !== 'nearest') continue;
                assert.ok(items.every((item, at) => at === 0 || item.distanceKm >= items[at - 1].distanceKm - 1e-9));
            }
        });
    }

    test('lists the areas, with those that places name', async () => {
        const { items } = await server.guest.get('/cities/barcelona/areas');
        assert.deepEqual(
            items.filter(({ hasPlaces }) => hasPlaces).map(({ name }) => name),
            ['Gràcia', 'La Ribera'],
        );
        assert.ok(items.some(({ name }) => name === 'El Raval'));
        await assert.rejects(server.guest.get('/cities/atlantis/areas'), { status: 404 });
    });
});

test('one five-star review does not beat a hundred at 4.8, and rating breaks a tie on distance', async () => {
    await insertVenues(server, [
        { name: 'Unrated', ...spotIn('lisbon') },
        { name: 'One Fan', ...spotIn('lisbon'), ratingCount: 1, ratingSum: 5 },
        { name: 'Proven', ...spotIn('lisbon', 2), ratingCount: 100, ratingSum: 480 },
    ]);
    assert.deepEqual(await namesFor({ city: 'lisbon', sort: 'rating' }), ['Proven', 'One Fan', 'Unrated']);
    assert.deepEqual(await namesFor({ city: 'lisbon' }), ['One Fan', 'Unrated', 'Proven']);
});

test('open now goes by the whole schedule, and carries on past a long run of closed places', async () => {
    const closures = [{ from: '2027-01-01', to: '2027-01-31' }];
    const schedule = { week: Array(7).fill([[0, 1440]]) };
    await insertVenues(server, [
        ...Array.from({ length: 520 }, () => ({ ...spotIn('paris'), schedule: { ...schedule, closures } })),
        { name: 'Toujours', ...spotIn('paris', 3), schedule },
    ]);
    const items = await allPages(server.guest, '/venues', { city: 'paris', openNow: true });
    assert.deepEqual(
        items.map(({ name, openState }) => [name, openState.status]),
        [['Toujours', 'open']],
    );
});

test('a table search lists only places with room, each with its nearest free times', async () => {
    const [owner, diner] = [await server.signUp(), await server.signUp()];
    async function openWithTable(name, kmNorth, maxSeats, hours = everyDay(['19:00', '23:30'])) {
        const venue = await server.openVenue(owner, { name, hours, ...spotIn('rome', kmNorth) });
        await owner.put(`/venues/${venue.id}/booking`, {
            tables: [{ name: '1', minSeats: 1, maxSeats }],
            stayMinutes: 90,
        });
        return venue;
    }
    await openWithTable('Free', 1, 4);
    await openWithTable('Tiny', 2, 2);
    await openWithTable('Lunch Only', 3, 4, everyDay(['12:00', '15:00']));
    const busy = await openWithTable('Busy', 4, 4);
    const table = { partySize: 4, date: '2027-01-12', time: '21:00' };
    await diner.post('/reservations', { venueId: busy.id, ...table });

    const items = await find({ city: 'rome', ...table });
    assert.deepEqual(
        items.map(({ name }) => name),
        ['Free', 'Busy'],
    );
    assert.deepEqual(
        items[0].freeTimes.map(({ time }) => time),
        ['20:30', '21:00', '21:30'],
    );
    assert.ok(items[1].freeTimes.every(({ time }) => time <= '19:30' || time >= '22:30'));
});

test('events are found by day, on their own city’s clock, with price and sold-out state', async () => {
    const [owner, buyer] = [await server.signUp(), await server.signUp()];
    const venue = await server.openVenue(owner, { name: 'Keller', ...spotIn('berlin') });
    const publish = (title, startsAt, fields) => publishEvent(server, owner, venue, { title, startsAt, ...fields });
    await publish('Monday Jazz', '2027-01-11T20:00:00Z');
    await publish('Tuesday Talk', '2027-01-12T10:00:00Z', { priceMinor: 500 });
    await (await publish('Friday Rave', '2027-01-15T22:00:00Z', { capacity: 1 })).buy(buyer, 1);
    await publish('Hidden', '2027-01-11T20:00:00Z', { status: 'draft' });

    const events = (query) => allPages(server.guest, '/events', { city: 'berlin', limit: 2, ...query });
    const titles = async (query) => (await events(query)).map(({ title }) => title);
    assert.deepEqual(await titles({ sort: 'nearest' }), ['Monday Jazz', 'Tuesday Talk', 'Friday Rave']);
    assert.deepEqual(await titles({ when: 'tonight' }), ['Monday Jazz']);
    assert.deepEqual(await titles({ when: 'tomorrow' }), ['Tuesday Talk']);
    assert.deepEqual(await titles({ date: '2027-01-16' }), []);
    assert.deepEqual(await titles({ q: 'keller tal' }), ['Tuesday Talk']);
    const weekend = await events({ when: 'weekend' });
    assert.deepEqual(
        weekend.map((post) => [post.title, post.priceFromMinor, post.soldOut]),
        [['Friday Rave', 1500, true]],
    );
});
