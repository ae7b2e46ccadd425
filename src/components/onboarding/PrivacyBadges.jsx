import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { WrapRow } from '@/components/common/WrapRow';

export function PrivacyBadges() {
  const { t } = useTranslation('onboarding');
  return (
    <WrapRow justify="center">
      {t('promises', { returnObjects: true }).map((label) => (
        <Badge key={label} label={label} icon="check" tone="success" />
      ))}
    </WrapRow>
  );
}
