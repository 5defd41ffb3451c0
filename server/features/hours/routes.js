import { date } from '@city-plans/rules/fields.js';
import { closure, hoursQuery, specialDay, usualHours } from '@city-plans/rules/hours/schemas.js';
import { affectedChoice } from '@city-plans/rules/reservations/schemas.js';
import * as yup from 'yup';
import { anyone, ownerOf } from '../../http/access.js';
import { array, boolean, object, string } from '../../http/shapes.js';
import { toVenueDetails, venueDetails } from '../venues/details.js';
import { readHours, removeClosure, removeSpecialDay, setClosure, setSpecialDay, setUsualHours } from './service.js';

const dateParams = yup.object({ date: date().required() });
const decision = yup.object({ affected: affectedChoice() });

/** An owner's change of hours, which replies with the venue as it now is. */
const change = ({ apply, ...route }) => ({
    ...route,
    access: ownerOf('venues', 'params.id'),
    returns: venueDetails,
    handler: async (ctx, input) => toVenueDetails(await apply(ctx, input.venue.id, input), ctx.now),
});

export default [
    {
        method: 'GET',
        url: '/venues/:id/hours',
        summary: "A place's openings over a run of days, in its own wall clock",
        access: anyone,
        query: hoursQuery,
        returns: object({
            zone: string,
            known: boolean,
            intervals: array(object({ opensLocal: string, closesLocal: string, openEnded: boolean })),
            mayDifferOnHolidays: boolean,
        }),
        handler: (ctx, { user, params, query }) => readHours(ctx, params.id, user, query),
    },
    change({
        method: 'PUT',
        url: '/venues/:id/hours',
        summary: 'Set the usual week and the kitchen hours',
        body: usualHours.concat(decision),
        apply: (ctx, id, { body }) => setUsualHours(ctx, id, body),
    }),
    change({
        method: 'PUT',
        url: '/venues/:id/special-days/:date',
        summary: "Set one day's hours; none closes it",
        params: dateParams,
        body: specialDay.omit(['date']).concat(decision),
        apply: (ctx, id, { params, body }) => setSpecialDay(ctx, id, params.date, body),
    }),
    change({
        method: 'DELETE',
        url: '/venues/:id/special-days/:date',
        summary: 'Give a day its usual hours again',
        params: dateParams,
        query: decision,
        apply: (ctx, id, { params, query }) => removeSpecialDay(ctx, id, params.date, query),
    }),
    change({
        method: 'POST',
        url: '/venues/:id/closures',
        summary: 'Close for a run of days, replacing any closure with the same first day',
        body: closure.concat(decision),
        apply: (ctx, id, { body }) => setClosure(ctx, id, body),
    }),
    change({
        method: 'DELETE',
        url: '/venues/:id/closures/:date',
        summary: 'Remove the closure that starts on a date',
        params: dateParams,
        apply: (ctx, id, { params }) => removeClosure(ctx, id, params.date),
    }),
];
