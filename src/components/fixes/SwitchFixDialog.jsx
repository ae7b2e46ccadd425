import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

export function SwitchFixDialog({ activeFix, onConfirm, onCancel }) {
  const { t } = useTranslation('fixes');
  return (
    <ConfirmDialog
      icon="repeat"
      title={t('switchDialog.title')}
      text={t('switchDialog.text', { title: activeFix.title })}
      confirmLabel={t('switchDialog.confirm')}
      cancelLabel={t('switchDialog.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
