import RANGES from '@fontsource/montserrat/unicode.json';
import { fonts } from '../styles';

// The phone's two files are 670 KB. These are cut by script, and a browser fetches only the cuts that it draws.
const CUTS = {
    [fonts.semibold]: {
        'cyrillic-ext': require('@fontsource/montserrat/files/montserrat-cyrillic-ext-600-normal.woff2'),
        cyrillic: require('@fontsource/montserrat/files/montserrat-cyrillic-600-normal.woff2'),
        vietnamese: require('@fontsource/montserrat/files/montserrat-vietnamese-600-normal.woff2'),
        'latin-ext': require('@fontsource/montserrat/files/montserrat-latin-ext-600-normal.woff2'),
        latin: require('@fontsource/montserrat/files/montserrat-latin-600-normal.woff2'),
    },
    [fonts.bold]: {
        'cyrillic-ext': require('@fontsource/montserrat/files/montserrat-cyrillic-ext-700-normal.woff2'),
        cyrillic: require('@fontsource/montserrat/files/montserrat-cyrillic-700-normal.woff2'),
        vietnamese: require('@fontsource/montserrat/files/montserrat-vietnamese-700-normal.woff2'),
        'latin-ext': require('@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2'),
        latin: require('@fontsource/montserrat/files/montserrat-latin-700-normal.woff2'),
    },
};

for (const [family, cuts] of Object.entries(CUTS)) {
    for (const [script, url] of Object.entries(cuts)) {
        document.fonts.add(new FontFace(family, `url(${url})`, { unicodeRange: RANGES[script], display: 'swap' }));
    }
}

/** A browser swaps a late font in by itself. */
export const useFontsSettled = () => true;
