import { MINUTE_MS } from '../constants.js';
import { covers, kitchenOpeningsOn, openingsOn } from '../hours/schedule.js';
import { addDays, DAY_MINUTES, mergeRanges, minuteOf } from '../hours/wallClock.js';
import { SEARCH_REACH_MINUTES, SLOT_MINUTES } from './limits.js';

/*
 * An evening is the date on which an opening began, lunch included. Its minutes count from that date's midnight,
 * so Friday's 01:30 is minute 1530, and falls on Saturday's date.
 */

const servedOn = (schedule, date) => kitchenOpeningsOn(schedule, date) ?? [];

const shifted = (openings, minutes) => openings.map(([open, close]) => [open + minutes, close + minutes]);

/** The minutes at which an evening seats guests: each half hour, until `lastSlotMinutes` before service ends. */
export function slotMinutesOn(schedule, evening, lastSlotMinutes) {
    const served = mergeRanges(servedOn(schedule, evening));
    if (served.length === 0) return [];

    const nightBefore = shifted(servedOn(schedule, addDays(evening, -1)), -DAY_MINUTES);
    // Service that runs straight on into the next day's does not close at the join.
    const unbroken = mergeRanges([...served, ...shifted(servedOn(schedule, addDays(evening, 1)), DAY_MINUTES)]);

    return served.flatMap(([open, close]) => {
        const [, end] = unbroken.find(([from, to]) => from <= open && open < to);
        const last = Math.min(close - 1, end - lastSlotMinutes);
        const minutes = [];
        for (let minute = Math.ceil(open / SLOT_MINUTES) * SLOT_MINUTES; minute <= last; minute += SLOT_MINUTES) {
            if (!covers(nightBefore, minute)) minutes.push(minute);
        }
        return minutes;
    });
}

/** The evening that offers a slot at this calendar date and time, or null when none does. */
export function eveningOfSlot(schedule, { date, time }, lastSlotMinutes) {
    const minute = minuteOf(time);
    const eve = addDays(date, -1);
    if (slotMinutesOn(schedule, eve, lastSlotMinutes).includes(minute + DAY_MINUTES)) return eve;
    return slotMinutesOn(schedule, date, lastSlotMinutes).includes(minute) ? date : null;
}

/** The evening that any calendar date and time belongs to, slot or not. */
export function eveningAt(schedule, { date, time }) {
    const eve = addDays(date, -1);
    return covers(openingsOn(schedule, eve), minuteOf(time) + DAY_MINUTES) ? eve : date;
}

const isNear = (offsetMs) => Math.abs(offsetMs) <= SEARCH_REACH_MINUTES * MINUTE_MS;

/** Up to three slots nearest to a time, in time order. Lunch is offered for dinner only when nothing is near. */
export function nearestSlots(slots, { date, time }) {
    const wanted = Date.parse(`${date}T${time}Z`);
    return slots
        .map((slot) => ({ slot, offset: Date.parse(`${slot.date}T${slot.time}Z`) - wanted }))
        .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset) || a.offset - b.offset)
        .slice(0, 3)
        .filter(({ offset }, _, [nearest]) => isNear(offset) || !isNear(nearest.offset))
        .sort((a, b) => a.offset - b.offset)
        .map(({ slot }) => slot);
}

const SITTINGS = [
    { title: 'Morning', meal: 'Breakfast', before: '12:00' },
    { title: 'Afternoon', meal: 'Lunch', before: '17:30' },
    { title: 'Evening', meal: 'Dinner', before: '24:00' },
];

/** An evening's slots under headings: meals at a restaurant, parts of the day elsewhere. */
export function groupBySitting(slots, evening, category) {
    const groups = [];
    for (const slot of slots) {
        const sitting = slot.date === evening && SITTINGS.find(({ before }) => slot.time < before);
        const title = sitting ? sitting[category === 'restaurant' ? 'meal' : 'title'] : 'After midnight';
        if (groups[groups.length - 1]?.title !== title) groups.push({ title, slots: [] });
        groups[groups.length - 1].slots.push(slot);
    }
    return groups;
}
