import { useTranslation } from 'react-i18next';
import { ConfirmOverlay } from '@/components/common/ConfirmOverlay';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export function ContactConfirmation({ contact, onConfirm, onCancel }) {
  const { t } = useTranslation('kids', { keyPrefix: 'contact' });
  useHardwareBack(onCancel);
  return (
    <ConfirmOverlay
      icon={contact.method === 'phone' ? 'phone' : 'message-square'}
      tone="success"
      title={t(`${contact.method}.title`, contact)}
      text={t(`${contact.method}.text`, contact)}
      confirmLabel={t(`${contact.method}.confirm`)}
      cancelLabel={t('cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
