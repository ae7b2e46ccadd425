import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';

export function StorageNotice({ fault, onRetry }) {
  const { t } = useTranslation('settings');
  return (
    <Notice
      icon="alert-triangle"
      tone="warning"
      title={t(`storage.${fault}.title`)}
      text={t(`storage.${fault}.text`)}
    >
      {fault === 'unsaved' && (
        <PillButton
          label={t('common:tryAgain')}
          icon="refresh-cw"
          tone="warning"
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
