import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { ChallengeQuestion } from '@/components/kids/ChallengeQuestion';
import { ChallengeResult } from '@/components/kids/ChallengeResult';
import { useChallenge } from '@/features/kids/useChallenge';
import { goBack } from '@/utils/navigation';

export default function ChallengeScreen() {
  const { t } = useTranslation('kids');
  const challenge = useChallenge();
  const { ageGroup, question, position, optionIndex } = challenge;
  const closeChallenge = () => goBack('/kids');
  const header = (
    <ScreenHeader
      title={t('challenge.title', { context: ageGroup.audience })}
      onBack={challenge.goToPreviousQuestion}
      readAloud={challenge.readAloud}
    />
  );

  if (!question) {
    return (
      <ScreenContainer
        header={header}
        footer={<AppButton label={t('challenge.resultAction')} onPress={closeChallenge} />}
      >
        <ChallengeResult
          ageGroup={ageGroup}
          topics={challenge.recommendedTopics}
          onOpen={(topicId) => router.replace(`/kids/topics/${topicId}`)}
        />
      </ScreenContainer>
    );
  }

  const footer = (
    <ButtonRow>
      <AppButton label={t('challenge.later')} variant="secondary" onPress={closeChallenge} />
      <AppButton
        label={t('common:next')}
        trailingIcon="arrow-right"
        disabled={optionIndex === undefined}
        onPress={challenge.goToNextQuestion}
      />
    </ButtonRow>
  );

  return (
    <ScreenContainer header={header} footer={footer} pageKey={position.number}>
      <StepBar
        completed={position.number}
        total={position.total}
        label={t('challenge.position', position)}
        tone={ageGroup.tone}
      />
      <ChallengeQuestion
        question={question}
        optionIndex={optionIndex}
        onSelect={challenge.selectOption}
      />
    </ScreenContainer>
  );
}
