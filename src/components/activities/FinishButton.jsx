import { useTranslation } from 'react-i18next';
import { ActivityButton } from './ActivityButton';
import { useAgeGroup } from './AgeGroupContext';

export function FinishButton(buttonProps) {
  const { t } = useTranslation('activities');
  const { hasMascot } = useAgeGroup();
  return (
    <ActivityButton
      label={hasMascot ? t('collectStar') : t('finish')}
      icon={hasMascot ? 'star' : 'check'}
      {...buttonProps}
    />
  );
}
