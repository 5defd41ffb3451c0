/*
 * Tills often export 9.50 as 950. These are the amounts, in whole units, that hardly any menu starts from. Other
 * currencies have no cents, or ordinary prices so high that the size of a number says nothing.
 */
const UNLIKELY_FROM = new Map(
    [
        [100, 'AUD CAD CHF EUR GBP NZD SGD USD'],
        [500, 'AED BGN BRL CNY DKK GEL HKD ILS MAD MYR NOK PEN PLN QAR RON SAR SEK'],
        [5000, 'CZK DOP EGP INR MXN PHP RUB THB TRY TWD UAH UYU ZAR'],
    ].flatMap(([amount, codes]) => codes.split(' ').map((code) => [code, amount])),
);

export const isBareWholeNumber = (text) => /^\d{1,10}$/.test(text);

/**
 * True when scanned prices could be cents as well as whole units: none has decimals or a currency mark, and three
 * in four are unusually high. A wine list with some ordinary bottles is therefore read as it stands.
 */
export function mayBeMinorUnits(scans, currency) {
    const written = scans.filter(({ unit, amounts }) => !unit && amounts?.some(({ number }) => Number(number) !== 0));
    if (written.length === 0 || !written.every(({ text }) => isBareWholeNumber(text))) return false;
    const amounts = written.map(({ text }) => Number(text)).sort((a, b) => a - b);
    return amounts[Math.floor((amounts.length - 1) / 4)] >= UNLIKELY_FROM.get(currency);
}
