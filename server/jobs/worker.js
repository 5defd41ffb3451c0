import { HOUR_MS } from '@city-plans/rules/constants.js';
import { beginOperation, later } from '../clock.js';
import { withDeadline } from './deadline.js';
import { claimDue, dueKinds, postpone, removeDone } from './outbox.js';

const BATCH = 25;
const TASK_DEADLINE_MS = 20_000;
const LEASE_MS = 30_000;
const POLL_MS = 2000;

const backoff = (attempts) => Math.min(HOUR_MS, 1000 * 2 ** attempts);

/** Runs outbox tasks and timers. Each kind and each timer has its own lane, so one that hangs holds up no other. */
export function createWorker(services, { tasks, timers }) {
    const lanes = new Map();
    const intervals = [];
    let stopped = false;

    /** Starts `work`, or if the lane is busy has it go round once more, since it may have missed what is new. */
    function inLane(name, work) {
        if (!lanes.has(name)) {
            const lane = { again: true };
            lanes.set(name, lane);
            lane.done = (async () => {
                try {
                    while (lane.again && !stopped) {
                        lane.again = false;
                        await work();
                    }
                } finally {
                    lanes.delete(name);
                }
            })();
            return lane.done;
        }
        lanes.get(name).again = true;
        return lanes.get(name).done;
    }

    async function attempt(kind, { id, payload, attempts }) {
        try {
            await withDeadline(tasks[kind](beginOperation(services), payload, id), TASK_DEADLINE_MS);
            return [id];
        } catch (error) {
            services.log.warn({ err: error, kind, attempts }, 'A task failed and will be tried again');
            await postpone(services, id, later(services.clock.now(), backoff(attempts)));
            return [];
        }
    }

    const drain = (kind) =>
        inLane(`task ${kind}`, async () => {
            let rows;
            do {
                const ctx = beginOperation(services);
                rows = await claimDue(ctx, kind, BATCH, later(ctx.now, LEASE_MS));
                const done = (await Promise.all(rows.map((row) => attempt(kind, row)))).flat();
                if (done.length > 0) await removeDone(ctx, done);
            } while (rows.length === BATCH && !stopped);
        });

    const tick = (timer) => inLane(`timer ${timer.name}`, () => timer.run(beginOperation(services)));
    const report = (error) => services.log.warn({ err: error }, 'Background work failed and will be tried again');
    const knownKinds = async (ctx) => (await dueKinds(ctx)).filter((kind) => kind in tasks);
    const wake = (kind) => kind in tasks && drain(kind).catch(report);
    const poll = { name: 'outbox', everyMs: POLL_MS, run: async (ctx) => (await knownKinds(ctx)).forEach(wake) };

    return {
        start() {
            services.events.on('outbox', wake);
            for (const timer of [...timers, poll]) {
                tick(timer).catch(report);
                intervals.push(setInterval(() => tick(timer).catch(report), timer.everyMs));
            }
        },

        /** Runs every timer once, then every task that is due. Tests call this in place of waiting. */
        async runAll() {
            for (const timer of timers) await tick(timer);
            for (let kinds; (kinds = await knownKinds(beginOperation(services))).length > 0;) {
                await Promise.all(kinds.map(drain));
            }
        },

        async stop() {
            stopped = true;
            intervals.forEach(clearInterval);
            services.events.off('outbox', wake);
            await Promise.allSettled([...lanes.values()].map((lane) => lane.done));
        },
    };
}
