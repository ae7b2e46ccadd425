import { useTranslation } from 'react-i18next';
import { HelplinesPanel } from '@/components/help/HelplinesPanel';
import { selectParentHelplines } from '@/features/help/helplines.rules';
import { useContactActions } from '@/features/help/useContactActions';
import { useRegion } from '@/features/settings/useRegion';

export function ParentHelplines() {
  const { t } = useTranslation('parents');
  const { regionCode, name } = useRegion();
  const { openContact } = useContactActions();
  return (
    <HelplinesPanel
      title={t('helplines')}
      regionName={name}
      helplines={selectParentHelplines(regionCode)}
      onContact={openContact}
    />
  );
}
