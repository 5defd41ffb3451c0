import { colors } from './colors';

export const mapColors = {
    ground: '#191320',
    grid: 'rgba(184, 165, 196, 0.07)',
    road: '#342A3F',
    park: '#1B2A28',
    water: '#15203A',
    halo: 'rgba(147, 51, 234, 0.3)',
    you: '#60A5FA',
    youHalo: 'rgba(96, 165, 250, 0.25)',
    shadow: '0 2px 6px rgba(0, 0, 0, 0.55)',
};

/** Each category's glyph on a white pin. */
export const pinColors = {
    restaurant: '#C2410C',
    bar: '#BE185D',
    cafe: '#92400E',
    culture: '#1D4ED8',
    outdoors: '#047857',
    nightlife: '#7E22CE',
};

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });

/** Google's map in our theme, without its own pins. */
export const googleMapStyle = [
    paint('all', 'geometry', colors.ground),
    paint('all', 'labels.text.fill', colors.secondary),
    paint('all', 'labels.text.stroke', colors.ground),
    paint('road', 'geometry', mapColors.road),
    paint('poi.park', 'geometry', mapColors.park),
    paint('water', 'geometry', mapColors.water),
    hide('poi', 'labels'),
    hide('road', 'labels.icon'),
];
