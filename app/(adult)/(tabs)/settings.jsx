import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { openHelp } from '@/utils/navigation';

export default function SettingsScreen() {
  const { t } = useTranslation('home');
  return (
    <ScreenContainer>
      <AppButton label={t('help.title')} onPress={openHelp} />
    </ScreenContainer>
  );
}
