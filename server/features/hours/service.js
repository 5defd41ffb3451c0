import {
    withClosure,
    withoutClosure,
    withoutPast,
    withoutSpecialDay,
    withSpecialDay,
    withUsualHours,
} from '@city-plans/rules/hours/edits.js';
import { dayAndMonth } from '@city-plans/rules/hours/label.js';
import { dayPlanOn, intervalsFrom, isKnownFrom, openingsFromPairs } from '@city-plans/rules/hours/schedule.js';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { exceptionsFrom } from '@city-plans/rules/hours/weekView.js';
import { conflict } from '../../errors.js';
import { toLocalDate } from '../../time/zone.js';
import { settleScheduleChange } from '../reservations/service.js';
import { editVenue, requireVenue } from '../venues/service.js';

const MAX_EXCEPTIONS = 100;
const PAST_DAYS_KEPT = 60;

export async function readHours(ctx, id, viewer, query) {
    const venue = await requireVenue(ctx, id, viewer);
    const { from = toLocalDate(ctx.now, venue.zone), days } = query;
    return {
        zone: venue.zone,
        known: isKnownFrom(venue.schedule, from, days),
        intervals: intervalsFrom(venue.schedule, from, days),
        mayDifferOnHolidays: venue.schedule?.mayDifferOnHolidays === true,
    };
}

/** Every change of hours goes through here, so that none strands a booking unasked. */
const changeSchedule = (outerCtx, venueId, decision, edit) =>
    editVenue(outerCtx, venueId, async (ctx, venue) => {
        const oldestKept = addDays(toLocalDate(ctx.now, venue.zone), -PAST_DAYS_KEPT);
        const schedule = edit(withoutPast(venue.schedule, oldestKept));
        if (exceptionsFrom(schedule, oldestKept).length > MAX_EXCEPTIONS) {
            throw conflict(
                'too_many_exceptions',
                `A venue can have at most ${MAX_EXCEPTIONS} special days and closures.`,
            );
        }
        await settleScheduleChange(ctx, venue, schedule, decision);
        return { schedule };
    });

export const setUsualHours = (ctx, venueId, { affected, ...hours }) =>
    changeSchedule(ctx, venueId, affected, (schedule) => withUsualHours(schedule, hours));

export const setSpecialDay = (ctx, venueId, date, { hours, note = null, affected }) =>
    changeSchedule(ctx, venueId, affected, (schedule) => {
        const { kind, lastDate } = dayPlanOn(schedule, date);
        if (kind === 'closure' && hours.length > 0) {
            const until = dayAndMonth(lastDate);
            throw conflict('within_closure', `That day is in your closure until ${until}. Shorten the closure first.`);
        }
        return withSpecialDay(schedule, { date, openings: openingsFromPairs(hours), note });
    });

export const removeSpecialDay = (ctx, venueId, date, { affected }) =>
    changeSchedule(ctx, venueId, affected, (schedule) => withoutSpecialDay(schedule, date));

export const setClosure = (ctx, venueId, { from, to, note = null, affected }) =>
    changeSchedule(ctx, venueId, affected, (schedule) => withClosure(schedule, { from, to, note }));

export const removeClosure = (ctx, venueId, from) =>
    changeSchedule(ctx, venueId, undefined, (schedule) => withoutClosure(schedule, from));
