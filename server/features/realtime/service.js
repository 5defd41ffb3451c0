import { sql } from 'kysely';
import { broadcast } from '../../db/sql.js';

const PEOPLE_PER_MESSAGE = 100;

/** Sends `{type, data}` to these people's open apps, on any process, once the transaction commits. Keep `data` small. */
export async function publish({ db }, userIds, type, data) {
    const people = [...new Set(userIds)].filter(Boolean);
    for (let start = 0; start < people.length; start += PEOPLE_PER_MESSAGE) {
        const to = people.slice(start, start + PEOPLE_PER_MESSAGE);
        await sql`select ${broadcast('event', { to, event: { type, data } })}`.execute(db);
    }
}

/** Closes the sockets of one of a person's sessions, or of all of them. */
export const closeSockets = ({ db }, userId, sessionId) =>
    sql`select ${broadcast('signedOut', { userId, sessionId })}`.execute(db);
