import { useState } from 'react';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { ActivityText } from '@/components/activities/ActivityText';
import { IllustratedPage } from '@/components/activities/IllustratedPage';
import { PageButtons } from '@/components/activities/PageButtons';
import { Heading } from '@/components/common/Heading';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { playSelectionHaptic } from '@/utils/haptics';
import { usePlayer } from '../usePlayer';

export function ReadPlayer(playerProps) {
  const { activity, onComplete } = playerProps;
  const [pageIndex, setPageIndex] = useState(0);
  const page = activity.pages[pageIndex];
  const progress = { current: pageIndex + 1, total: activity.pages.length };
  const headerProps = usePlayer(playerProps, { progress, narration: [page.title, page.text] });

  function openPage(nextPageIndex) {
    playSelectionHaptic();
    setPageIndex(nextPageIndex);
  }

  const footer = (
    <PageButtons
      progress={progress}
      onPrevious={() => openPage(pageIndex - 1)}
      onNext={() => openPage(pageIndex + 1)}
      onFinish={onComplete}
    />
  );

  return (
    <ScreenContainer
      pageKey={pageIndex}
      header={<ActivityHeader {...headerProps} />}
      footer={footer}
    >
      <IllustratedPage scene={page.scene}>
        <Heading focusKey={pageIndex}>{page.title}</Heading>
        <ActivityText>{page.text}</ActivityText>
      </IllustratedPage>
    </ScreenContainer>
  );
}
