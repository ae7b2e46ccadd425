/** The side of the screen for each of a sort game's two categories, by category index. */
export const SORT_SIDES = [
  { direction: -1, tone: 'accent' },
  { direction: 1, tone: 'info' },
];
