import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.7, 0.4];
const LINE_WIDTHS = ['32%', '70%', '100%', '84%'];

/** Stands in for a list of cards while it loads. `label` says what is loading. */
export function SkeletonList({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  line: { height: 18, borderRadius: 9, backgroundColor: colors.progressTrack },
});
