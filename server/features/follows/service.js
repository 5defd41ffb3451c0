import { HOUR_MS } from '@city-plans/rules/constants.js';
import { spendAllowance } from '../../db/allowances.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction } from '../../db/sql.js';
import { invalid, notFound } from '../../errors.js';
import { notify } from '../notices/service.js';
import { followStatusColumn, lockPeople, PERSON_COLUMNS } from '../people/person.js';
import { areBlocked } from '../privacy/rule.js';
import { publish } from '../realtime/service.js';

const NEW_FOLLOWS = {
    name: 'follow',
    limit: 200,
    windowMs: HOUR_MS,
    message: 'That is a lot of people to follow at once. Try again in an hour.',
};

const LISTS = {
    followers: { mine: 'followeeId', theirs: 'followerId', status: 'active' },
    requests: { mine: 'followeeId', theirs: 'followerId', status: 'pending' },
    following: { mine: 'followerId', theirs: 'followeeId', status: 'active' },
};

export const FOLLOW_LISTS = Object.keys(LISTS);

const matching = (columns) => (where) => where.and(columns);

const findFollow = (db, pair) => db.selectFrom('follows').selectAll().where(matching(pair)).executeTakeFirst();

export const listFollows = ({ db }, user, { list, ...paging }) =>
    selectPage(
        db
            .selectFrom('follows')
            .innerJoin('users', 'users.id', `follows.${LISTS[list].theirs}`)
            .select([...PERSON_COLUMNS, followStatusColumn(user.id)])
            .where(matching({ [LISTS[list].mine]: user.id, status: LISTS[list].status })),
        paging,
        ['follows.createdAt', 'users.id'],
    );

export function countFollows({ db }, userId) {
    const count = ({ mine, status }) =>
        db
            .selectFrom('follows')
            .select(db.fn.countAll().as('count'))
            .where(matching({ [mine]: userId, status }));
    return db
        .selectNoFrom([
            count(LISTS.followers).as('followerCount'),
            count(LISTS.following).as('followingCount'),
            count(LISTS.requests).as('followRequestCount'),
        ])
        .executeTakeFirst();
}

/** Locks both people, so that a follow cannot slip past a block or a change of privacy. Gives the other one. */
async function lockWith(ctx, user, otherId) {
    const other = (await lockPeople(ctx, [user.id, otherId])).find(({ id }) => id === otherId);
    if (!other) throw notFound('person');
    return other;
}

/** Follows a public account, or asks to follow a private one. Asking again changes nothing. */
export function follow(outer, user, followeeId) {
    if (followeeId === user.id) throw invalid('followeeId', "You can't follow yourself.");
    const pair = { followerId: user.id, followeeId };

    return inTransaction(outer, async (ctx) => {
        const followee = await lockWith(ctx, user, followeeId);
        if (await areBlocked(ctx, user.id, followeeId)) throw notFound('person');
        const existing = await findFollow(ctx.db, pair);
        if (existing) return existing;

        await spendAllowance(ctx, NEW_FOLLOWS, user.id);
        const added = { ...pair, status: followee.isPrivate ? 'pending' : 'active', createdAt: ctx.now };
        await ctx.db.insertInto('follows').values(added).execute();
        await publish(ctx, [followeeId], followee.isPrivate ? 'follow.requested' : 'follow.updated', pair);
        if (followee.isPrivate) {
            const link = { screen: 'Follows', params: { list: 'requests' }, about: user.id };
            await notify(ctx, followeeId, 'Follow request', `${user.displayName} would like to follow you.`, link);
        }
        return added;
    });
}

async function activateRequests(ctx, request) {
    const approved = await ctx.db
        .updateTable('follows')
        .set({ status: 'active' })
        .where(matching({ ...request, status: 'pending' }))
        .returning('followerId')
        .execute();
    const followerIds = approved.map(({ followerId }) => followerId);
    await publish(ctx, followerIds, 'follow.updated', { followeeId: request.followeeId });
    return followerIds;
}

export const approveRequest = (outer, user, followerId) =>
    inTransaction(outer, async (ctx) => {
        const pair = { followerId, followeeId: user.id };
        const [approvedId] = await activateRequests(ctx, pair);
        const link = { screen: 'User', params: { id: user.id }, about: user.id };
        await notify(ctx, approvedId, 'Request approved', `You now follow ${user.displayName}.`, link);
        const standing = await findFollow(ctx.db, pair);
        if (!standing) throw notFound('request');
        return standing;
    });

/** For an account that has gone public. Call it in the same transaction, after its row has been updated. */
export const approveAllRequests = (ctx, userId) => activateRequests(ctx, { followeeId: userId });

/** Ends the follow `{followerId, followeeId}`, or only a request if `status` is given. The other side gets no notice. */
export const endFollow = (outer, pair) =>
    inTransaction(outer, async (ctx) => {
        const ended = await ctx.db.deleteFrom('follows').where(matching(pair)).returning('status').executeTakeFirst();
        const { followerId, followeeId } = pair;
        if (ended) await publish(ctx, [followerId, followeeId], 'follow.updated', { followerId, followeeId });
    });

export function block(outer, user, blockedId) {
    if (blockedId === user.id) throw invalid('userId', "You can't block yourself.");
    return inTransaction(outer, async (ctx) => {
        await lockWith(ctx, user, blockedId);
        await ctx.db
            .insertInto('blocks')
            .values({ blockerId: user.id, blockedId, createdAt: ctx.now })
            .onConflict((clash) => clash.doNothing())
            .execute();
        await endFollow(ctx, { followerId: user.id, followeeId: blockedId });
        await endFollow(ctx, { followerId: blockedId, followeeId: user.id });
    });
}

export const unblock = ({ db }, user, blockedId) =>
    db
        .deleteFrom('blocks')
        .where(matching({ blockerId: user.id, blockedId }))
        .execute();

export const listBlocked = ({ db }, user, paging) =>
    selectPage(
        db
            .selectFrom('blocks')
            .innerJoin('users', 'users.id', 'blocks.blockedId')
            .select(PERSON_COLUMNS)
            .where('blockerId', '=', user.id),
        paging,
        ['blocks.createdAt', 'users.id'],
    );
