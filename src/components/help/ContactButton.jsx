import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common/PillButton';

const METHOD_ICONS = { phone: 'phone', sms: 'message-square', email: 'mail', url: 'external-link' };

export function ContactButton({ contact, onContact }) {
  const { t } = useTranslation('help');
  const { name, method, address } = contact;
  return (
    <PillButton
      label={t(`contact.${method}.action`)}
      aria-label={t(`contact.${method}.label`, { name, address })}
      icon={METHOD_ICONS[method]}
      tone="success"
      isTinted
      onPress={() => onContact(contact)}
    />
  );
}
