import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';

/** One bar for each of `areas`, whose `score` is null when the area is not rated. */
export function AreaScores({ areas, answeredCount, questionCount }) {
  const { t } = useTranslation('quickCheck');
  return (
    <Card>
      {areas.map(({ id, name, label, score }) => (
        <View key={id} accessible role="group" aria-label={label} style={styles.area}>
          <WrapRow justify="space-between">
            <AppText>{name}</AppText>
            {score ? (
              <AppText variant="bodyBold">{score.value}</AppText>
            ) : (
              <AppText variant="caption" color="textSecondary">
                {t('result.notRated')}
              </AppText>
            )}
          </WrapRow>
          {/* Hidden, because a screen reader would report an unrated area as 0%. */}
          <View aria-hidden>
            <ProgressBar fraction={score?.fraction ?? 0} tone={score?.tone} />
          </View>
        </View>
      ))}
      {answeredCount < questionCount && (
        <AppText variant="caption" color="textSecondary">
          {t('result.partial', { answeredCount, questionCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ area: { gap: spacing.tiny } });
