import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';

export function PracticeActions({ practice }) {
  const { t } = useTranslation('practice');
  const { isCountVisible, foundCount, markGenuine, revealSigns } = practice;
  return (
    <ButtonRow>
      {!isCountVisible && (
        <AppButton variant="secondary" label={t('markGenuine')} onPress={markGenuine} />
      )}
      <AppButton
        variant="secondary"
        label={foundCount > 0 ? t('revealRest') : t('revealAll')}
        onPress={revealSigns}
      />
    </ButtonRow>
  );
}
