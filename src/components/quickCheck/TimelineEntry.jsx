import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';
import { formatDay } from '@/utils/dates';
import { ScoreRing } from './ScoreRing';

const MARKERS_BY_DIRECTION = {
  first: { icon: 'flag', tone: 'accent' },
  up: { icon: 'trending-up', tone: 'success' },
  down: { icon: 'trending-down', tone: 'primary' },
  same: { icon: 'minus', tone: 'info' },
};
const MARKER_OFFSET = 31;

export function TimelineEntry({ summary, isLast, onPress }) {
  const { t } = useTranslation('quickCheck');
  const hasMarker = !useIsLargeText();
  const { takenAt, score, change } = summary;

  return (
    <View style={styles.entry}>
      {hasMarker && (
        <View style={styles.markerColumn}>
          <IconTile size={32} {...MARKERS_BY_DIRECTION[change.direction]} />
          {!isLast && <View style={styles.connector} />}
        </View>
      )}
      <Card onPress={onPress} style={styles.card}>
        <MediaRow leading={<ScoreRing score={score} />} trailing={<Chevron />}>
          <AppText variant="bodyBold">{formatDay(takenAt)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`change.${change.direction}`, change)}
          </AppText>
        </MediaRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.medium },
  markerColumn: { alignItems: 'center', paddingTop: MARKER_OFFSET },
  // The negative margin extends the line to the marker of the next entry.
  connector: {
    flex: 1,
    width: 2,
    marginBottom: -(MARKER_OFFSET + spacing.gap),
    backgroundColor: colors.progressTrack,
  },
  card: { flex: 1 },
});
