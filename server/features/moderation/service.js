import { HOUR_MS } from '@city-plans/rules/constants.js';
import { spendAllowance } from '../../db/allowances.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { describeTargets, TARGETS } from './targets.js';

const REPORTS = {
    name: 'reports',
    limit: 20,
    windowMs: HOUR_MS,
    message: 'That is a lot of reports. Try again later.',
};

/** Reporting the same thing again, while the first report waits, adds nothing. */
export async function fileReport(ctx, user, report) {
    const [target] = await describeTargets(ctx, report.targetType, [report.targetId]);
    if (!target || target.status === 'pending') throw notFound('item');
    if (target.userId === user.id) throw invalid('targetId', "You can't report yourself or what you wrote.");

    await spendAllowance(ctx, REPORTS, user.id);
    await ctx.db
        .insertInto('reports')
        .values({ ...report, reporterId: user.id, createdAt: ctx.now })
        .onConflict((clash) => clash.doNothing())
        .execute();
}

/** Open reports come oldest first, and upheld ones newest first. `target` is null once it has been deleted. */
export async function listReports(ctx, { status, ...paging }) {
    const query = ctx.db.selectFrom('reports').selectAll().where('status', '=', status);
    const page = await selectPage(query, paging, ['createdAt', 'id'], status === 'open' ? 'asc' : 'desc');

    const targets = new Map();
    for (const type of new Set(page.items.map((report) => report.targetType))) {
        const ids = page.items.filter((report) => report.targetType === type).map((report) => report.targetId);
        for (const target of await describeTargets(ctx, type, ids)) targets.set(target.id, target);
    }
    return {
        ...page,
        items: page.items.map((report) => ({ ...report, target: targets.get(report.targetId) ?? null })),
    };
}

const DECISIONS = {
    dismiss: { from: 'open', to: 'dismissed' },
    uphold: { from: 'open', to: 'upheld' },
    undo: { from: 'upheld', to: 'dismissed' },
};

/** One decision settles every report about the same target. */
export const decideReport = (outerCtx, id, decision) =>
    inTransaction(outerCtx, async (ctx) => {
        const report = await ctx.db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
        if (!report) throw notFound('report');

        const { from, to } = DECISIONS[decision];
        const { targetType, targetId } = report;
        const settled = await ctx.db
            .updateTable('reports')
            .set({ status: to })
            .where((where) => where.and({ targetId, status: from }))
            .returning('id')
            .execute();
        if (!settled.some((other) => other.id === id))
            throw conflict('report_settled', 'This report has been dealt with.');

        const [target] = await describeTargets(ctx, targetType, [targetId]);
        if (target) await TARGETS[targetType][decision]?.(ctx, targetId);
        else if (decision === 'undo') throw conflict('target_deleted', "What was deleted can't be brought back.");
    });
