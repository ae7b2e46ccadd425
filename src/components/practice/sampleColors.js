/** Opaque, so that marked text keeps 7:1 contrast on every surface and words join without seams. */
export const sampleColors = {
  bubble: '#272C39',
  pressedFill: '#3C4356',
  markFill: '#453E28',
  markText: '#FFE39A',
};
