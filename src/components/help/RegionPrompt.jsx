import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { Notice } from '@/components/common/Notice';

export function RegionPrompt({ onPress }) {
  const { t } = useTranslation('help');
  return (
    <Notice icon="globe" title={t('regionPrompt.title')} text={t('regionPrompt.text')}>
      <AppButton
        label={t('regionPrompt.action')}
        icon="map-pin"
        variant="secondary"
        tone="info"
        onPress={onPress}
      />
    </Notice>
  );
}
