export { colors, glows, gradients } from './colors';
export { layout, motion, radii, sizes, space } from './layout';
export { atReadersSize, fonts, MAX_TEXT_SCALE, textVariants } from './typography';
