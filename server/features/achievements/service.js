import { ACHIEVEMENTS } from '@city-plans/rules/social/achievements.js';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiledOnce.js';
import { inTransaction } from '../../db/sql.js';
import { notify } from '../notices/service.js';

// Counted from what stands now, so a mark that is switched off and on again counts once.
const COUNTS = {
    reviews: (userId) => sql`select count(*) from reviews where user_id = ${userId}`,
    plans: (userId) => sql`select count(*) from goings where user_id = ${userId}`,
    nights: (userId) => sql`
        select count(*) from goings join venues on venues.id = goings.venue_id
        where goings.user_id = ${userId} and venues.category = 'nightlife'`,
    places: (userId) => sql`select count(*) from (
        select venue_id from goings where user_id = ${userId}
        union select venue_id from reservations where user_id = ${userId} and status in ('requested', 'confirmed')
        union select venue_id from tickets where buyer_id = ${userId} and status in ('valid', 'used')
    ) visited`,
};

const COUNTS_MOVED_BY = { review: ['reviews'], going: ['places', 'plans', 'nights'], booking: ['places'] };

const inReachOf = (deed) => ACHIEVEMENTS.filter(({ counts }) => COUNTS_MOVED_BY[deed].includes(counts));

function newlyEarned({ userId, now }, deed) {
    const reached = inReachOf(deed).map(
        ({ code, counts, goal }) => sql`
            select ${userId}::uuid, ${sql.lit(code)}, ${now}::timestamptz
            where not exists (select from achievements where user_id = ${userId} and code = ${sql.lit(code)})
                and (${COUNTS[counts](userId)}) >= ${sql.lit(goal)}`,
    );
    return sql.join(reached, sql` union all `);
}

const findEarned = compiledOnce((_db, given, deed) => newlyEarned(given, deed));

/** Awards, with a notice, whatever a `review`, a `going` or a `booking` has just earned. Usually one query. */
export async function awardAchievements(outer, userId, deed) {
    const given = { userId, now: outer.now };
    // Most deeds earn nothing, and in a ticket rush that must not cost a transaction.
    if (!userId || (await findEarned(outer.db, given, deed)).length === 0) return;
    await inTransaction(outer, async (ctx) => {
        const { rows } = await sql`
            insert into achievements (user_id, code, earned_at) ${newlyEarned(given, deed)}
            on conflict do nothing returning code`.execute(ctx.db);
        for (const { title, task } of ACHIEVEMENTS.filter(({ code }) => rows.some((row) => row.code === code))) {
            await notify(ctx, userId, `Achievement earned: ${title}`, `${task}: done.`, { screen: 'Profile' });
        }
    });
}

export const achievementsOf = ({ db }, userId) =>
    db
        .selectFrom('achievements')
        .select(['code', 'earnedAt'])
        .where('userId', '=', userId)
        .orderBy('earnedAt')
        .execute();
