import { useTranslation } from 'react-i18next';
import { ScreenList } from '@/components/common/ScreenList';
import { TabHeader } from '@/components/common/TabHeader';
import { GuideCard } from '@/components/guides/GuideCard';
import { GuideSearchField } from '@/components/guides/GuideSearchField';
import { NoGuidesFound } from '@/components/guides/NoGuidesFound';
import { ScamTypeFilter } from '@/components/guides/ScamTypeFilter';
import { useGuideList } from '@/features/guides/useGuideList';
import { openGuide, openHelp } from '@/utils/navigation';

export default function GuidesScreen() {
  const { t } = useTranslation('guides');
  const { readingStates, scamTypes, query, setQuery, scamTypeId, setScamTypeId, clearFilters } =
    useGuideList();

  return (
    <ScreenList
      header={<TabHeader title={t('title')} onGetHelp={openHelp} />}
      data={readingStates}
      keyExtractor={(readingState) => readingState.guide.id}
      renderItem={({ item: readingState }) => (
        <GuideCard readingState={readingState} onPress={() => openGuide(readingState.guide.id)} />
      )}
      ListEmptyComponent={<NoGuidesFound onClearFilters={clearFilters} />}
    >
      <GuideSearchField query={query} onChangeQuery={setQuery} />
      <ScamTypeFilter scamTypes={scamTypes} selectedId={scamTypeId} onSelect={setScamTypeId} />
    </ScreenList>
  );
}
