import { findCity } from '@city-plans/rules/cities/index.js';
import { drawPicture } from '../../../server/demo/art/index.js';

export const demo = {
    ...findCity('madrid'),
    title: 'the demo',
    picture: (category) => drawPicture({ category, scene: 'shopFront', seed: category }),
    /** The city is already seeded. Gives the places of the demo's owner, each with its `owner`. */
    async load(server) {
        const owner = await server.signIn('owner');
        const { venues } = await owner.get('/me');
        return Promise.all(venues.map(async ({ id }) => ({ ...(await owner.get(`/venues/${id}`)), owner })));
    },
};
