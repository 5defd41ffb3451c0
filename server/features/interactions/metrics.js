import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { toLocalDate } from '../../time/zone.js';

const NOTHING = { views: 0, saves: 0, goings: 0, taps: 0 };

/** A post's counts for the last `dayCount` days at its venue, today included. */
export async function readMetrics({ db, now }, post, venue, dayCount) {
    const today = toLocalDate(now, venue.zone);
    const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1 - dayCount));
    const rows = await db
        .selectFrom('metricsDaily')
        .selectAll()
        .where('postId', '=', post.id)
        .where('day', '>=', dates[0])
        .execute();
    const days = dates.map((day) => rows.find((row) => row.day === day) ?? { day, ...NOTHING });
    const total = (metric) => [metric, days.reduce((sum, day) => sum + day[metric], 0)];
    return { title: post.title, totals: Object.fromEntries(Object.keys(NOTHING).map(total)), days };
}
