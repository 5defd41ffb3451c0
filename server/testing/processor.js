/**
 * A payment processor that a test steers. `next` says what becomes of new charges: `approved`, `declined`, `pending`
 * (until `finish`), `unanswered` (taken, but the reply is lost) or `unreachable`. Give its `adapter` to the server.
 */
export function steeredProcessor() {
    const charges = new Map();
    const pageOf = (ref) => `${processor.origin}/pay/${ref}`;

    function outcomeOf(ref) {
        const { status = 'unknown' } = charges.get(ref) ?? {};
        return { status, ...{ pending: { url: pageOf(ref) }, declined: { reason: 'Not enough funds.' } }[status] };
    }

    const processor = {
        origin: 'https://pay.example',
        next: 'approved',
        refundsFail: false,
        reset() {
            charges.clear();
            Object.assign(processor, { next: 'approved', refundsFail: false });
        },
        /** Ends the pending charge at `url`, or all of them. */
        finish(status = 'approved', url) {
            for (const [ref, charge] of charges) {
                if (charge.status === 'pending' && (!url || url === pageOf(ref))) charge.status = status;
            }
        },
        amounts: (status) => [...charges.values()].filter((one) => one.status === status).map((one) => one.amount),
        adapter: {
            async charge(amount, _currency, ref) {
                const { next } = processor;
                if (next === 'unreachable') throw new Error('The processor is down');
                if (!charges.has(ref)) charges.set(ref, { amount, status: next === 'unanswered' ? 'approved' : next });
                if (next === 'unanswered') throw new Error('The connection dropped');
                return outcomeOf(ref);
            },
            status: async (ref) => outcomeOf(ref),
            async refund(ref) {
                if (processor.refundsFail) throw new Error('The processor is down');
                if (!['approved', 'refunded'].includes(charges.get(ref)?.status)) throw new Error('Nothing to refund');
                charges.get(ref).status = 'refunded';
            },
        },
    };
    return processor;
}

class Crash extends Error {}

/** A context in which the process dies just before its statement number `statements + 1`. */
export function dyingAfter(ctx, statements) {
    let left = statements;
    function spend(statement) {
        if (left-- <= 0) throw new Crash();
        return statement;
    }
    const db = ctx.db.withPlugin({
        transformQuery: ({ node }) => spend(node),
        transformResult: async ({ result }) => result,
    });
    // A statement that was compiled earlier does not pass the plugin.
    const execute = db.executeQuery.bind(db);
    db.executeQuery = async (query) => execute(spend(query));
    return { ...ctx, db };
}

/** For a `.catch`: a staged crash is expected, and anything else is not. */
export function survive(error) {
    if (!(error instanceof Crash)) throw error;
}
