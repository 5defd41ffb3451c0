import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@city-plans/rules/constants.js';
import ical from 'ical-generator';
import { later } from '../../clock.js';
import { spendAllowance } from '../../db/allowances.js';
import { Refusal } from '../../errors.js';
import { object, string } from '../../http/shapes.js';

const LINK_LIFE_MS = 5 * MINUTE_MS;

const LINKS = {
    name: 'calendar links',
    limit: 30,
    windowMs: LINK_LIFE_MS,
    message: 'That is a lot of calendar files. Try again in a few minutes.',
};

export const calendarLink = object({ url: string });

function calendarFile({ id, title, description, startsAt, endsAt, venue, revision = 0 }, now) {
    const calendar = ical({ prodId: { company: 'City Plans', product: 'City Plans' } });
    // The same id with a higher sequence lets a calendar replace its copy of a changed booking.
    calendar.createEvent({
        id: `${id}@city-plans`,
        sequence: revision,
        stamp: now,
        start: startsAt,
        end: endsAt,
        summary: title,
        description,
        location: {
            title: [venue.name, venue.address].filter(Boolean).join(', '),
            geo: { lat: venue.lat, lon: venue.lng },
        },
    });
    return calendar.toString();
}

/**
 * A link to an event's calendar file, good for a few minutes. A phone hands calendar files to its calendar through
 * the system's browser, which has no session, so the link has a secret of its own that opens nothing else.
 */
export async function offerCalendarFile(ctx, user, event) {
    await spendAllowance(ctx, LINKS, user.id);
    const token = randomBytes(24).toString('base64url');
    const file = { token, content: calendarFile(event, ctx.now), expiresAt: later(ctx.now, LINK_LIFE_MS) };
    await ctx.db
        .insertInto('calendarFiles')
        .values({ ...file, userId: user.id })
        .execute();
    return { url: `/calendar-files/${token}` };
}

export async function readCalendarFile({ db, now }, token) {
    const file = await db.selectFrom('calendarFiles').selectAll().where('token', '=', token).executeTakeFirst();
    if (file?.expiresAt > now) return file.content;
    throw new Refusal(404, 'not_found', 'That link has expired. Tap Add to calendar again.');
}

export const removeExpiredFiles = ({ db, now }) =>
    db.deleteFrom('calendarFiles').where('expiresAt', '<=', now).execute();
