import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ExerciseScreen } from './ExerciseScreen';
import { FeedbackCard } from './FeedbackCard';
import { FoundCount } from './FoundCount';
import { PracticeActions } from './PracticeActions';
import { PracticeSample } from './PracticeSample';

/**
 * The whole screen for `practice`, the result of `usePractice`. The `nextLabel` button appears
 * once the item is complete.
 */
export function PracticeScreen({ practice, header, nextLabel, onNext }) {
  const { t } = useTranslation('practice');
  const { item, responseCount } = practice;
  useAnnouncement(practice.feedbackText);

  const feedback = responseCount > 0 && (
    <>
      {practice.isCountVisible && (
        <FoundCount foundCount={practice.foundCount} signCount={item.signs.length} />
      )}
      {practice.feedbackMessages.map(({ id, ...message }) => (
        <FeedbackCard key={id} {...message} />
      ))}
    </>
  );
  const footer = practice.isComplete ? (
    <AppButton label={nextLabel} trailingIcon="arrow-right" onPress={onNext} />
  ) : (
    <PracticeActions practice={practice} />
  );

  return (
    <ExerciseScreen
      pageKey={item.id}
      header={header}
      footer={footer}
      feedback={feedback}
      feedbackKey={responseCount}
    >
      <Heading focusKey={item.id}>{t('instruction')}</Heading>
      <AppText color="textSecondary">{item.context}</AppText>
      <PracticeSample practice={practice} />
    </ExerciseScreen>
  );
}
