import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ActivityFeedback } from './ActivityFeedback';

/** A ScreenContainer that starts with `feedback`, and scrolls back to it whenever it changes. */
export function GameScreen({ feedback, children, ...screenProps }) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [feedback.title, feedback.text, isMotionReduced]);

  return (
    <ScreenContainer ref={scrollViewRef} {...screenProps}>
      <ActivityFeedback feedback={feedback} />
      {children}
    </ScreenContainer>
  );
}
