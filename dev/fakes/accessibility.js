export function createFakeAccessibility(fontScale = 1) {
  const accessibility = {
    focusedElement: null,
    getIsScreenReaderOn: () => false,
    getFontScale: () => fontScale,
    subscribeToFontScale: () => () => {},
    moveFocus(element) {
      accessibility.focusedElement = element;
    },
  };
  return accessibility;
}
