import { weekFromHours } from './schedule.js';

// Each edit gives a new schedule. Lists that are empty are left out, and a schedule with nothing in it is null.

function tidy({ week = null, specialDays = [], closures = [], ...rest }) {
    if (!week && specialDays.length + closures.length === 0) return null;
    return {
        ...rest,
        week,
        ...(specialDays.length > 0 && { specialDays }),
        ...(closures.length > 0 && { closures }),
    };
}

const byField = (field) => (a, b) => a[field].localeCompare(b[field]);

/** The owner's own week replaces all that was imported: seasons, holidays and notes too. */
export function withUsualHours(schedule, { hours, kitchenHours }) {
    const kitchen = kitchenHours === undefined ? schedule?.kitchen : weekFromHours(kitchenHours);
    return tidy({
        week: weekFromHours(hours),
        ...(hours && kitchen && { kitchen }),
        specialDays: schedule?.specialDays,
        closures: schedule?.closures,
    });
}

export const withoutSpecialDay = (schedule, date) =>
    tidy({ ...schedule, specialDays: schedule?.specialDays?.filter((day) => day.date !== date) });

export function withSpecialDay(schedule, day) {
    const others = withoutSpecialDay(schedule, day.date)?.specialDays ?? [];
    return tidy({ ...schedule, specialDays: [...others, day].sort(byField('date')) });
}

export const withoutClosure = (schedule, from) =>
    tidy({ ...schedule, closures: schedule?.closures?.filter((closure) => closure.from !== from) });

export function withClosure(schedule, closure) {
    const others = withoutClosure(schedule, closure.from)?.closures ?? [];
    return tidy({ ...schedule, closures: [...others, closure].sort(byField('from')) });
}

/** Forgets the special days and closures that ended before a date. */
export const withoutPast = (schedule, date) =>
    tidy({
        ...schedule,
        specialDays: schedule?.specialDays?.filter((day) => day.date >= date),
        closures: schedule?.closures?.filter((closure) => closure.to >= date),
    });
