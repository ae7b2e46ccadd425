import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { MediaRow } from '@/components/common/MediaRow';
import { ScoreRing } from '@/components/quickCheck/ScoreRing';

export function ScoreCard({ summary, onPress }) {
  const { t } = useTranslation('quickCheck');
  const { score, change } = summary;
  return (
    <Card onPress={onPress}>
      <MediaRow leading={<ScoreRing score={score} />} trailing={<Chevron />}>
        <AppText variant="bodyBold">{t(`band.${score.bandId}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`home.change.${change.direction}`, change)}
        </AppText>
      </MediaRow>
    </Card>
  );
}
