import { useReducedMotion } from 'react-native-reanimated';

/** Returns the `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
