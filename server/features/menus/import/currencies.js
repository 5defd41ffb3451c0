import { isCurrency } from '@city-plans/rules/money.js';

// Each mark with the currencies that use it, the likeliest first.
const MARKS = new Map(
    Object.entries({
        '€ euro euros': 'EUR',
        '$ dollar dollars': 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL',
        'peso pesos': 'MXN ARS CLP COP UYU DOP CUP PHP',
        '£ pound pounds': 'GBP EGP GIP',
        '¥ ￥': 'JPY CNY',
        'kr kroner kronor': 'DKK SEK NOK ISK',
        fr: 'CHF XOF XAF',
        'rs ₨': 'INR PKR LKR NPR',
        'r$ reais': 'BRL',
        us$: 'USD',
        'a$ au$': 'AUD',
        'c$ ca$': 'CAD',
        nz$: 'NZD',
        hk$: 'HKD',
        s$: 'SGD',
        nt$: 'TWD',
        mx$: 'MXN',
        'zł zl': 'PLN',
        'kč kc': 'CZK',
        ft: 'HUF',
        lei: 'RON MDL',
        лв: 'BGN',
        'din дин': 'RSD',
        '₽ руб р': 'RUB BYN',
        '₴ грн': 'UAH',
        '₺ tl': 'TRY',
        sfr: 'CHF',
        円: 'JPY',
        元: 'CNY TWD',
        '₩ 원': 'KRW',
        '₹': 'INR',
        '₫ đ': 'VND',
        '฿ baht': 'THB',
        '₪': 'ILS',
        '₱': 'PHP',
        '₦': 'NGN',
        rp: 'IDR',
        rm: 'MYR',
        r: 'ZAR',
        's/': 'PEN',
    }).flatMap(([marks, codes]) => marks.split(' ').map((mark) => [mark, codes.split(' ')])),
);

// ISO codes that are also words on a menu.
const EVERYDAY_WORDS = new Set(['CUP', 'ALL', 'TOP', 'KGS', 'SOS']);

const CANDIDATE = /(?<!\p{L})\p{L}{1,2}\$|(?<!\p{L})(?:s\/(?=\.?\s?\d)|\p{L}+)\.?|\p{Sc}/giu;

function currenciesOf(candidate) {
    const mark = candidate.replace(/\.$/, '');
    const code = mark.toUpperCase();
    return MARKS.get(mark.toLowerCase()) ?? (isCurrency(code) && !EVERYDAY_WORDS.has(code) ? [code] : null);
}

/** Takes the currency marks out of a text: `{rest, marks}`, each mark being the currencies that it may mean. */
export function takeCurrencyMarks(text) {
    const marks = [];
    const rest = text.replace(CANDIDATE, (candidate) => {
        const currencies = currenciesOf(candidate);
        if (!currencies) return candidate;
        marks.push(currencies);
        return ' ';
    });
    return { rest: rest.trim(), marks };
}

/** The venue's currency, unless most prices are marked with one other. `marks` has an entry, or null, per price. */
export function prevailingCurrency(marks, venueCurrency) {
    const counts = new Map();
    for (const mark of marks) {
        if (mark && !mark.includes(venueCurrency)) counts.set(mark[0], (counts.get(mark[0]) ?? 0) + 1);
    }
    return [...counts].find(([, count]) => count > marks.length / 2)?.[0] ?? venueCurrency;
}
