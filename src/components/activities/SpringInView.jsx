import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { durationsMs } from '@/theme';

const SPRING_CONFIG = { duration: durationsMs.long, dampingRatio: 0.6 };

/** Springs from `initialScale` and `initialOffsetY` to its position on mount. */
export function SpringInView({ initialScale = 0.9, initialOffsetY = 0, style, ...viewProps }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
  }, [progress]);

  const springStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [initialOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));
  return <Animated.View style={[style, springStyle]} {...viewProps} />;
}
