import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';

export function NoGuidesFound({ onClearFilters }) {
  const { t } = useTranslation('guides');
  return (
    <EmptyState
      illustration={<ObjectIllustration name="magnifier" size={104} />}
      title={t('noMatch.title')}
      text={t('noMatch.text')}
    >
      <AppButton variant="secondary" label={t('seeAll')} onPress={onClearFilters} />
    </EmptyState>
  );
}
