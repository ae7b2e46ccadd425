import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { spacing } from '@/theme';

/** A ScreenContainer that ends in `feedback`, and scrolls to it for each new `feedbackKey`. */
export function ExerciseScreen({ feedback, feedbackKey, children, ...screenProps }) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  function scrollToFeedback({ nativeEvent }) {
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.gap,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScreenContainer ref={scrollViewRef} {...screenProps}>
      {children}
      {feedback && (
        <View key={feedbackKey} onLayout={scrollToFeedback} style={styles.feedback}>
          {feedback}
        </View>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ feedback: { gap: spacing.gap } });
