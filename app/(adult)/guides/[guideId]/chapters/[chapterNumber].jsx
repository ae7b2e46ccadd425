import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Heading } from '@/components/common/Heading';
import { MarkdownBody } from '@/components/common/MarkdownBody';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { ChapterImage } from '@/components/guides/ChapterImage';
import { closePart } from '@/features/guides/guideNavigation';
import { GuideRoute } from '@/features/guides/GuideRoute';
import { useChapter } from '@/features/guides/useChapter';
import { openHelp } from '@/utils/navigation';

export default function ChapterRoute() {
  return <GuideRoute screen={ChapterScreen} />;
}

function ChapterScreen({ guide }) {
  const { t } = useTranslation('guides');
  const chapterNumber = Number(useLocalSearchParams().chapterNumber);
  const {
    chapter,
    imageUri,
    isFirstChapter,
    isLastChapter,
    readAloud,
    finishChapter,
    openPreviousChapter,
  } = useChapter(guide, chapterNumber);
  const position = t('chapter.position', { number: chapterNumber, total: guide.chapters.length });
  const handleBack = () => closePart(guide.id);

  if (!chapter) return <NotFoundScreen title={t('notFound.chapter')} onBack={handleBack} />;
  return (
    <ScreenContainer
      pageKey={chapterNumber}
      header={<ScreenHeader title={position} readAloud={readAloud} onBack={handleBack} />}
      footer={
        <ButtonRow>
          {!isFirstChapter && (
            <AppButton variant="secondary" label={t('common:back')} onPress={openPreviousChapter} />
          )}
          <AppButton
            label={isLastChapter ? t('chapter.startPractice') : t('common:next')}
            trailingIcon="arrow-right"
            onPress={finishChapter}
          />
        </ButtonRow>
      }
    >
      <StepBar completed={chapterNumber} total={guide.chapters.length} label={position} />
      <Heading variant="title" focusKey={chapterNumber}>
        {chapter.title}
      </Heading>
      {imageUri && <ChapterImage uri={imageUri} altText={chapter.image.altText} />}
      <MarkdownBody>{chapter.body}</MarkdownBody>
      {isLastChapter && (
        <Notice icon="life-buoy" title={t('chapter.help.title')} text={t('chapter.help.text')}>
          <PillButton label={t('common:getHelp')} tone="info" onPress={openHelp} />
        </Notice>
      )}
    </ScreenContainer>
  );
}
