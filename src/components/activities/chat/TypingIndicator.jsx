import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { sampleColors } from '@/components/practice/sampleColors';
import { colors, durationsMs, radii, spacing } from '@/theme';

const DOT_DELAYS_MS = [0, 120, 240];
const INFINITE_REPEAT_COUNT = -1;

function TypingDot({ delayMs }) {
  const offsetY = useSharedValue(0);
  useEffect(() => {
    const rise = withTiming(-spacing.tiny, { duration: durationsMs.long });
    offsetY.set(withDelay(delayMs, withRepeat(rise, INFINITE_REPEAT_COUNT, true)));
  }, [delayMs, offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return <Animated.View style={[styles.dot, offsetStyle]} />;
}

export function TypingIndicator() {
  return (
    <View style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.tiny,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: sampleColors.bubble,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
});
