import { sql } from 'kysely';

/*
 * The privacy rule, as SQL conditions. Every query that can reveal a plan, or show one person to another, is built
 * from these. `viewerId` is null for a guest; `column` holds the other person's id.
 */

const followedIds = (viewerId) =>
    sql`select followee_id from follows where follower_id = ${viewerId} and status = 'active'`;

/** The viewer follows them, and has been approved. A block ends a follow, so friends may always see each other's plans. */
export const isFriend = (viewerId, column) =>
    viewerId ? sql`${sql.ref(column)} in (${followedIds(viewerId)})` : sql`false`;

/** The viewer and their friends, as a table with one column, `id`. */
export const circleOf = (viewerId) => sql`(select ${viewerId}::uuid as id union all ${followedIds(viewerId)})`;

/** Neither has blocked the other. It holds for a null column, such as the author of an anonymised review. */
export function isNotBlocked(viewerId, column) {
    if (!viewerId) return sql`true`;
    return sql`coalesce(${sql.ref(column)} not in (
        select blocked_id from blocks where blocker_id = ${viewerId}
        union all
        select blocker_id from blocks where blocked_id = ${viewerId}
    ), true)`;
}

/** Plans are seen by their maker, by approved followers and, for a public account, by anyone who is not blocked. */
export function maySeePlans(viewerId, users = 'users') {
    const id = `${users}.id`;
    const isPublic = sql`not ${sql.ref(`${users}.isPrivate`)}`;
    if (!viewerId) return isPublic;
    return sql`(${sql.ref(id)} = ${viewerId} or ${isFriend(viewerId, id)} or (${isPublic} and ${isNotBlocked(viewerId, id)}))`;
}

export async function areBlocked({ db }, oneId, otherId) {
    const { rows } = await sql`
        select not ${isNotBlocked(oneId, 'other.id')} as blocked from (select ${otherId}::uuid as id) other`.execute(
        db,
    );
    return rows[0].blocked;
}
