const codes = (list) => new Set(list.trim().split(/\s+/));

// ISO 4217. The tables are ours because Intl's differ between Node, browsers and Hermes,
// and a stored amount must mean the same on all of them.
const NO_DECIMALS = codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const THREE_DECIMALS = codes('BHD IQD JOD KWD LYD OMR TND');
const TWO_DECIMALS = codes(`
    AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP
    CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR
    JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
    NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP
    SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`);

// These have decimals on paper, but prices are whole and run to thousands.
const PRICED_WHOLE = codes('ALL AMD ARS CDF COP CRC HUF IDR IQD IRR KHR KZT LAK LBP MGA MMK MNT NGN PKR SYP TZS UZS');

/** Fits a PostgreSQL integer. */
export const MAX_PRICE_MINOR = 1_000_000_000;

export const isCurrency = (code) => [NO_DECIMALS, TWO_DECIMALS, THREE_DECIMALS].some((set) => set.has(code));

export function currencyDecimals(currency) {
    if (NO_DECIMALS.has(currency)) return 0;
    return THREE_DECIMALS.has(currency) ? 3 : 2;
}

// Making a formatter costs about a millisecond on Hermes, which a long list would feel.
const formatters = new Map();

function formatterFor(currency, digits) {
    const key = `${currency}${digits}`;
    if (!formatters.has(key)) {
        const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
        formatters.set(key, new Intl.NumberFormat('en', options));
    }
    return formatters.get(key);
}

/** "€9.50". With `short`, a whole amount drops its zeros: "€15". */
export function formatMoney(minor, currency, { short = false } = {}) {
    const decimals = currencyDecimals(currency);
    const amount = minor / 10 ** decimals;
    const showWhole = Number.isInteger(amount) && (short || PRICED_WHOLE.has(currency));
    return formatterFor(currency, showWhole ? 0 : decimals).format(amount);
}

/** The amount as one would type it into a price field; parseMoney reads it back. */
export function moneyToText(minor, currency) {
    const decimals = currencyDecimals(currency);
    const amount = minor / 10 ** decimals;
    return Number.isInteger(amount) ? String(amount) : amount.toFixed(decimals);
}

const PLAIN = /^(\d*)(?:([.,])(\d+))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d+))?$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Which mark, "." or ",", a written number proves to be its decimal mark, or null.
 * "6,5" and "1.250.000" both prove the comma; "1,250" proves nothing.
 */
export function decimalMarkOf(number) {
    if (ONE_GROUP.test(number)) return null;
    const grouped = GROUPED.exec(number);
    if (grouped) return grouped[3] ?? { '.': ',', ',': '.' }[grouped[2]] ?? null;
    return PLAIN.exec(number)?.[2] ?? null;
}

function toMinor(whole, fraction = '', currency) {
    const decimals = currencyDecimals(currency);
    if (/[1-9]/.test(fraction.slice(decimals))) return { fault: 'decimals' };
    const minor = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
    return minor > MAX_PRICE_MINOR ? { fault: 'large' } : { minor };
}

function readOneGroup(number, currency, decimalMark) {
    const decimals = currencyDecimals(currency);
    const marksThousands = decimalMark ? !number.includes(decimalMark) : false;
    if (marksThousands || decimals === 0 || PRICED_WHOLE.has(currency)) return toMinor(number, '', currency);
    if (decimals === 3) return toMinor(number.slice(0, -4), number.slice(-3), currency);
    return { fault: 'doubtful' };
}

/**
 * Reads a bare number in any European or English spelling, as `{minor}` or as
 * `{fault: 'unreadable' | 'doubtful' | 'decimals' | 'large'}`.
 * "1,250" is doubtful unless the currency, or a `decimalMark` known from its neighbours, settles it.
 */
export function readAmount(number, currency, decimalMark = null) {
    if (ONE_GROUP.test(number)) return readOneGroup(number, currency, decimalMark);
    const grouped = GROUPED.exec(number);
    if (grouped) return toMinor(grouped[1], grouped[4], currency);
    const plain = number === '' ? null : PLAIN.exec(number);
    return plain ? toMinor(plain[1], plain[3], currency) : { fault: 'unreadable' };
}

/** A typed price ("12", "12.5", "12,50") in minor units, or null when it is not clearly one amount. */
export function parseMoney(text, currency) {
    const number = String(text ?? '').replace(/^[\s€$£¥]+|[\s€$£¥]+$/g, '');
    return readAmount(number, currency).minor ?? null;
}
