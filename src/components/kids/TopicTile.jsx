import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { radii, spacing, tones } from '@/theme';
import { RewardMarks } from './RewardMarks';

export function TopicTile({ topic, ageGroup, onPress }) {
  const { t } = useTranslation('kids');
  const { hasMascot, audience } = ageGroup;
  const counts = { completed: topic.completedCount, total: topic.activities.length };
  const rewards = t('home.rewards', { context: audience, ...counts });

  return (
    <Card
      aria-label={`${topic.title}, ${rewards}`}
      tone={hasMascot ? topic.tone : undefined}
      onPress={onPress}
      style={[styles.tile, hasMascot && styles.centeredTile]}
    >
      <View style={hasMascot && [styles.halo, { backgroundColor: tones[topic.tone].fill }]}>
        <ObjectIllustration name={topic.illustration} size={hasMascot ? 76 : 48} />
      </View>
      <AppText variant="subheading" align={hasMascot ? 'center' : 'auto'} style={styles.title}>
        {topic.title}
      </AppText>
      <RewardMarks {...counts} hasStars={hasMascot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.small, padding: spacing.gap },
  centeredTile: { alignItems: 'center' },
  halo: { padding: spacing.small, borderRadius: radii.pill },
  title: { flexGrow: 1 },
});
