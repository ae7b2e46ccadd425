import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Heading } from '@/components/common/Heading';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { FixCountBar } from '@/components/fixes/FixCountBar';
import { FixSection } from '@/components/fixes/FixSection';
import { SegmentedControl } from '@/components/fixes/SegmentedControl';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { openFix } from '@/features/fixes/fixNavigation';
import { useFixList } from '@/features/fixes/useFixList';
import { goBack } from '@/utils/navigation';

export default function FixListScreen() {
  const { t } = useTranslation('fixes');
  const { sections, fixCounts, filters, filter, setFilter } = useFixList();
  return (
    <ScreenList
      header={<ScreenHeader title={t('title')} onBack={() => goBack('/')} />}
      data={sections}
      renderItem={({ item: section }) => <FixSection section={section} onOpenFix={openFix} />}
      ListEmptyComponent={
        <EmptyState
          illustration={<ObjectIllustration name="checklist" size={104} />}
          title={t(`list.empty.${filter}.title`)}
          text={t(`list.empty.${filter}.text`)}
        >
          <AppButton label={t('seeAll')} variant="secondary" onPress={() => setFilter('all')} />
        </EmptyState>
      }
    >
      <Heading variant="title">{t('list.title')}</Heading>
      <AppText color="textSecondary">{t('list.text')}</AppText>
      <FixCountBar fixCounts={fixCounts} />
      <SegmentedControl
        label={t('list.filterLabel')}
        options={filters.map((value) => ({ value, label: t(`list.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ScreenList>
  );
}
