import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';

/** `total` segments, of which the first `completed` are filled. `label` names it for screen readers. */
export function StepBar({ completed, total, label, tone = 'primary' }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={styles.bar}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completed && { backgroundColor: colors[tone] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.progressTrack },
});
