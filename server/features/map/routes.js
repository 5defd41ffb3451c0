import { estimateDirections } from '@city-plans/rules/map/directions.js';
import { directionsQuery, geocodeQuery, markersQuery } from '@city-plans/rules/map/schemas.js';
import { wholeList } from '../../db/paging.js';
import { anyone } from '../../http/access.js';
import { array, integer, number, object, page, string } from '../../http/shapes.js';
import { requireVenue } from '../venues/service.js';
import { geocode, markersIn } from './service.js';

const ESTIMATE_NOTE = 'Distance and heading are in a straight line. The walk is an estimate, not a route.';

const marker = object({
    lat: number,
    lng: number,
    count: integer,
    bbox: string,
    id: string,
    name: string,
    category: string,
});

export default [
    {
        method: 'GET',
        url: '/venues/markers',
        summary: "A viewport's places as pins (`count` 1, with the place's id) and clusters (with their `bbox`)",
        access: anyone,
        impersonal: true,
        query: markersQuery,
        returns: object({ items: array(marker), total: integer }),
        handler: (ctx, { query }) => markersIn(ctx, query),
    },
    {
        method: 'GET',
        url: '/geocode',
        summary: 'Positions of the areas and the addresses of places that match a text',
        access: anyone,
        impersonal: true,
        query: geocodeQuery,
        returns: page(object({ kind: string, label: string, city: string, area: string, lat: number, lng: number })),
        handler: async (ctx, { query }) => wholeList(await geocode(ctx, query)),
    },
    {
        method: 'GET',
        url: '/directions',
        summary: 'Straight-line distance and heading from a position to a place, with an estimated walk',
        access: anyone,
        impersonal: true,
        query: directionsQuery,
        returns: object({
            distanceKm: number,
            headingDegrees: integer,
            heading: string,
            walkMinutes: integer,
            note: string,
        }),
        handler: async (ctx, { user, query }) => ({
            ...estimateDirections(query, await requireVenue(ctx, query.venueId, user)),
            note: ESTIMATE_NOTE,
        }),
    },
];
