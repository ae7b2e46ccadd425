import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { GuideContents } from '@/components/guides/GuideContents';
import { GuideSummary } from '@/components/guides/GuideSummary';
import { ResumeButton } from '@/components/guides/ResumeButton';
import { openPart } from '@/features/guides/guideNavigation';
import { GuideRoute } from '@/features/guides/GuideRoute';
import { useGuideOverview } from '@/features/guides/useGuideOverview';
import { goBack } from '@/utils/navigation';

export default function GuideOverviewRoute() {
  return <GuideRoute screen={GuideOverviewScreen} />;
}

function GuideOverviewScreen({ guide }) {
  const { t } = useTranslation('guides');
  const { readingState, readAloud } = useGuideOverview(guide);
  const { parts } = readingState;
  const doneCount = parts.filter((part) => part.isDone).length;
  const handleOpenPart = (part) => openPart(guide.id, part.id);

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('overview.title')}
          readAloud={readAloud}
          onBack={() => goBack('/guides')}
        />
      }
      footer={<ResumeButton readingState={readingState} onOpenPart={handleOpenPart} />}
    >
      <GuideSummary readingState={readingState} />
      <SectionHeader
        title={t('contents.title')}
        detail={doneCount > 0 && t('contents.progress', { doneCount, total: parts.length })}
      />
      <GuideContents readingState={readingState} onOpenPart={handleOpenPart} />
    </ScreenContainer>
  );
}
