import { useTranslation } from 'react-i18next';
import { EmergencyCard } from '@/components/help/EmergencyCard';
import { AppLogo } from '@/components/illustrations/AppLogo';
import { AppButton } from './AppButton';
import { ButtonRow } from './ButtonRow';
import { EmptyState } from './EmptyState';
import { ScreenContainer } from './ScreenContainer';

export function CrashScreen({ emergencyNumbers, onContact, onGetHelp, onRetry, onBack }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <AppButton label={t('getHelp')} icon="life-buoy" onPress={onGetHelp} />
      <ButtonRow>
        <AppButton label={t('goBack')} variant="secondary" onPress={onBack} />
        <AppButton label={t('tryAgain')} variant="secondary" onPress={onRetry} />
      </ButtonRow>
    </>
  );
  return (
    <ScreenContainer footer={footer}>
      <EmptyState
        illustration={<AppLogo size={140} />}
        title={t('crash.title')}
        text={t('crash.text')}
      >
        <EmergencyCard emergencyNumbers={emergencyNumbers} onContact={onContact} />
      </EmptyState>
    </ScreenContainer>
  );
}
