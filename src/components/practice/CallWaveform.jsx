import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '@/theme';

const BAR_HEIGHTS = [
  4, 6, 12, 18, 10, 22, 26, 14, 8, 16, 24, 12, 6, 10, 20, 26, 16, 8, 14, 18, 10, 6, 4,
];

export function CallWaveform() {
  return (
    <View style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.small,
    backgroundColor: tones.success.fill,
  },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.success },
});
