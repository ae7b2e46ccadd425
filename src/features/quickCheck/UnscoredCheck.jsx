import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { QuickWins } from '@/components/home/QuickWins';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { useFixSummary } from '@/features/fixes/useFixSummary';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The end of a check in which every question was skipped. */
export function UnscoredCheck({ onRetake, onBack }) {
  const { t } = useTranslation('quickCheck');
  const { quickWins } = useFixSummary();
  const readAloud = useReadAloud([t('unscored.title'), t('unscored.text')].join('\n'));
  useAnnouncement(t('unscored.title'));

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('title')} onBack={onBack} readAloud={readAloud} />}
      footer={<AppButton label={t('retake')} variant="secondary" onPress={onRetake} />}
    >
      <EmptyState
        illustration={<ObjectIllustration name="checklist" size={104} />}
        title={t('unscored.title')}
        text={t('unscored.text')}
      />
      <QuickWins {...quickWins} />
    </ScreenContainer>
  );
}
