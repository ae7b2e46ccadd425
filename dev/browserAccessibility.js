import { createStore } from 'zustand';

function readFontScale() {
  const percentage = parseFloat(getComputedStyle(document.documentElement).textSizeAdjust);
  return percentage / 100 || 1;
}

/** A browser has no system text size, so the page's `text-size-adjust` stands in for it. */
export function createBrowserAccessibility() {
  const fontScaleStore = createStore(readFontScale);
  window.addEventListener('resize', () => fontScaleStore.setState(readFontScale()));
  return {
    getIsScreenReaderOn: () => false,
    getFontScale: fontScaleStore.getState,
    subscribeToFontScale: fontScaleStore.subscribe,
    moveFocus: (element) => element.focus(),
  };
}
