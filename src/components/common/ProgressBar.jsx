import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { colors } from '@/theme';

/** A bar that fills to `fraction` (0 to 1). `label` names it for screen readers. */
export function ProgressBar({ fraction, label, tone = 'primary' }) {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 4, backgroundColor: colors.progressTrack },
  fill: { height: 8, borderRadius: 4 },
});
