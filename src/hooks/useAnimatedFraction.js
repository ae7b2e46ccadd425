import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '@/theme';

/** Returns a shared value that animates from 0 to `fraction`, then follows it. */
export function useAnimatedFraction(fraction) {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: durationsMs.long }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
