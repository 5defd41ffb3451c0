import { merged } from './merged.js';

export const systemClock = { now: () => new Date() };

/** A clock for tests and seeding. It stands still between moves unless `running`. */
export function movableClock(start, { running = false } = {}) {
    let moment;
    let setAt;
    const clock = {
        now: () => new Date(moment + (running ? Date.now() - setAt : 0)),
        set(instant) {
            moment = new Date(instant).getTime();
            setAt = Date.now();
        },
        advance: (milliseconds) => clock.set(clock.now().getTime() + milliseconds),
    };
    clock.set(start);
    return clock;
}

export const later = (instant, milliseconds) => new Date(instant.getTime() + milliseconds);

/** The context of one operation: the app's services, and the time read once. */
export const beginOperation = (services) => merged(services, { now: services.clock.now() });
