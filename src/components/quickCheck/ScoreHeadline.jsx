import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { ScoreRing } from './ScoreRing';

export function ScoreHeadline({ score }) {
  const { t } = useTranslation('quickCheck');
  return (
    <MediaRow leading={<ScoreRing score={score} size="large" />}>
      <Heading>{t(`band.${score.bandId}.title`)}</Heading>
      <AppText color="textSecondary">{t(`band.${score.bandId}.text`)}</AppText>
    </MediaRow>
  );
}
