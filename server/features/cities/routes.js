import { findCity } from '@city-plans/rules/cities/index.js';
import { wholeList } from '../../db/paging.js';
import { notFound } from '../../errors.js';
import { anyone } from '../../http/access.js';
import { boolean, number, object, page, string } from '../../http/shapes.js';
import { selectAreasInUse } from '../search/queries.js';
import { areasOf } from './service.js';

async function listAreas({ db }, cityId) {
    if (!findCity(cityId)) throw notFound('city');
    const inUse = await selectAreasInUse(db, cityId);
    const areas = new Map(areasOf(cityId).map((area) => [area.name, { ...area, hasPlaces: false }]));
    for (const name of inUse) areas.set(name, { name, lat: null, lng: null, ...areas.get(name), hasPlaces: true });
    return [...areas.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export default [
    {
        method: 'GET',
        url: '/cities/:city/areas',
        summary: "A city's bundled areas, and any others that its places name, which have no position",
        access: anyone,
        returns: page(object({ name: string, lat: number, lng: number, hasPlaces: boolean })),
        handler: async (ctx, { params }) => wholeList(await listAreas(ctx, params.city)),
    },
];
