import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { TimelineEntry } from '@/components/quickCheck/TimelineEntry';
import { TrendCard } from '@/components/quickCheck/TrendCard';
import { openQuickCheck, openResult } from '@/features/quickCheck/quickCheckNavigation';
import { useCheckHistory } from '@/features/quickCheck/useCheckHistory';
import { goBack } from '@/utils/navigation';

// The default of 21 would mount over 100 rows of a long history.
const RENDERED_VIEWPORT_COUNT = 5;

export default function CheckHistoryScreen() {
  const { t } = useTranslation('quickCheck');
  const { results, trend, getSummary } = useCheckHistory();
  return (
    <ScreenList
      header={<ScreenHeader title={t('history.title')} onBack={() => goBack('/')} />}
      data={results}
      windowSize={RENDERED_VIEWPORT_COUNT}
      renderItem={({ item: result, index }) => (
        <TimelineEntry
          summary={getSummary(index)}
          isLast={index === results.length - 1}
          onPress={() => openResult(result.id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<ObjectIllustration name="chart" size={104} />}
          title={t('history.emptyTitle')}
          text={t('history.emptyText')}
        >
          <AppButton label={t('start')} onPress={openQuickCheck} />
        </EmptyState>
      }
    >
      {results.length > 0 && (
        <>
          <TrendCard summaries={trend} />
          <AppButton label={t('retake')} icon="rotate-cw" onPress={openQuickCheck} />
          <SectionHeader
            title={t('history.timelineTitle')}
            detail={t('history.count', { count: results.length })}
          />
        </>
      )}
    </ScreenList>
  );
}
