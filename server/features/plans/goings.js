import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { PLAN_DAYS_AHEAD } from '@city-plans/rules/social/schemas.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, invalid } from '../../errors.js';
import { toLocalDate, whenClockReaches } from '../../time/zone.js';
import { awardAchievements } from '../achievements/service.js';
import { recordInteraction, withdrawInteraction } from '../interactions/service.js';
import { lockPeople } from '../people/person.js';
import { upcomingGoings } from './service.js';
import { requireTarget } from './targets.js';

const MAX_UPCOMING_PLANS = 200;

// A night out belongs to the day on which it began.
const NIGHT_ENDS = '06:00';

/** The `date` and `endsAt` of a mark. With no date chosen, it is for the first day that it can be. */
function whenOf({ kind, zone, startsLocal, endsAt: lastMoment }, chosen, now) {
    const today = toLocalDate(now, zone);
    const firstDay = startsLocal?.slice(0, 10);
    if (kind === 'event') return { date: firstDay ?? today, endsAt: null };

    const date = chosen ?? (firstDay > today ? firstDay : today);
    if (date > addDays(today, PLAN_DAYS_AHEAD)) throw invalid('date', 'Choose a day within the next year.');
    const endsAt = whenClockReaches(`${addDays(date, 1)}T${NIGHT_ENDS}`, zone);
    if (endsAt <= now) throw invalid('date', 'That day has passed. Choose today or later.');
    if (date < firstDay || (lastMoment && date > toLocalDate(lastMoment, zone))) {
        throw invalid('date', "The offer doesn't run on that day.");
    }
    return { date, endsAt };
}

export const markGoing = (outer, user, { targetId, date }) =>
    inTransaction(outer, async (ctx) => {
        const target = await requireTarget(ctx, targetId);
        if (target.isOver) throw conflict('ended', `This ${target.kind} has ended.`);
        const { venueId, postId } = target;
        const mark = { userId: user.id, targetId, venueId, postId, ...whenOf(target, date, ctx.now) };

        await lockPeople(ctx, [user.id]);
        const isNew = await ctx.db
            .insertInto('goings')
            .values({ ...mark, createdAt: ctx.now })
            .onConflict((clash) => clash.doNothing())
            .returning('date')
            .executeTakeFirst();
        if (!isNew) return mark;

        const { count } = await upcomingGoings(ctx)
            .select(ctx.db.fn.countAll().as('count'))
            .where('goings.userId', '=', user.id)
            .executeTakeFirst();
        if (count > MAX_UPCOMING_PLANS) {
            throw conflict('too_many_plans', `You can have ${MAX_UPCOMING_PLANS} plans ahead. Remove one first.`);
        }
        await recordInteraction(ctx, user.id, targetId, 'going');
        await awardAchievements(ctx, user.id, 'going');
        return mark;
    });

/** Takes back the mark for `date`, or every mark still ahead. An event's one mark goes whatever the date. */
export const unmarkGoing = (outer, user, targetId, date) =>
    inTransaction(outer, async (ctx) => {
        const removed = await ctx.db
            .deleteFrom('goings')
            .where((where) => where.and({ userId: user.id, targetId }))
            .where((where) =>
                where('endsAt', 'is', null).or(date ? where('date', '=', date) : where('endsAt', '>', ctx.now)),
            )
            .returning('date')
            .execute();
        for (let left = removed.length; left > 0; left--) await withdrawInteraction(ctx, user.id, targetId, 'going');
    });
