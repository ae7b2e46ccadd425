import { useTranslation } from 'react-i18next';
import { ProgressRing } from '@/components/common/ProgressRing';

export function ScoreRing({ score, size }) {
  const { t } = useTranslation('quickCheck');
  return (
    <ProgressRing
      fraction={score.fraction}
      text={String(score.value)}
      label={t('scoreLabel', { score: score.value })}
      tone={score.tone}
      size={size}
    />
  );
}
