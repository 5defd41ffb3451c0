export { colors, glows, gradients } from './colors';
export { layout, motion, radii, sizes, space } from './layout';
export { fonts, textVariants } from './typography';
