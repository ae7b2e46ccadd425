export { colors, gradients, tones } from './colors';
export { durationsMs, minHeights, radii, spacing } from './layout';
export { fontFamilies, maxFontScales, typography } from './typography';
