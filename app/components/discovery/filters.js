import { formatDistance } from '@city-plans/rules/geo.js';
import { DIET_OPTIONS } from '../../constants/diets';
import { priceSigns } from '../../utils/places';
import { formatDay, formatTime } from '../../utils/time';

/** The filters that are one choice among a few, in the order that the sheet shows them. */
export const CHOICES = {
    sort: {
        label: 'Sort by',
        any: 'Best match',
        options: [
            { value: 'nearest', label: 'Nearest' },
            { value: 'rating', label: 'Best rated' },
        ],
    },
    minRating: { label: 'Rating', options: [3.5, 4, 4.5].map((value) => ({ value, label: `★ ${value}+` })) },
    maxKm: { label: 'Distance', options: [0.5, 1, 3, 10].map((value) => ({ value, label: formatDistance(value) })) },
    diet: { label: 'Diet', options: DIET_OPTIONS },
};

export const SWITCHES = { wheelchair: 'Wheelchair access', outdoorSeating: 'Outdoor seating' };

export const priceOptions = (city) => [1, 2, 3, 4].map((value) => ({ value, label: priceSigns(value, city.id) }));

/** Everything that the sheet sets, cleared. */
export const NO_REFINEMENTS = Object.fromEntries(
    [...Object.keys(CHOICES), ...Object.keys(SWITCHES), 'price', 'openAt'].map((name) => [name, undefined]),
);

export const formatMoment = ({ date, time }) => `${formatDay(date)} ${formatTime(time)}`;

const labelsOf = (options, values) => options.filter(({ value }) => values.includes(value)).map(({ label }) => label);

/** What the sheet has set, as `[{name, title}]`, for a chip each. */
export function refinementsOf(filters, city) {
    const titles = [
        ...Object.entries(CHOICES).map(([name, { options }]) => [name, labelsOf(options, [filters[name]])[0]]),
        ['price', labelsOf(priceOptions(city), filters.price ?? []).join(', ')],
        ['openAt', filters.openAt && `Open ${formatMoment(filters.openAt)}`],
        ...Object.entries(SWITCHES).map(([name, label]) => [name, filters[name] && label]),
    ];
    return titles.filter(([, title]) => title).map(([name, title]) => ({ name, title }));
}

export const placeQuery = ({ isEvents: _isEvents, day: _day, table, openAt, ...filters }) => ({
    ...filters,
    ...table,
    openAt: openAt && `${openAt.date}T${openAt.time}`,
});

export const eventQuery = ({ area, day }) => ({ area, ...day });
