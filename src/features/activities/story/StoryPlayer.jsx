import { useTranslation } from 'react-i18next';
import { ActivityButton } from '@/components/activities/ActivityButton';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { ActivityText } from '@/components/activities/ActivityText';
import { ChoiceList } from '@/components/activities/ChoiceList';
import { IllustratedPage } from '@/components/activities/IllustratedPage';
import { PageButtons } from '@/components/activities/PageButtons';
import { StoryEnding } from '@/components/activities/story/StoryEnding';
import { StoryThread } from '@/components/activities/story/StoryThread';
import { AppButton } from '@/components/common/AppButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { usePlayer } from '../usePlayer';
import { useStory } from './useStory';

export function StoryPlayer(playerProps) {
  const { t } = useTranslation('activities');
  const story = useStory(playerProps.activity);
  const headerProps = usePlayer(playerProps, story);
  const { page, progress } = story;

  const footer = !page.choices && (
    <PageButtons
      progress={progress}
      onPrevious={story.showPreviousPage}
      onNext={story.showNextPage}
      onFinish={playerProps.onComplete}
    />
  );

  return (
    <ScreenContainer pageKey={page.id} header={<ActivityHeader {...headerProps} />} footer={footer}>
      <IllustratedPage scene={page.scene}>
        <ActivityText focusKey={page.id}>{page.text}</ActivityText>
        {page.messages && <StoryThread messages={page.messages} />}
        {page.choices && <ChoiceList choices={page.choices} onSelect={story.selectChoice} />}
        {page.choices && progress.current > 1 && (
          <AppButton
            variant="text"
            icon="arrow-left"
            label={t('common:back')}
            onPress={story.showPreviousPage}
          />
        )}
        {page.ending && (
          <>
            <StoryEnding
              title={page.ending.title}
              foundCount={story.foundEndingCount}
              endingCount={story.endingCount}
            />
            <ActivityButton
              variant="secondary"
              icon="shuffle"
              label={t('story.anotherPath')}
              onPress={story.tryAnotherPath}
            />
          </>
        )}
      </IllustratedPage>
    </ScreenContainer>
  );
}
