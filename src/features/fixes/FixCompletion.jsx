import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CompletionSummary } from '@/components/fixes/CompletionSummary';
import { FixCountBar } from '@/components/fixes/FixCountBar';
import { SuggestedFixCard } from '@/components/fixes/SuggestedFixCard';
import { useFixCompletion } from './useFixCompletion';

export function FixCompletion({ fix, onBack }) {
  const { t } = useTranslation('fixes');
  const { suggestion, fixCounts, readAloud, startNextFix, openHome } = useFixCompletion(fix);
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('completion.back')} onBack={onBack} readAloud={readAloud} />}
      footer={<AppButton label={t('completion.finish')} variant="secondary" onPress={openHome} />}
    >
      <CompletionSummary fix={fix} />
      <FixCountBar fixCounts={fixCounts} />
      <SuggestedFixCard {...suggestion} onStart={startNextFix} />
    </ScreenContainer>
  );
}
