import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { ListRow } from './ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 2,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.progressTrack,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.textPrimary },
});
