import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ProgressRing } from '@/components/common/ProgressRing';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';

export function QuizScoreCard({ score, band, bestScore, total }) {
  const { t } = useTranslation('guides');
  return (
    <Card hasAccent style={styles.card}>
      <Heading focusKey={score} variant="title" align="center">
        {t(`result.${band}.title`)}
      </Heading>
      <ProgressRing
        size="large"
        tone={band === 'low' ? 'primary' : 'success'}
        fraction={score / total}
        text={`${score}/${total}`}
        label={t('result.score', { score, total })}
      />
      <AppText color="textSecondary" align="center">
        {t(`result.${band}.text`)}
      </AppText>
      <WrapRow justify="center" style={styles.badges}>
        <Badge tone="success" icon="check" label={t('result.guideDone')} />
        <Badge icon="award" label={t('result.bestScore', { score: bestScore, total })} />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.card, paddingVertical: spacing.large },
  badges: { alignSelf: 'stretch' },
});
