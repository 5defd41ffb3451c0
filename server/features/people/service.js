import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { wholeList } from '../../db/paging.js';
import { notFound } from '../../errors.js';
import { array, instant, integer, object, string } from '../../http/shapes.js';
import { achievementsOf } from '../achievements/service.js';
import { countFollows } from '../follows/service.js';
import { listPlansOf } from '../plans/service.js';
import { isNotBlocked, maySeePlans } from '../privacy/rule.js';
import { followStatusColumn, PERSON_COLUMNS } from './person.js';

const PLANS_ON_A_PROFILE = 20;
const SEARCH_RESULTS = 30;

// A common first name matches thousands. Ranking a sample keeps that quick, and more letters narrow it.
const SEARCH_CANDIDATES = 300;

export const standingFields = {
    followerCount: integer,
    followingCount: integer,
    achievements: array(object({ code: string, earnedAt: instant })),
};

/** The reply fields of `standingOf`, for one's own account. */
export const ownStandingFields = { ...standingFields, followRequestCount: integer };

export const standingOf = async (ctx, userId) => ({
    ...(await countFollows(ctx, userId)),
    achievements: await achievementsOf(ctx, userId),
});

/** To someone whom they have blocked, a person does not exist. The blocker still finds them, to unblock them. */
export async function readProfile(ctx, viewer, userId) {
    const viewerId = viewer?.id ?? null;
    const profile = await ctx.db
        .selectFrom('users')
        .select([...PERSON_COLUMNS, 'bio', 'city', 'isPrivate', followStatusColumn(viewerId)])
        .select([
            maySeePlans(viewerId).as('plansVisible'),
            isNotBlocked(viewerId, 'users.id').as('isReachable'),
            sql`exists (select from blocks where blocker_id = ${viewerId} and blocked_id = users.id)`.as('isBlocked'),
        ])
        .where('id', '=', userId)
        .where('suspendedAt', 'is', null)
        .executeTakeFirst();
    if (!profile?.isReachable && !profile?.isBlocked) throw notFound('person');

    // Achievements tell of someone's nights out too.
    if (!profile.plansVisible) return { ...profile, ...(await countFollows(ctx, userId)), achievements: [], plans: [] };
    const { items: plans } = await listPlansOf(ctx, viewer, userId, { limit: PLANS_ON_A_PROFILE });
    return { ...profile, ...(await standingOf(ctx, userId)), plans };
}

/** People with a word in their name or handle that starts with each word typed. An exact handle leads. */
export async function findPeople({ db }, user, typed) {
    const handle = typed.replace(/^@/, '').toLowerCase();
    const words = foldText(typed).split(' ').filter(Boolean);
    const patterns = words.map((word) => `% ${word}%`);
    const longest = patterns.toSorted((a, b) => b.length - a.length)[0] ?? null;
    const candidates = sql`(
        select id from users where handle = ${handle}
        union (
            select id from users where search_name like ${longest} and search_name like all (${patterns}::text[])
            limit ${sql.lit(SEARCH_CANDIDATES)}
        )
    )`;
    const people = await db
        .selectFrom('users')
        .select([...PERSON_COLUMNS, followStatusColumn(user.id)])
        .where('id', 'in', candidates)
        .where('id', '<>', user.id)
        .where('suspendedAt', 'is', null)
        .where(isNotBlocked(user.id, 'users.id'))
        .orderBy(sql`handle = ${handle}`, 'desc')
        .orderBy('searchName')
        .limit(SEARCH_RESULTS)
        .execute();
    return wholeList(people);
}
