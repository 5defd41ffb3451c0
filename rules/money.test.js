import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { currencyDecimals, formatMoney, isCurrency, MAX_PRICE_MINOR, moneyToText, parseMoney } from './money.js';

test('each currency keeps its own decimals', () => {
    assert.deepEqual(['EUR', 'JPY', 'KWD'].map(currencyDecimals), [2, 0, 3]);
    assert.deepEqual(['EUR', 'eur', 'EURO', 'XXX', undefined].map(isCurrency), [true, false, false, false, false]);
});

test('amounts are shown in the decimals of their currency', () => {
    assert.equal(formatMoney(950, 'EUR'), '€9.50');
    assert.equal(formatMoney(1500, 'EUR', { short: true }), '€15');
    assert.equal(formatMoney(1550, 'EUR', { short: true }), '€15.50');
    assert.equal(formatMoney(1250, 'JPY'), '¥1,250');
    assert.match(formatMoney(1250, 'KWD'), /^KWD\s1\.250$/);
    assert.match(formatMoney(2_500_000, 'IDR'), /^IDR\s25,000$/);
});

test('typed prices are read with either decimal mark', () => {
    const cases = [
        ['12', 'EUR', 1200],
        [' 6,5 ', 'EUR', 650],
        ['€ 19.99', 'EUR', 1999],
        ['.5', 'EUR', 50],
        ['1.250,50', 'EUR', 125050],
        ['1,250.50', 'EUR', 125050],
        ["1'250", 'CHF', 125000],
        ['1,25,000', 'INR', 12500000],
        ['1,250', 'JPY', 1250],
        ['25.000', 'COP', 2500000],
        ['1.250', 'KWD', 1250],
    ];
    for (const [text, currency, minor] of cases) assert.equal(parseMoney(text, currency), minor, text);
});

test('what is not clearly one amount is refused', () => {
    for (const text of ['', '1,250', '1.250', '12.3456', '-4', '1e3', '4 5', '1.2.3', 'ten', '99999999999', null]) {
        assert.equal(parseMoney(text, 'EUR'), null, text);
    }
    assert.equal(parseMoney('12.5', 'JPY'), null);
});

test('any amount survives a price field', () => {
    const amounts = fc.integer({ min: 0, max: MAX_PRICE_MINOR });
    const currencies = fc.constantFrom('EUR', 'JPY', 'KWD', 'HUF');
    fc.assert(
        fc.property(amounts, currencies, (minor, code) => parseMoney(moneyToText(minor, code), code) === minor),
        { seed: 1, numRuns: 2000 },
    );
});
