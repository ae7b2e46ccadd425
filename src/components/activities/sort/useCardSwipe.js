import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SWIPE_DISTANCE = 90;
const ACTIVATION_DISTANCE = 12;
// A short, fast swipe counts with the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.1;

/**
 * Returns a horizontal pan `gesture` and its shared `dragX`. `onSwipe` receives -1 (left) or
 * 1 (right). `dragX` springs back to 0 unless the swipe was in `exitDirection`.
 */
export function useCardSwipe({ isEnabled, exitDirection, onSwipe }) {
  const dragX = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const direction =
        isReleased && Math.abs(projectedX) >= SWIPE_DISTANCE ? Math.sign(projectedX) : 0;
      if (direction !== exitDirection) dragX.set(withSpring(0));
      if (direction !== 0) scheduleOnRN(onSwipe, direction);
    });
  return { gesture, dragX };
}
