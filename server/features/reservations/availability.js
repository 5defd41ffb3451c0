import { DAY_MS, HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { addDays, DAY_MINUTES, localAt, minuteOf } from '@city-plans/rules/hours/wallClock.js';
import { DAYS_AHEAD, SEARCH_REACH_MINUTES } from '@city-plans/rules/reservations/limits.js';
import { eveningAt, nearestSlots, slotMinutesOn } from '@city-plans/rules/reservations/slots.js';
import { findRoom, partyProblem } from '@city-plans/rules/reservations/tables.js';
import { merged } from '../../merged.js';
import { toInstant, toLocal, toLocalDate, whenClockReaches } from '../../time/zone.js';
import { loadFloor, loadFloors } from './queries.js';
import { cancelUntil } from './view.js';

const DAYS_A_LOOK = 7;

export const lastEveningAt = (venue, now) => addDays(toLocalDate(now, venue.zone), DAYS_AHEAD);

/** Why a venue takes no reservations at all, or null. */
export function venueProblem({ status, ownerId, takesReservations, schedule, name }) {
    if (status === 'live' && ownerId && takesReservations && schedule) return null;
    return { code: 'not_reservable', message: `${name} isn't taking reservations here.` };
}

/** An evening's slots that are still ahead and that the venue's clocks really show. */
function slotsOn(venue, evening, now, isWanted = () => true) {
    if (evening > lastEveningAt(venue, now)) return [];
    return slotMinutesOn(venue.schedule, evening, venue.lastSlotMinutes)
        .filter(isWanted)
        .map((minute) => localAt(evening, minute))
        .map((local) => ({ date: local.slice(0, 10), time: local.slice(11), startsAt: toInstant(local, venue.zone) }))
        .filter(({ startsAt }) => startsAt && startsAt > now);
}

const hasRoom = (floor, slot, partySize) => Boolean(findRoom(floor, slot.startsAt.getTime(), partySize));

/** The floor for `days` evenings. An evening can run to the end of the next day. */
export function loadEvenings(ctx, venue, evening, { days = 1, exceptId }) {
    const from = whenClockReaches(`${evening}T00:00`, venue.zone).getTime();
    return loadFloor(ctx, venue, { from, to: from + (days + 1) * DAY_MS + HOUR_MS, exceptId });
}

export const freeSlotsOn = (venue, floor, evening, partySize, now) =>
    slotsOn(venue, evening, now).filter((slot) => hasRoom(floor, slot, partySize));

async function firstEveningWithRoom(ctx, venue, from, { partySize, exceptId }) {
    const last = lastEveningAt(venue, ctx.now);
    for (let start = from; start <= last; start = addDays(start, DAYS_A_LOOK)) {
        const floor = await loadEvenings(ctx, venue, start, { days: DAYS_A_LOOK, exceptId });
        if (partyProblem(floor, partySize)) return null;
        const evenings = Array.from({ length: DAYS_A_LOOK }, (_, day) => addDays(start, day));
        const found = evenings.find((evening) => freeSlotsOn(venue, floor, evening, partySize, ctx.now).length > 0);
        if (found) return found;
    }
    return null;
}

/** Today, or yesterday while its night still has slots ahead. */
function firstEveningAt(venue, now) {
    const today = toLocalDate(now, venue.zone);
    const eve = addDays(today, -1);
    return slotsOn(venue, eve, now).length > 0 ? eve : today;
}

function emptyDayProblem(venue, evening, items, { firstDate, lastDate }) {
    if (items.length > 0) return { code: 'full', message: 'Fully booked on this day.' };
    if (evening > lastDate) return { code: 'too_far_ahead', message: `You can book up to ${DAYS_AHEAD} days ahead.` };
    if (evening < firstDate) return { code: 'in_the_past', message: 'That day has passed.' };
    return slotMinutesOn(venue.schedule, evening, venue.lastSlotMinutes).length > 0
        ? { code: 'in_the_past', message: 'No times are left today.' }
        : { code: 'closed', message: 'Closed on this day.' };
}

async function ownReservationId({ db }, id, user) {
    if (!id || !user) return null;
    const own = db.selectFrom('reservations').select('id').where('id', '=', id).where('userId', '=', user.id);
    return (await own.executeTakeFirst())?.id;
}

/**
 * One evening's slots for a party, and all else that the Reserve sheet shows. With a `time`, `date` is that time's
 * calendar date; with no `date`, the evening is the first with room. `changing` is the caller's own reservation.
 */
export async function listSlots(ctx, venue, user, { date, time, partySize, changing }) {
    const { now } = ctx;
    const days = {
        today: toLocalDate(now, venue.zone),
        firstDate: firstEveningAt(venue, now),
        lastDate: lastEveningAt(venue, now),
    };
    const frame = { ...days, venue, partySize, instant: venue.confirmsInstantly, nextCursor: null, nextDate: null };
    if (venueProblem(venue)) return { ...frame, date: date ?? days.today, items: [], problem: venueProblem(venue) };

    const party = { partySize, exceptId: await ownReservationId(ctx, changing, user) };
    const asked = date && time ? eveningAt(venue.schedule, { date, time }) : date;
    const evening = asked ?? (await firstEveningWithRoom(ctx, venue, days.firstDate, party)) ?? days.today;
    const floor = await loadEvenings(ctx, venue, evening, party);
    const items = slotsOn(venue, evening, now).map((slot) =>
        merged(slot, {
            available: hasRoom(floor, slot, partySize),
            cancelUntilLocal:
                cancelUntil(slot.startsAt) >= now ? toLocal(cancelUntil(slot.startsAt), venue.zone) : null,
        }),
    );
    const day = { ...frame, date: evening, items, problem: partyProblem(floor, partySize) };
    if (day.problem || items.some((slot) => slot.available)) return day;

    const from = evening < days.firstDate ? days.firstDate : addDays(evening, 1);
    const nextDate = await firstEveningWithRoom(ctx, venue, from, party);
    return { ...day, nextDate, problem: emptyDayProblem(venue, evening, items, days) };
}

/**
 * For a table search: each venue's id to its nearest free `{date, time}`s, three at most, within two hours of a
 * calendar date and time. Venues with none are left out. It takes one query, and reads `id`, `schedule` and `zone`
 * from rows that the caller has found live and taking reservations.
 */
export async function freeTimesForVenues(ctx, venues, { date, time, partySize }) {
    if (venues.length === 0) return new Map();
    const moments = venues.map(({ zone }) => whenClockReaches(`${date}T${time}`, zone).getTime());
    const reach = SEARCH_REACH_MINUTES * MINUTE_MS + HOUR_MS;
    const span = { from: Math.min(...moments) - reach, to: Math.max(...moments) + reach };
    const ids = venues.map(({ id }) => id);
    const floors = await loadFloors(ctx, ids, span);

    const wanted = minuteOf(time);
    const offsets = wanted + SEARCH_REACH_MINUTES >= DAY_MINUTES ? [-1, 0, 1] : [-1, 0];
    const found = venues.map(({ id, schedule, zone }) => {
        const floor = floors.get(id);
        const venue = { schedule, zone, lastSlotMinutes: floor.lastSlotMinutes };
        const free = offsets.flatMap((offset) => {
            const isNear = (minute) => Math.abs(minute + offset * DAY_MINUTES - wanted) <= SEARCH_REACH_MINUTES;
            const near = slotsOn(venue, addDays(date, offset), ctx.now, isNear);
            return near.filter((slot) => hasRoom(floor, slot, partySize));
        });
        return [id, nearestTimes(free, { date, time })];
    });
    return new Map(found.filter(([, times]) => times.length > 0));
}

export const nearestTimes = (slots, wanted) => nearestSlots(slots, wanted).map(({ date, time }) => ({ date, time }));
