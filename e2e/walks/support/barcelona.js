import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { findCity } from '@city-plans/rules/cities/index.js';
import { readOsmFile } from '../../../server/features/imports/osmFile.js';
import { importPlaces } from '../../../server/features/imports/service.js';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const folder = path.resolve(root, process.env.REAL_DATA ?? '../shared/data');

const PLACES_WITH_PHOTOS = { restaurant: 3, cafe: 2 };

/** The photographs are named after the category that they show. */
const photosOf = (category) =>
    fs
        .readdirSync(path.join(folder, 'photos'))
        .filter((name) => name.startsWith(category))
        .sort()
        .map((name) => fs.readFileSync(path.join(folder, 'photos', name)));

/** Has one owner claim the most central open places, and upload the photographs to them. */
async function claimAndIllustrate(server) {
    const owner = await server.signUp('Montse Puig');
    const operator = await server.signIn('operator');
    const { lat, lng } = findCity('barcelona');
    const claimed = [];
    for (const [category, limit] of Object.entries(PLACES_WITH_PHOTOS)) {
        const search = { city: 'barcelona', lat, lng, category, limit, openNow: true, sort: 'nearest' };
        const photos = photosOf(category);
        for (const place of (await server.guest.get('/venues', search)).items) {
            const claim = await owner.post(`/venues/${place.id}/claims`, { evidence: 'The licence is in my name.' });
            await operator.post(`/claims/${claim.id}/approve`);
            for (const photo of photos) await owner.upload('/media', photo, 'photo.jpg', { venueId: place.id });
            photos.push(photos.shift());
            claimed.push({ ...place, owner });
        }
    }
    return claimed;
}

export const barcelona = {
    ...findCity('barcelona'),
    title: 'imported Barcelona',
    skip: !fs.existsSync(folder) && `${folder} is not there. Set REAL_DATA to the folder.`,
    picture: async (category) => photosOf(category)[0],
    /** Imports the city. Gives the places that were claimed, each with its `owner`. */
    async load(server) {
        const records = readOsmFile(fs.readFileSync(path.join(folder, 'places/barcelona.json')));
        await importPlaces(server.ctx(), findCity('barcelona'), records);
        return claimAndIllustrate(server);
    },
};
