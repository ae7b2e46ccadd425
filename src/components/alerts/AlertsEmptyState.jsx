import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';

/** Covers the first load, no saved list, and a saved list that is empty. */
export function AlertsEmptyState({ isLoading, hasSavedList, problem, onRefresh }) {
  const { t } = useTranslation('alerts');
  if (isLoading) return <SkeletonList label={t('loading')} />;
  return (
    <EmptyState
      illustration={
        <ObjectIllustration name={hasSavedList ? 'bell' : 'cloud-offline'} size={104} />
      }
      title={hasSavedList ? t('empty.title') : t('noCache.title')}
      text={hasSavedList ? t('empty.text') : t(`noCache.${problem}`)}
    >
      <AppButton
        label={t('checkAgain')}
        icon="refresh-cw"
        variant="secondary"
        onPress={onRefresh}
      />
    </EmptyState>
  );
}
