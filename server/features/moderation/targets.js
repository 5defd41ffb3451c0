import { sql } from 'kysely';
import { amongIds } from '../../db/sql.js';
import { reinstateAccount, suspendAccount } from '../accounts/service.js';
import { removeComment } from '../comments/service.js';
import { removeReview } from '../reviews/service.js';
import { editVenue, hideVenue } from '../venues/service.js';

const writingIn = (table) => (db) =>
    db
        .selectFrom(`${table} as target`)
        .innerJoin('venues', 'venues.id', 'target.venueId')
        .leftJoin('users', 'users.id', 'target.userId')
        .select(['target.id', 'target.text', 'target.userId', 'target.venueId'])
        .select(sql`coalesce(users.display_name, 'A former member') || ' on ' || venues.name`.as('title'));

/** For each kind of thing that can be reported: how to describe it, what upholding a report does, and how to undo that. */
export const TARGETS = {
    review: { select: writingIn('reviews'), uphold: removeReview },
    comment: { select: writingIn('comments'), uphold: removeComment },
    user: {
        select: (db) =>
            db.selectFrom('users as target').select(['id', 'id as userId', 'displayName as title', 'bio as text']),
        uphold: suspendAccount,
        undo: reinstateAccount,
    },
    venue: {
        select: (db) =>
            db
                .selectFrom('venues as target')
                .select(['id', 'id as venueId', 'name as title', 'address as text', 'status']),
        uphold: hideVenue,
        undo: (ctx, id) => editVenue(ctx, id, () => ({ status: 'live', suspendedAt: null })),
    },
};

export const describeTargets = ({ db }, type, ids) =>
    TARGETS[type].select(db).where(amongIds('target.id', ids)).execute();
