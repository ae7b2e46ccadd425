import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/common/PillButton';
import { WrapRow } from '@/components/common/WrapRow';

export function ChildSwitcher({ profiles, selectedProfileId, onSelect }) {
  const { t } = useTranslation('parents');
  return (
    <WrapRow role="radiogroup" aria-label={t('setup.switcher')}>
      {profiles.map(({ id, nickname }) => {
        const isSelected = id === selectedProfileId;
        return (
          <PillButton
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={nickname}
            icon={isSelected ? 'check-circle' : 'user'}
            labelColor={isSelected ? 'primary' : 'textPrimary'}
            isTinted={isSelected}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </WrapRow>
  );
}
