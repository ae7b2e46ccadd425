import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';

export function ReadAloudSwitch({ isOn, onChange }) {
  const { t } = useTranslation('settings');
  return (
    <SwitchRow
      icon="volume-2"
      tone="accent"
      title={t('readAloud.switchTitle')}
      subtitle={t('readAloud.switchText')}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
