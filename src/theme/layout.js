export const spacing = { tiny: 4, small: 8, medium: 12, gap: 14, card: 16, gutter: 18, large: 24 };

export const radii = { tile: 13, button: 16, card: 20, pill: 999 };

export const minHeights = { control: 48, button: 56 };

export const durationsMs = { short: 200, long: 350 };
