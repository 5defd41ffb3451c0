const EMBER = ['#3B1030', '#B8352F', '#FFB35C'];
const SAFFRON = ['#3A1626', '#B85A1E', '#FFD27A'];
const WINE = ['#240C2E', '#8F1D4E', '#FF9E8A'];
const LAGOON = ['#0A1F38', '#14707A', '#B4F0CE'];
const MIDNIGHT = ['#120F3D', '#3F3AA8', '#B9B4FF'];
const ORCHID = ['#200C45', '#8A28B8', '#FFA8E0'];
const FOREST = ['#0A2428', '#27794F', '#E4F09A'];
const COCOA = ['#2A1420', '#8F5234', '#FFDDB0'];
const DUSK = ['#1C1A4A', '#B04A78', '#FFCB9A'];
const AZURE = ['#0C1840', '#1F62B8', '#9CE8FF'];

/** Each is a shade, a body colour and a light. */
export const artworkPalettes = {
    restaurant: [EMBER, SAFFRON, WINE, LAGOON, DUSK, FOREST],
    bar: [WINE, MIDNIGHT, LAGOON, SAFFRON, ORCHID],
    cafe: [COCOA, SAFFRON, DUSK, LAGOON, EMBER],
    culture: [MIDNIGHT, AZURE, DUSK, WINE],
    outdoors: [FOREST, LAGOON, AZURE, DUSK],
    nightlife: [ORCHID, MIDNIGHT, AZURE, WINE],
};
