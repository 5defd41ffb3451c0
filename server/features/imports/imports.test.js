import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findCity } from '@city-plans/rules/cities/index.js';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { SetupError } from '../../errors.js';
import { useTestServer } from '../../testing/testServer.js';
import { readOsmFile } from './osmFile.js';
import { toPlace } from './osmPlaces.js';
import { readPlacesAside } from './readPlacesAside.js';
import { importPlaces } from './service.js';

const madrid = findCity('madrid');
const SPOT = { lat: 40.4262, lon: -3.7052 };
const TAGS = { amenity: 'cafe', name: 'Café Añil' };

const node = (id, tags, spot = SPOT) => ({ type: 'node', id, ...spot, tags });
const feature = (properties, geometry) => ({ type: 'Feature', properties, geometry });
const bytesOf = (content) => Buffer.from(JSON.stringify(content));
const read = (bytes) => readOsmFile(bytes).map((record) => toPlace(record, madrid, new Date('2027-01-11')));

describe('reading a file', () => {
    test('gives the same places in the same order when threads share the work', async () => {
        const hoursOf = (id) => (id % 7 === 0 ? undefined : `Mo-Fr 09:00-${10 + (id % 13)}:00`);
        const elements = Array.from({ length: 2500 }, (_, id) => node(id + 1, { ...TAGS, opening_hours: hoursOf(id) }));
        const bytes = bytesOf({ elements });
        assert.deepEqual(await readPlacesAside(readOsmFile(bytes), madrid, new Date('2027-01-11')), read(bytes));
    });

    test('keeps a website with an accent, however many it has read', () => {
        const [record] = readOsmFile(bytesOf({ elements: [node(1, { ...TAGS, website: 'https://añil.example' })] }));
        const websites = Array.from({ length: 20_000 }, () => toPlace(record, madrid, 0).place.website);
        assert.deepEqual([...new Set(websites)], ['https://xn--ail-7ma.example/']);
    });

    test('takes every fact that we show', () => {
        const [{ place }] = read(
            bytesOf({
                elements: [
                    node(1, {
                        ...TAGS,
                        'addr:street': 'Calle del Pez',
                        'addr:housenumber': '7',
                        opening_hours: 'Mo-Fr 09:00-17:00',
                        cuisine: 'Coffee Shop; tapas',
                        'diet:vegan': 'only',
                        'diet:halal': 'no',
                        wheelchair: 'limited',
                        outdoor_seating: 'terrace',
                        'contact:phone': '910 00 00 01; 600 000 000',
                        website: 'anil.example',
                    }),
                ],
            }),
        );
        const { schedule, ...facts } = place;
        assert.deepEqual(schedule.week[0], [[540, 1020]]);
        assert.deepEqual(facts, {
            ...{ osmId: 'node/1', name: 'Café Añil', category: 'cafe', lat: SPOT.lat, lng: SPOT.lon },
            ...{ area: 'Malasaña', address: 'Calle del Pez 7', cuisines: ['coffee_shop', 'tapas'] },
            ...{ diets: ['vegetarian', 'vegan'], wheelchair: 'limited', outdoorSeating: true },
            ...{ phone: '+34910000001', website: 'https://anil.example/' },
        });
    });

    test('gives the same place however the file was exported or saved', () => {
        const corners = [
            { lat: 40.4261, lon: -3.7053 },
            { lat: 40.4263, lon: -3.7051 },
        ];
        const ring = corners.map(({ lat, lon }) => [lon, lat]);
        const way = { type: 'way', id: 9, tags: TAGS };
        const point = { type: 'Point', coordinates: [SPOT.lon, SPOT.lat] };
        const text = JSON.stringify({ elements: [{ ...way, center: SPOT }] });
        const exports = [
            { elements: [{ ...way, geometry: corners }] },
            { elements: [{ ...way, bounds: { minlat: 40.4261, minlon: -3.7053, maxlat: 40.4263, maxlon: -3.7051 } }] },
            { elements: [{ ...way, nodes: [0, 1] }, ...corners.map((corner, id) => node(id, undefined, corner))] },
            {
                Elements: [
                    {
                        Type: 'Way',
                        ID: '9',
                        Lat: '40.4262',
                        Lon: '-3.7052',
                        Tags: { Amenity: 'CAFE', NAME: ' Café Añil ' },
                    },
                ],
            },
            { features: [feature({ '@id': 'way/9', ...TAGS }, { type: 'MultiPolygon', coordinates: [[ring]] })] },
            { features: [feature({ type: 'way', id: 9, tags: TAGS }, point)] },
            feature({ full_id: 'w9', name: 'Café Añil', other_tags: '"amenity"=>"cafe"' }, point),
        ];
        const saved = ['utf8', 'utf16le', 'utf16be'].map((encoding) => iconv.encode(text, encoding, { addBOM: true }));
        const expected = read(Buffer.from(text));
        assert.equal(expected[0].place.name, 'Café Añil');
        for (const bytes of [...exports.map(bytesOf), ...saved]) assert.deepEqual(read(bytes), expected);
    });

    test('places a relation by its members, and keeps no link that is not a web page', () => {
        const tags = { leisure: 'park', name: 'El Prado', 'addr:suburb': 'LAVAPIES', website: 'javascript:alert(1)' };
        const relation = { type: 'relation', id: 3, members: [{ type: 'way', ref: 2 }], tags };
        const [{ place }] = read(bytesOf({ elements: [relation, { type: 'way', id: 2, nodes: [1] }, node(1)] }));
        assert.deepEqual(
            [place.category, place.lat, place.area, place.website],
            ['outdoors', SPOT.lat, 'Lavapiés', null],
        );
    });

    test('names what is wrong with a file that it cannot use', () => {
        const cases = {
            '': /empty/,
            '<?xml version="1.0"?><osm/>': /XML/,
            '{"elements": [{"type": "no': /cut short/,
            '{"name": "x"}': /no places/,
            '{"elements": [], "remark": "runtime error: Query timed out"}': /did not finish/,
            '{"features": [], "crs": {"properties": {"name": "EPSG:3857"}}}': /longitude and latitude/,
        };
        for (const [text, cause] of Object.entries(cases)) assert.throws(() => readOsmFile(Buffer.from(text)), cause);
    });

    test('any JSON gives places, reasons or a message, never a crash', () => {
        const keys = [
            'type',
            'id',
            'lat',
            'lon',
            'center',
            'bounds',
            'geometry',
            'nodes',
            'members',
            'properties',
            'tags',
        ];
        const tags = fc.dictionary(
            fc.constantFrom('name', 'phone', 'website', 'cuisine', 'opening_hours'),
            fc.jsonValue(),
        );
        const element = fc.oneof(
            fc.jsonValue(),
            fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()),
            tags.map((odd) => node(1, { ...TAGS, ...odd })),
        );
        const property = fc.property(fc.array(element), (elements) => {
            try {
                read(bytesOf({ elements }));
            } catch (error) {
                if (!(error instanceof SetupError)) throw error;
            }
        });
        fc.assert(property, { seed: 2, numRuns: 300 });
    });
});

describe('importing', () => {
    const server = useTestServer();
    const load = (content, city = madrid) => importPlaces(server.ctx(), city, readOsmFile(bytesOf(content)));
    const find = async (q) => (await server.guest.get('/venues', { city: 'madrid', q })).items;

    test('counts what it skips, with reasons, and adds nothing the second time', async () => {
        const elements = [
            node(1, { ...TAGS, opening_hours: 'Mo-Su 09:00-17:00; PH off' }),
            node(1, TAGS),
            node(2, { amenity: 'bar' }),
            node(3, { amenity: 'bar', name: 'Unnamed' }),
            node(4, { amenity: 'bank', name: 'Banco' }),
            node(5, TAGS, {}),
            node(6, TAGS, { lat: 41.39, lon: 2.17 }),
        ];
        const reasons = [
            'repeated in the file',
            'no name',
            'named "Unnamed" or the like',
            'not a kind we list',
            'no position',
            'far outside the city',
        ];
        const skipped = Object.fromEntries(reasons.map((reason) => [reason, 1]));
        assert.deepEqual(await load({ elements }), { added: 1, updated: 0, unchanged: 0, skipped });
        assert.deepEqual(await load({ elements }), { added: 0, updated: 0, unchanged: 1, skipped });
        assert.deepEqual(
            (await find('anil')).map(({ reservable, openState }) => [reservable, openState.status]),
            [[false, 'open']],
        );
    });

    test('knows a place again in a file with no ids, and one that its owner has listed', async () => {
        await load({ elements: [node(10, { amenity: 'bar', name: 'El Gemelo' })] });
        await server.openVenue(await server.signUp(), { name: 'Casa Propia', lat: SPOT.lat, lng: SPOT.lon });
        const nearby = { type: 'Point', coordinates: [SPOT.lon, SPOT.lat + 0.0001] };
        const features = ['El Gemelo', 'Casa Propia'].map((name) => feature({ amenity: 'bar', name }, nearby));
        assert.deepEqual(await load({ features }), {
            added: 0,
            updated: 1,
            unchanged: 0,
            skipped: { 'already listed by its owner': 1 },
        });
    });

    test('updates what has changed, but nothing that an owner has edited', async () => {
        await load({ elements: [node(20, { amenity: 'bar', name: 'La Vieja', cuisine: 'tapas' })] });
        const [{ id }] = await find('la vieja');
        const owner = await server.signUp();
        await server.db.updateTable('venues').set({ ownerId: owner.id }).where('id', '=', id).execute();
        await owner.patch(`/venues/${id}`, { name: 'La Renovada' });

        const elements = [node(20, { amenity: 'bar', name: 'La Antigua', cuisine: 'basque' })];
        assert.equal((await load({ elements })).updated, 1);
        assert.equal((await load({ elements })).updated, 0);
        assert.deepEqual(
            (await find('renovada basque')).map((place) => [place.id, place.name]),
            [[id, 'La Renovada']],
        );
    });

    test('a failure part of the way changes nothing', async () => {
        const records = readOsmFile(bytesOf({ elements: [node(30, { amenity: 'bar', name: 'Fantasma' })] }));
        await assert.rejects(importPlaces(server.ctx(), madrid, records, () => assert.fail('interrupted')));
        assert.deepEqual(await find('fantasma'), []);
    });
});
