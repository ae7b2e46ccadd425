import { AccessibilityInfo, Dimensions, PixelRatio } from 'react-native';
import { createStore } from 'zustand';

export function createDeviceAccessibility() {
  const screenReaderStore = createStore(() => false);
  AccessibilityInfo.isScreenReaderEnabled().then(screenReaderStore.setState);
  AccessibilityInfo.addEventListener('screenReaderChanged', screenReaderStore.setState);

  return {
    getIsScreenReaderOn: screenReaderStore.getState,
    getFontScale: () => PixelRatio.getFontScale(),
    subscribeToFontScale(listener) {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
