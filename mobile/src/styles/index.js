export { darkColors, lightColors } from './colors';
export { shadows } from './shadows';
export { fontFamilies, MAX_FONT_SIZE_MULTIPLIER } from './typography';
