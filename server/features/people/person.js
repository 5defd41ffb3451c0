import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { extend, person, string } from '../../http/shapes.js';

/** All that anyone may know of a person. */
export const PERSON_COLUMNS = ['users.id', 'users.displayName', 'users.handle', 'users.avatarUrl'];

/** The same as one JSON value, from a joined `users`; null where the join found nobody. */
export const personJson = sql`case when users.id is not null then json_build_object(
    'id', users.id, 'displayName', users.display_name, 'handle', users.handle, 'avatarUrl', users.avatar_url
) end`;

/** The viewer's follow of the joined `users`: 'pending', 'active' or null. */
export const followStatusColumn = (viewerId) =>
    sql`(select mine.status from follows mine where mine.follower_id = ${viewerId} and mine.followee_id = users.id)`.as(
        'followStatus',
    );

export const followablePerson = extend(person, { followStatus: string });

/** The value of `users.search_name`. Every word has a space before it, so that a search can match the start of one. */
export const personSearchName = ({ displayName, handle }) => ` ${foldText(`${displayName} ${handle}`)}`;

/**
 * Holds people's rows until the transaction ends, so that limits, blocks and achievements are judged on settled facts.
 * Gives those that exist.
 */
export const lockPeople = ({ db }, ids) =>
    db.selectFrom('users').select(['id', 'isPrivate']).where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
