import { AccessibilityInfo, Dimensions, PixelRatio } from 'react-native';

export const deviceAccessibility = {
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToFontScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
