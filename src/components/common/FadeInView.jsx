import Animated, { FadeInDown } from 'react-native-reanimated';
import { durationsMs } from '@/theme';

const ENTERING_ANIMATION = FadeInDown.duration(durationsMs.long);

/** Fades and rises on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeInView(viewProps) {
  return <Animated.View entering={ENTERING_ANIMATION} {...viewProps} />;
}
