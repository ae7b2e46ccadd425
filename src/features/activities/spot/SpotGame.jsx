import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityFeedback } from '@/components/activities/ActivityFeedback';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { ActivityText } from '@/components/activities/ActivityText';
import { SpotButtons } from '@/components/activities/spot/SpotButtons';
import { SpringInView } from '@/components/activities/SpringInView';
import { useBodyVariant } from '@/components/activities/useBodyVariant';
import { Heading } from '@/components/common/Heading';
import { ExerciseScreen } from '@/components/practice/ExerciseScreen';
import { FoundCount } from '@/components/practice/FoundCount';
import { PracticeSample } from '@/components/practice/PracticeSample';
import { usePractice } from '@/features/practice/usePractice';
import { usePlayer } from '../usePlayer';

export function SpotGame(playerProps) {
  const { activity: game, onComplete } = playerProps;
  const { t } = useTranslation('activities');
  const bodyVariant = useBodyVariant();
  const [itemIndex, setItemIndex] = useState(0);
  const item = game.items[itemIndex];
  const practice = usePractice(item);
  const headerProps = usePlayer(playerProps, {
    progress: {
      current: practice.isComplete ? itemIndex + 1 : itemIndex,
      total: game.items.length,
    },
    narration: [practice.speechText],
    announcement: [practice.feedbackText],
  });

  const feedback = practice.responseCount > 0 && (
    <>
      {practice.isCountVisible && (
        <FoundCount foundCount={practice.foundCount} signCount={item.signs.length} />
      )}
      {practice.feedbackMessages.map((message) => (
        <ActivityFeedback key={message.id} feedback={message} />
      ))}
    </>
  );
  const footer = (
    <SpotButtons
      practice={practice}
      isLastItem={item === game.items.at(-1)}
      onNext={() => setItemIndex(itemIndex + 1)}
      onFinish={onComplete}
    />
  );

  return (
    <ExerciseScreen
      pageKey={item.id}
      header={<ActivityHeader {...headerProps} />}
      feedback={feedback}
      feedbackKey={practice.responseCount}
      footer={footer}
    >
      <Heading focusKey={item.id}>{t('spot.promptTitle')}</Heading>
      <ActivityText color="textSecondary">{item.context}</ActivityText>
      <SpringInView>
        <PracticeSample practice={practice} bodyVariant={bodyVariant} />
      </SpringInView>
    </ExerciseScreen>
  );
}
