import { useEffect } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SHAKE_ANGLES = [-6, 6, -3, 3, 0];
const STEP_TIMING = { duration: 70 };

/** Returns a shared angle in degrees that oscillates once for each new, truthy `shakeKey`. */
export function useShakeAngle(shakeKey) {
  const angle = useSharedValue(0);
  useEffect(() => {
    if (!shakeKey) return;
    angle.set(withSequence(...SHAKE_ANGLES.map((degrees) => withTiming(degrees, STEP_TIMING))));
  }, [angle, shakeKey]);
  return angle;
}
