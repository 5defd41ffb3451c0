import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

/** What the server relies on in a payment adapter, as node:test tests. docs/adapters.md has the calls and options. */
export function testPaymentAdapter(getAdapter, options = {}) {
    const { amount = 1500, currency = 'EUR', declinedAmount, pay, countCharges } = options;
    const charge = (ref, minor = amount) => getAdapter().charge(minor, currency, ref);
    const statusOf = async (ref) => (await getAdapter().status(ref)).status;

    async function chargeToTheEnd(minor) {
        const ref = randomUUID();
        const { status, url } = await charge(ref, minor);
        if (status === 'pending') {
            assert.match(url, /^https?:\/\//);
            assert.deepEqual({ ...(await getAdapter().status(ref)) }, { status, url });
            assert.ok(pay, 'This adapter answers "pending", so the test needs the `pay` option.');
            await pay(url);
        }
        return ref;
    }

    test('a ref that was never charged is unknown', async () => {
        assert.equal(await statusOf(randomUUID()), 'unknown');
    });

    test('a paid charge is approved, and stays so when it is sent again', async () => {
        const ref = await chargeToTheEnd();
        assert.equal(await statusOf(ref), 'approved');
        assert.equal((await charge(ref)).status, 'approved');
        if (countCharges) assert.equal(await countCharges(ref), 1);
    });

    test('the same charge sent four times at once gets one answer', async () => {
        const ref = randomUUID();
        const answers = await Promise.all([1, 2, 3, 4].map(() => charge(ref)));
        assert.ok(['approved', 'pending'].includes(answers[0].status));
        for (const answer of answers) assert.deepEqual(answer, answers[0]);
        if (countCharges) assert.equal(await countCharges(ref), 1);
    });

    test('a refund can be repeated, and a charge after it takes nothing', async () => {
        const ref = await chargeToTheEnd();
        await getAdapter().refund(ref);
        await getAdapter().refund(ref);
        await charge(ref);
        assert.equal(await statusOf(ref), 'refunded');
    });

    test('a refund of money that was never taken fails', async () => {
        await assert.rejects(async () => getAdapter().refund(randomUUID()));
    });

    test('a decline is an answer with a reason, and is final', { skip: declinedAmount === undefined }, async () => {
        const ref = await chargeToTheEnd(declinedAmount);
        const { status, reason } = await getAdapter().status(ref);
        assert.deepEqual([status, typeof reason], ['declined', 'string']);
        assert.equal((await charge(ref, declinedAmount)).status, 'declined');
    });
}
